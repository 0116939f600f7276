import type { VariantCode } from "../../products/lib/variantCodes";
import type { Columns, PastedRow } from "./pastedRows";

const MAX_CODE_WORD_COUNT = 6;
const MAX_CODE_START_INDEX = 8;

/** One way to read a row: the text that may be its code, and the texts among which its quantity is. */
export interface RowInterpretation {
  code: VariantCode;
  /** Empty when the row holds nothing but the code. */
  quantityTexts: string[];
}

function createInterpretations(codeText: string, quantityTexts: string[]): RowInterpretation[] {
  const codes: VariantCode[] = [{ kind: "articleNo", value: codeText.replace(/:$/, "") }];
  // A label prints a GTIN in groups, and a spreadsheet can add thousands separators and decimals.
  const digits = codeText.replace(/ |[.,](?=\d{3}\b)|[.,]0+$|:$/g, "");
  if (/^\d{8,14}$/.test(digits)) codes.push({ kind: "gtin", value: digits });
  return codes.map((code) => ({ code, quantityTexts }));
}

/** An article number can contain spaces, so every run of words is a candidate. Shorter runs come first. */
function interpretWords(text: string): RowInterpretation[] {
  const words = text.replaceAll('"', "").split(" ");
  const interpretations: RowInterpretation[] = [];
  for (let wordCount = 1; wordCount <= MAX_CODE_WORD_COUNT; wordCount += 1) {
    for (let start = 0; start <= Math.min(words.length - wordCount, MAX_CODE_START_INDEX); start += 1) {
      const end = start + wordCount;
      const otherTexts = [words.slice(0, start).join(" "), words.slice(end).join(" ")].filter(Boolean);
      interpretations.push(...createInterpretations(words.slice(start, end).join(" "), otherTexts));
    }
  }
  return interpretations;
}

/** Lists the ways to read row. The catalog decides between them. */
export function listInterpretations({ cells }: PastedRow, columns: Columns | null): RowInterpretation[] {
  if (cells.length === 1) return interpretWords(cells.join());
  if (columns) {
    const quantityText = cells[columns.quantityIndex] ?? "";
    return columns.codeIndexes.flatMap((index) => createInterpretations(cells[index] ?? "", [quantityText]));
  }
  // A typed row can end in a delimiter. The empty cell makes a code without a quantity a problem.
  const [firstCell = "", ...otherCells] = cells;
  if (otherCells.every((cell) => cell === "")) {
    return interpretWords(firstCell).map(({ code, quantityTexts }) => ({
      code,
      quantityTexts: [...quantityTexts, ""],
    }));
  }
  return cells.flatMap((cell, index) =>
    createInterpretations(
      cell,
      cells.filter((_, otherIndex) => otherIndex !== index),
    ),
  );
}
