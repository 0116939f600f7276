import type { Schemas } from "@luxkontor/api-client";

import { defineChangeQueue } from "../../../database/changeQueue";
import { insertRows } from "../../../database/insertRows";
import type { SqlConnection, SqlReader } from "../../../platform/sql/SqlDatabase";
import type { DataContext } from "../../../runtime/DataContext";
import { MAX_LINE_COUNT, MAX_QUANTITY } from "../../pricing/lib/limits";

/** In a change, the quantity 0 removes the line. */
export type CartLine = Schemas["CartLineChange"];

const CART_RECORD_ID = "cart";

export const cartQueue = defineChangeQueue<CartLine[]>("cart");

export function readCartLines(reader: SqlReader, ownerId: string): Promise<CartLine[]> {
  return reader.selectRows(
    "SELECT variant_id AS variantId, quantity FROM cart_lines WHERE owner_id = ? ORDER BY sequence",
    [ownerId],
  );
}

/** Applies lines, in order, to the local cart only. */
export async function storeCartLines(transaction: SqlConnection, ownerId: string, lines: CartLine[]): Promise<void> {
  const rows = lines.map(({ variantId, quantity }) => ({ owner_id: ownerId, variant_id: variantId, quantity }));
  await insertRows(transaction, "cart_lines", rows, "DO UPDATE SET quantity = excluded.quantity");
  await transaction.runStatement("DELETE FROM cart_lines WHERE owner_id = ? AND quantity = 0", [ownerId]);
}

/** The API refuses a change with an invalid quantity, which would block the queue. */
function validateQuantity({ quantity }: CartLine): void {
  if (Number.isInteger(quantity) && quantity >= 0 && quantity <= MAX_QUANTITY) return;
  throw new RangeError(`quantity must be an integer between 0 and ${MAX_QUANTITY}, got ${quantity}`);
}

/** Applies a user's edit to the local cart and queues it for the server. */
export async function editCartLines(
  transaction: SqlConnection,
  { ownerId, services }: Pick<DataContext, "ownerId" | "services">,
  lines: CartLine[],
): Promise<void> {
  lines.forEach(validateQuantity);
  await storeCartLines(transaction, ownerId, lines);

  // Unsent edits of one line collapse to the last one.
  const unsentChanges = (await cartQueue.listChanges(transaction, ownerId)).filter((change) => !change.isSent);
  const allLines = [...unsentChanges.flatMap((change) => change.payload), ...lines];
  const latestLines = [...new Map(allLines.map((line) => [line.variantId, line])).values()];
  for (const change of unsentChanges) await cartQueue.deleteChange(transaction, change.changeId);
  for (let index = 0; index < latestLines.length; index += MAX_LINE_COUNT) {
    await cartQueue.saveChange(transaction, ownerId, {
      changeId: services.crypto.createUuid(),
      recordId: CART_RECORD_ID,
      payload: latestLines.slice(index, index + MAX_LINE_COUNT),
    });
  }
}
