import { readBody, type Schemas } from "@luxkontor/api-client";

import { defineStoredValue } from "../../../database/storedValue";
import type { SqlConnection, SqlReader } from "../../../platform/sql/SqlDatabase";
import type { DataContext } from "../../../runtime/DataContext";
import { cartQueue, readCartLines, storeCartLines } from "./cartLines";
import { recordSkippedLines } from "./skippedLines";

export const storedCartRevision = defineStoredValue<number>("cart.revision");

/** Replaces the local cart with the server's, except for the lines that have a queued change. */
export async function storeServerCart(
  transaction: SqlConnection,
  ownerId: string,
  cart: Schemas["CartResponse"],
): Promise<void> {
  const removals = (await readCartLines(transaction, ownerId)).map((line) => ({ ...line, quantity: 0 }));
  const queuedLines = (await cartQueue.listChanges(transaction, ownerId)).flatMap((change) => change.payload);
  await storeCartLines(transaction, ownerId, [...removals, ...cart.lines, ...queuedLines]);
  await storedCartRevision.writeValue(transaction, ownerId, cart.revision);
}

async function hasUnknownVariants(reader: SqlReader, ownerId: string): Promise<boolean> {
  const sql = "SELECT 1 FROM cart_lines WHERE owner_id = ? AND variant_id NOT IN (SELECT id FROM variants) LIMIT 1";
  return (await reader.selectRows(sql, [ownerId])).length > 0;
}

/** Sends the queued changes in order. Each answer holds the whole cart, so it is fetched only when none is queued. */
export async function syncCart({ api, database, ownerId, requestSync, user, writeData }: DataContext): Promise<void> {
  if (!user) return;
  const claimNextChange = () => writeData([], (transaction) => cartQueue.claimNextChange(transaction, ownerId));

  let change = await claimNextChange();
  if (!change) {
    const cart = await readBody(api.GET("/cart"));
    await writeData(["cart"], (transaction) => storeServerCart(transaction, ownerId, cart));
  }
  while (change) {
    const { changeId, payload: lines } = change;
    const cart = await readBody(api.PATCH("/cart", { body: { changeId, lines } }));
    await writeData(["cart"], async (transaction) => {
      await cartQueue.deleteChange(transaction, changeId);
      await storeServerCart(transaction, ownerId, cart);
      await recordSkippedLines(transaction, ownerId, cart.skippedVariantIds.length);
    });
    change = await claimNextChange();
  }
  if (await hasUnknownVariants(database, ownerId)) requestSync("catalog");
}
