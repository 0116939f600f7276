import { insertRows } from "../../../database/insertRows";
import type { ProjectTarget } from "../../../navigation/routes";
import type { SqlConnection, SqlReader } from "../../../platform/sql/SqlDatabase";
import type { DataContext } from "../../../runtime/DataContext";
import { type CartAddition, mergeIntoCart } from "../../cart/data/cartEdits";
import { MAX_QUANTITY } from "../../pricing/lib/limits";
import { type PricedVariant, readPricedVariants } from "../../products/data/pricedVariants";
import { mergeIntoProject, type ProjectAddition } from "../../projects/data/addProjectItems";

/** Each project room has a batch of its own. undefined selects the batch of the Scan tab. */
export type BatchTarget = ProjectTarget | undefined;

export interface BatchLine {
  variantId: string;
  quantity: number;
}

export interface PricedBatchLine extends BatchLine {
  variant: PricedVariant;
}

export interface ScanBatch {
  /** In the order of their first scan. */
  lines: PricedBatchLine[];
  /** The lines whose variant has not been discontinued since its scan. */
  activeLines: BatchLine[];
  netCents: number;
}

function getBatchId(target: BatchTarget): string {
  return target ? `${target.projectId}/${target.room ?? ""}` : "";
}

function readLines(reader: SqlReader, ownerId: string, target: BatchTarget): Promise<BatchLine[]> {
  return reader.selectRows<BatchLine>(
    `SELECT variant_id AS variantId, quantity FROM scan_batch_lines
     WHERE owner_id = ? AND batch_id = ? ORDER BY sequence`,
    [ownerId, getBatchId(target)],
  );
}

async function writeLines(
  transaction: SqlConnection,
  ownerId: string,
  target: BatchTarget,
  lines: BatchLine[],
): Promise<void> {
  const batchColumns = { owner_id: ownerId, batch_id: getBatchId(target) };
  const rows = lines.map(({ variantId, quantity }) => ({ ...batchColumns, variant_id: variantId, quantity }));
  await insertRows(transaction, "scan_batch_lines", rows, "DO UPDATE SET quantity = excluded.quantity");
  await transaction.runStatement("DELETE FROM scan_batch_lines WHERE quantity = 0");
}

/** Returns the changes that remove lines from a batch. */
export function createRemovals(lines: BatchLine[]): BatchLine[] {
  return lines.map(({ variantId }) => ({ variantId, quantity: 0 }));
}

export async function readBatch(reader: SqlReader, ownerId: string, target: BatchTarget): Promise<ScanBatch> {
  const storedLines = await readLines(reader, ownerId, target);
  const variantIds = storedLines.map((line) => line.variantId);
  const variants = await readPricedVariants(reader, ownerId, variantIds);
  const lines = storedLines.flatMap((line) => {
    const variant = variants.get(line.variantId);
    return variant ? { ...line, variant } : [];
  });
  const activeLines = lines.filter((line) => line.variant.isActive);
  const netCents = activeLines.reduce((sum, line) => sum + line.variant.price.unitCents * line.quantity, 0);
  return { lines, activeLines, netCents };
}

/** A quantity of 0 removes the line. */
export function setBatchQuantities(context: DataContext, target: BatchTarget, lines: BatchLine[]): Promise<void> {
  return context.writeData(["scans"], (transaction) => writeLines(transaction, context.ownerId, target, lines));
}

/** Increases the variant's quantity, up to MAX_QUANTITY. */
export function addToBatch(
  { ownerId, writeData }: DataContext,
  target: BatchTarget,
  { variantId, quantity }: BatchLine,
): Promise<{ previousQuantity: number; newQuantity: number }> {
  return writeData(["scans"], async (transaction) => {
    const lines = await readLines(transaction, ownerId, target);
    const previousQuantity = lines.find((line) => line.variantId === variantId)?.quantity ?? 0;
    const newQuantity = Math.min(previousQuantity + quantity, MAX_QUANTITY);
    await writeLines(transaction, ownerId, target, [{ variantId, quantity: newQuantity }]);
    return { previousQuantity, newQuantity };
  });
}

/** Moves the batch of the Scan tab in one transaction. A line that the cart refuses stays in the batch. */
export async function moveBatchToCart(context: DataContext): Promise<CartAddition> {
  const { ownerId } = context;
  const cartAddition = await context.writeData(["cart", "scans"], async (transaction) => {
    const addition = await mergeIntoCart(transaction, context, await readLines(transaction, ownerId, undefined));
    await writeLines(transaction, ownerId, undefined, createRemovals(addition.added));
    return addition;
  });
  context.requestSync("cart");
  return cartAddition;
}

/** Moves the active lines of a room's batch to that room in one transaction, and returns their count. */
export async function moveBatchToProject(context: DataContext, target: ProjectTarget): Promise<number> {
  const { ownerId } = context;
  const lineCount = await context.writeData(["projects", "scans"], async (transaction) => {
    const { activeLines } = await readBatch(transaction, ownerId, target);
    await mergeIntoProject(transaction, context, { ...target, lines: activeLines });
    await writeLines(transaction, ownerId, target, createRemovals(activeLines));
    return activeLines.length;
  });
  context.requestSync("projects");
  return lineCount;
}

/** Saves addition and removes its lines from the batch of the Scan tab in one transaction. Returns the project's ID. */
export async function moveBatchLinesToProject(context: DataContext, addition: ProjectAddition): Promise<string> {
  const projectId = await context.writeData(["projects", "scans"], async (transaction) => {
    await writeLines(transaction, context.ownerId, undefined, createRemovals(addition.lines));
    return mergeIntoProject(transaction, context, addition);
  });
  context.requestSync("projects");
  return projectId;
}
