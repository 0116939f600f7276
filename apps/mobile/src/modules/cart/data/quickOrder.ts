import type { Language } from "@luxkontor/i18n";

import { defineStoredValue } from "../../../database/storedValue";
import type { DataContext } from "../../../runtime/DataContext";
import { MAX_LINE_COUNT, MAX_QUANTITY } from "../../pricing/lib/limits";
import { readCatalogSyncState } from "../../products/data/syncCatalog";
import { type Columns, parseHeader, type PastedRow, splitRows } from "../lib/pastedRows";
import { type ResolvedRow, resolveRow, type RowProblem } from "../lib/resolveRow";
import { listInterpretations } from "../lib/rowInterpretations";
import { matchCodes } from "./matchCodes";
import type { OrderableCartLine } from "./pricedCart";

const MAX_TEXT_LENGTH = 500_000;

export interface QuickOrderLine extends OrderableCartLine {
  /** The rows that name this variant. Their quantities are added up. */
  sources: (ResolvedRow & { row: PastedRow })[];
}

export interface QuickOrderProblem {
  row: PastedRow;
  cause: RowProblem;
}

export interface QuickOrderReview {
  headerRows: PastedRow[];
  lines: QuickOrderLine[];
  problems: QuickOrderProblem[];
}

const storedText = defineStoredValue<string>("cart.quickOrderText");

export async function readQuickOrderText({ database, ownerId }: DataContext): Promise<string> {
  return (await storedText.readValue(database, ownerId)) ?? "";
}

export function saveQuickOrderText({ ownerId, writeData }: DataContext, text: string): Promise<void> {
  return writeData(["quickOrder"], (transaction) => storedText.writeValue(transaction, ownerId, text));
}

/** Returns true when text is longer than a header row and a full cart. */
export function exceedsQuickOrderLimit(text: string): boolean {
  return text.length > MAX_TEXT_LENGTH || (text.match(/[^\s;,].*/g)?.length ?? 0) > MAX_LINE_COUNT + 1;
}

/** Matches pasted text against the local catalog. Every row ends up as a header, in a line or as a problem. */
export async function reviewQuickOrder(
  context: DataContext,
  text: string,
  language: Language,
): Promise<QuickOrderReview> {
  // During the first download, a valid article number would be reported as unknown.
  if (!(await readCatalogSyncState(context)).completedAt) await context.runSync("catalog");

  const headerRows: PastedRow[] = [];
  let columns: Columns | null = null;
  const dataRows = [];
  for (const row of splitRows(text)) {
    const header = parseHeader(row);
    columns = header ?? columns;
    if (header) headerRows.push(row);
    else dataRows.push({ row, interpretations: listInterpretations(row, columns) });
  }
  const codes = dataRows.flatMap(({ interpretations }) => interpretations.map(({ code }) => code));
  const matches = await matchCodes(context, codes);

  const lines = new Map<string, QuickOrderLine>();
  const problems: QuickOrderProblem[] = [];
  for (const { row, interpretations } of dataRows) {
    const result = resolveRow(interpretations, (code) => matches.get(code), language);
    if (typeof result === "string") {
      problems.push({ row, cause: result });
      continue;
    }
    const { variant } = result.match;
    const line = lines.get(variant.id) ?? { variantId: variant.id, variant, quantity: 0, sources: [] };
    const quantity = line.quantity + (result.count ?? 1) * result.match.quantity;
    if (quantity > MAX_QUANTITY) problems.push({ row, cause: "quantityTooLarge" });
    else lines.set(variant.id, { ...line, quantity, sources: [...line.sources, { ...result, row }] });
  }
  return { headerRows, lines: [...lines.values()], problems };
}

/** Returns the rows that did not reach the cart, under their header, so that the user can correct them. */
export function getRemainingText(review: QuickOrderReview, addedLines: { variantId: string }[]): string {
  const addedIds = new Set(addedLines.map((line) => line.variantId));
  const skippedSources = review.lines.filter((line) => !addedIds.has(line.variantId)).flatMap((line) => line.sources);
  const remainingRows = [...review.problems, ...skippedSources].map(({ row }) => row);
  if (remainingRows.length === 0) return "";
  return [...review.headerRows, ...remainingRows]
    .sort((first, second) => first.lineNumber - second.lineNumber)
    .map((row) => row.text)
    .join("\n");
}
