import Papa from "papaparse";

/** The columns that a header row names, as indexes. */
export interface Columns {
  codeIndexes: number[];
  /** -1 when the header names no quantity. */
  quantityIndex: number;
}

export interface PastedRow {
  /** Starts at 1. */
  lineNumber: number;
  text: string;
  /** A row without a delimiter has one cell. */
  cells: string[];
}

// A row ends at a line break outside a quoted cell. Each row has its own delimiter, because typed lists mix them.
const ROW_PATTERN = /(?:(?<=^|[\t;,|])"[^"]*(?:""[^"]*)*"(?=[\t;,|]|$)|[^\n"]+|")*\n/gm;
const DECIMAL_COMMA_PATTERN = /(?<=^|\s)[x×]?(?:\d{1,3}\.)?\d{1,4},(?:\d+E\+?\d+|\d{1,3})(?![\d,])/gi;
const CODE_HEADING_PATTERN =
  /^(?:(?:art|artikel|article|item|produkt|product|material|bestell|part)(?:nr|no|nummer|number|code)?|sku|ean|gtin|barcode)(?:13|code|ean|gtin)?$/;
const QUANTITY_HEADING_PATTERN =
  /^(?:bestell|order)?(?:menge|anzahl|anz|stückzahl|stück|stk|quantity|qty|pcs)(?:stk|stück|pcs)?$/;

function selectDelimiter(text: string, headerDelimiter: string): string {
  const unquotedText = text.replace(/"[^"]*"/g, "").replace(DECIMAL_COMMA_PATTERN, "");
  return (
    [headerDelimiter, "\t", ";", "|", ","].find((delimiter) => unquotedText.trimStart().includes(delimiter)) ?? "\t"
  );
}

/** Removes the markers that make a spreadsheet keep digits as text: ="123" and '123. */
function cleanCell(cell: string): string {
  return cell
    .trim()
    .replace(/^=?"(.*)"$|^'([^']*)'?$/, "$1$2")
    .replace(/\s+/g, " ");
}

function splitCells(text: string, delimiter: string): string[] {
  const [cells = []] = Papa.parse<string[]>(text, { delimiter, newline: "\n" }).data;
  return cells.map(cleanCell);
}

/** Splits text into its rows and leaves out the empty ones. */
export function splitRows(text: string): PastedRow[] {
  const normalizedText = text
    .normalize("NFKC")
    .replace(/[\u00ad\u200b-\u200f\ufeff]/g, "")
    .replace(/\r\n?|[\u2028\u2029]/g, "\n");
  const rows: PastedRow[] = [];
  let lineNumber = 1;
  let headerDelimiter = "\t";
  for (const [match] of `${normalizedText}\n`.matchAll(ROW_PATTERN)) {
    const rowText = match.slice(0, -1);
    const delimiter = selectDelimiter(rowText, headerDelimiter);
    const row = { lineNumber, text: rowText, cells: splitCells(rowText, delimiter) };
    if (row.cells.some((cell) => cell !== "")) rows.push(row);
    if (parseHeader(row)) headerDelimiter = delimiter;
    lineNumber += rowText.split("\n").length;
  }
  return rows;
}

/** Returns null when row is not a header. */
export function parseHeader({ cells }: PastedRow): Columns | null {
  const names = (cells.length > 1 ? cells : cells.join().split(" ")).map((cell) =>
    cell.toLowerCase().replace(/[^a-zü\d]/g, ""),
  );
  if (names.some((name) => /^\d/.test(name))) return null;

  const codeIndexes = names.flatMap((name, index) => (CODE_HEADING_PATTERN.test(name) ? [index] : []));
  const quantityIndex = names.findIndex((name) => QUANTITY_HEADING_PATTERN.test(name));
  const hasOnlyCodes =
    codeIndexes.length > 0 && !names.some((name, index) => /\d/.test(name) && !codeIndexes.includes(index));
  return (quantityIndex !== -1 && codeIndexes.length > 0) || hasOnlyCodes ? { codeIndexes, quantityIndex } : null;
}
