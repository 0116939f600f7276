import { findVariantByCode } from "../../src/modules/products/data/findVariantByCode";

export async function findVariant(context, articleNo: string) {
  return (await findVariantByCode(context, { kind: "articleNo", value: articleNo })).variant;
}

/** Edits the device's catalog or prices, so that they differ from the server's. */
export function editLocalCatalog({ context }, sql: string) {
  return context.writeData(["catalog", "prices"], (transaction) => transaction.runStatement(sql));
}
