import type { DataContext } from "../../../runtime/DataContext";
import { type CodeMatch, findVariantByCode } from "../../products/data/findVariantByCode";
import { readPricedVariants } from "../../products/data/pricedVariants";
import { normalizeCode, type VariantCode } from "../../products/lib/variantCodes";

interface MatchRow {
  codeIndex: number;
  variantId: string;
  quantity: number;
  variantCount: number;
}

const SELECT_MATCHES = `
  SELECT code.key AS codeIndex, variant_id AS variantId, quantity, count(*) AS variantCount
  FROM json_each(?) AS code
  CROSS JOIN variant_codes ON kind = code.value ->> 0 AND variant_codes.value = code.value ->> 1
  GROUP BY code.key`;

/** Returns the result of findVariantByCode for each code that has one, without a statement per code. */
export async function matchCodes(context: DataContext, codes: VariantCode[]): Promise<Map<VariantCode, CodeMatch>> {
  const { database, ownerId } = context;
  const keys = codes.map((code) => [code.kind, normalizeCode(code)]);
  const rows = await database.selectRows<MatchRow>(SELECT_MATCHES, [JSON.stringify(keys)]);
  const variantIds = rows.map((row) => row.variantId);
  const variants = await readPricedVariants(database, ownerId, variantIds);

  const matches = new Map<VariantCode, CodeMatch>();
  for (const { codeIndex, variantId, quantity, variantCount } of rows) {
    const code = codes[codeIndex];
    const variant = variants.get(variantId);
    if (!code || !variant) continue;
    const match = variantCount === 1 ? { variant, quantity } : await findVariantByCode(context, code);
    if (match) matches.set(code, match);
  }
  return matches;
}
