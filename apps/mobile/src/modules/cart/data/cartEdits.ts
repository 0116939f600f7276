import { insertRows } from "../../../database/insertRows";
import { GUEST_OWNER_ID } from "../../../database/owners";
import type { SqlConnection } from "../../../platform/sql/SqlDatabase";
import type { DataContext } from "../../../runtime/DataContext";
import { MAX_LINE_COUNT, MAX_QUANTITY } from "../../pricing/lib/limits";
import { readPricedVariants } from "../../products/data/pricedVariants";
import { type CartLine, editCartLines, readCartLines } from "./cartLines";
import { readDeliveryDetails, restoreDeliveryTexts } from "./deliveryDetails";

/** What happened to each requested line. */
export interface CartAddition {
  added: CartLine[];
  /** The added lines whose merged quantity was limited to MAX_QUANTITY. */
  capped: CartLine[];
  /** Left out because the variant is discontinued. */
  unavailable: CartLine[];
  /** Left out because the cart holds MAX_LINE_COUNT lines. */
  overLimit: CartLine[];
}

export interface RemovedCartLine extends CartLine {
  /** The line's sort key on this device. */
  sequence: number;
}

export interface VariantReplacement {
  oldVariantId: string;
  newVariantId: string;
}

async function readQuantities(transaction: SqlConnection, ownerId: string): Promise<Map<string, number>> {
  return new Map((await readCartLines(transaction, ownerId)).map((line) => [line.variantId, line.quantity]));
}

async function writeCart<Result>(
  context: DataContext,
  task: (transaction: SqlConnection) => Promise<Result>,
): Promise<Result> {
  const result = await context.writeData(["cart"], task);
  context.requestSync("cart");
  return result;
}

export function setCartQuantities(context: DataContext, lines: CartLine[]): Promise<void> {
  return writeCart(context, (transaction) => editCartLines(transaction, context, lines));
}

/** Returns the removed lines, which restoreCartLines takes. */
export function removeCartLines(context: DataContext, variantIds: string[]): Promise<RemovedCartLine[]> {
  return writeCart(context, async (transaction) => {
    const lines = await transaction.selectRows<RemovedCartLine>(
      `SELECT variant_id AS variantId, quantity, sequence FROM cart_lines
       WHERE owner_id = ? AND variant_id IN (SELECT value FROM json_each(?)) ORDER BY sequence`,
      [context.ownerId, JSON.stringify(variantIds)],
    );
    const removals = lines.map(({ variantId }) => ({ variantId, quantity: 0 }));
    await editCartLines(transaction, context, removals);
    return lines;
  });
}

/** Returns removed lines to their former index. A line whose sequence has been reused is appended. */
export function restoreCartLines(context: DataContext, removedLines: RemovedCartLine[]): Promise<void> {
  const rows = removedLines.map(({ sequence, variantId, quantity }) => ({
    sequence,
    owner_id: context.ownerId,
    variant_id: variantId,
    quantity,
  }));
  const lines = removedLines.map(({ variantId, quantity }) => ({ variantId, quantity }));
  return writeCart(context, async (transaction) => {
    await insertRows(transaction, "cart_lines", rows, "DO NOTHING");
    await editCartLines(transaction, context, lines);
  });
}

/** Moves a line's quantity to another variant. It merges with that variant's line, up to MAX_QUANTITY. */
export function replaceCartVariant(
  context: DataContext,
  { oldVariantId, newVariantId }: VariantReplacement,
): Promise<{ isCapped: boolean }> {
  return writeCart(context, async (transaction) => {
    const quantities = await readQuantities(transaction, context.ownerId);
    const movedQuantity = quantities.get(oldVariantId);
    if (movedQuantity === undefined || oldVariantId === newVariantId) return { isCapped: false };

    const mergedQuantity = (quantities.get(newVariantId) ?? 0) + movedQuantity;
    // Updating the row keeps its index in the list.
    const sql = "UPDATE OR IGNORE cart_lines SET variant_id = ? WHERE owner_id = ? AND variant_id = ?";
    await transaction.runStatement(sql, [newVariantId, context.ownerId, oldVariantId]);
    await editCartLines(transaction, context, [
      { variantId: oldVariantId, quantity: 0 },
      { variantId: newVariantId, quantity: Math.min(mergedQuantity, MAX_QUANTITY) },
    ]);
    return { isCapped: mergedQuantity > MAX_QUANTITY };
  });
}

/** Merges lines into the cart within the caller's transaction. A variant that is not synced yet counts as active. */
export async function mergeIntoCart(
  transaction: SqlConnection,
  context: DataContext,
  lines: CartLine[],
): Promise<CartAddition> {
  const quantities = await readQuantities(transaction, context.ownerId);
  const variantIds = lines.map((line) => line.variantId);
  const variants = await readPricedVariants(transaction, context.ownerId, variantIds);
  const addition: CartAddition = { added: [], capped: [], unavailable: [], overLimit: [] };
  const edits: CartLine[] = [];

  for (const line of lines) {
    const { variantId } = line;
    if (variants.get(variantId)?.isActive === false) {
      addition.unavailable.push(line);
    } else if (!quantities.has(variantId) && quantities.size >= MAX_LINE_COUNT) {
      addition.overLimit.push(line);
    } else {
      const mergedQuantity = (quantities.get(variantId) ?? 0) + line.quantity;
      const quantity = Math.min(mergedQuantity, MAX_QUANTITY);
      if (quantity < mergedQuantity) addition.capped.push(line);
      addition.added.push(line);
      quantities.set(variantId, quantity);
      edits.push({ variantId, quantity });
    }
  }
  await editCartLines(transaction, context, edits);
  return addition;
}

export function addToCart(context: DataContext, lines: CartLine[]): Promise<CartAddition> {
  return writeCart(context, (transaction) => mergeIntoCart(transaction, context, lines));
}

/** Adds the guest's lines and delivery texts to the cart of the user who signs in. No line is left out. */
export async function mergeGuestCart(
  transaction: SqlConnection,
  userContext: Pick<DataContext, "ownerId" | "services">,
): Promise<void> {
  const quantities = await readQuantities(transaction, userContext.ownerId);
  const lines = (await readCartLines(transaction, GUEST_OWNER_ID)).map(({ variantId, quantity }) => ({
    variantId,
    quantity: Math.min((quantities.get(variantId) ?? 0) + quantity, MAX_QUANTITY),
  }));
  await editCartLines(transaction, userContext, lines);
  await restoreDeliveryTexts(transaction, userContext.ownerId, await readDeliveryDetails(transaction, GUEST_OWNER_ID));
}
