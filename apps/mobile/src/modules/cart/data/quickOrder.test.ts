import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { createProduct, storeCatalog } from "../../../../tests/support/catalogFactory";
import { server } from "../../../../tests/support/server";
import { exceedsQuickOrderLimit, getRemainingText, reviewQuickOrder } from "./quickOrder";

let context;

async function summarizeText(text, language = "de") {
  const { lines, problems } = await reviewQuickOrder(context, text, language);
  return [
    ...lines.map((line) => `${line.quantity} × ${line.variant.articleNo}`),
    ...problems.map((problem) => `line ${problem.row.lineNumber}: ${problem.cause}`),
  ];
}

beforeAll(async () => {
  ({ context } = await createTestDevice(server));
  await storeCatalog(
    context,
    ["AB-15", "AB-155", "10", "100"].map((articleNo) => createProduct(articleNo)),
  );
});

test.each([
  ["a space", "DL-150-830-WH 5"],
  ["a tab", "DL-150-830-WH\t5"],
  ["a semicolon", "DL-150-830-WH; 5"],
  ["a comma", "DL-150-830-WH,5"],
  ["a table row", "| DL-150-830-WH | 5 |"],
  ["a trailing delimiter", "DL-150-830-WH 5;"],
  ["quoted cells", '"DL-150-830-WH";"5"'],
  ["lower case without hyphens", "dl150830wh 5"],
  ["the quantity first", "5x DL-150-830-WH"],
  ["a unit", "DL-150-830-WH 5 Stk."],
  ["zero decimals", "DL-150-830-WH;5,00"],
  ["a bullet", "- DL-150-830-WH: 5"],
  ["a bullet before the quantity", "• 5 x DL-150-830-WH"],
  ["a list number", "1. DL-150-830-WH 5"],
  ["a name column", "DL-150-830-WH\tDownlight Arlo 150\t5"],
  ["a BOM, a no-break space and CRLF", "\ufeffDL-150-830-WH\u00a05\r\n\r\n"],
  ["an EAN", "2000001500019 5"],
  ["an EAN in groups", "2 000001 500019;5"],
  ["an EAN with thousands separators", "2.000.001.500.019,00;5"],
  ["an EAN that is marked as text", '="2000001500019";5'],
  ["a header that names the columns", "Pos.;Art.-Nr.;Preis;Menge\n10;DL-150-830-WH;80,00;5"],
  ["another delimiter within a cell", "Article,Text,Quantity\nDL-150-830-WH,white; 36°,5"],
  ["a cell with a line break", 'Artikel;Text;Menge\nDL-150-830-WH;"Flur\n2. OG";5'],
])("a row is read with %s", async (_, text) => {
  expect(await summarizeText(text)).toEqual(["5 × DL-150-830-WH"]);
});

test.each([
  ["XY-1 5", "unknownCode"],
  ["2099999999998 5", "unknownCode"],
  ["2,00000E+12;5", "damagedEan"],
  ["DL-140-830-WH 5", "discontinued"],
  ["DL-150-830-WH;", "missingQuantity"],
  ["DL-150-830-WH 0", "invalidQuantity"],
  ["DL-150-830-WH -3", "invalidQuantity"],
  ["DL-150-830-WH 2,5", "invalidQuantity"],
  ["DL-150-830-WH viele", "invalidQuantity"],
  ["DL-150-830-WH 10000", "quantityTooLarge"],
  ["DL-150-830-WH;1,000", "ambiguousQuantity"],
  ["DL-150-830-WH 3 100,00", "ambiguousQuantity"],
  ["10;DL-150-830-WH;5", "severalNumbers"],
  ["DL-150-830-WH;PN-625-840-WH;5", "severalArticles"],
  ["5x DL-150-830-WH 2x PN-625-840-WH", "severalArticles"],
])("%p is reported as %s", async (text, cause) => {
  expect(await summarizeText(text)).toEqual([`line 1: ${cause}`]);
});

test.each([
  ["de", "DL-150-830-WH;1.200"],
  ["en", "DL-150-830-WH;1,200"],
])("the thousands separator of the language %s is accepted", async (language, text) => {
  expect(await summarizeText(text, language)).toEqual(["1200 × DL-150-830-WH"]);
});

test("an article number can contain a space", async () => {
  expect(await summarizeText("T8 13.5/840 50")).toEqual(["50 × T8 13.5/840"]);
});

test.each([
  ["AB-15 5", "5 × AB-15"],
  ["ab15;100", "100 × AB-15"],
  ["10;100", "100 × 10"],
])("the quantity in %p is not taken for an article number or its end", async (text, expectedLine) => {
  expect(await summarizeText(text)).toEqual([expectedLine]);
});

test("a row can hold both the article number and the EAN", async () => {
  expect(await summarizeText("DL-150-830-WH;2000001500019;5")).toEqual(["5 × DL-150-830-WH"]);
});

test("a code without a quantity counts as 1", async () => {
  expect(await summarizeText("DL-150-830-WH")).toEqual(["1 × DL-150-830-WH"]);
});

test("a carton GTIN multiplies the quantity", async () => {
  expect(await summarizeText("12000001500016 2")).toEqual(["12 × DL-150-830-WH"]);
});

test("rows of one variant are added up", async () => {
  expect(await summarizeText("DL-150-830-WH 2\n2000001500019;3")).toEqual(["5 × DL-150-830-WH"]);
});

test("the row that takes a sum above 9,999 is reported", async () => {
  expect(await summarizeText("DL-150-830-WH 9000\n\nDL-150-830-WH 1000")).toEqual([
    "9000 × DL-150-830-WH",
    "line 3: quantityTooLarge",
  ]);
});

test("a review before the first catalog sync waits for the catalog", async () => {
  const newDevice = await createTestDevice(server, { isSynced: false });

  const { lines } = await reviewQuickOrder(newDevice.context, "DL-150-830-WH 5", "en");

  expect(lines).toHaveLength(1);
});

test("rows that were not added remain under their header", async () => {
  const review = await reviewQuickOrder(context, "Artikel;Menge\nDL-150-830-WH;5\nPN-625-840-WH;2\nXY-1;3", "de");

  expect(getRemainingText(review, review.lines.slice(0, 1))).toBe("Artikel;Menge\nPN-625-840-WH;2\nXY-1;3");
});

test("2,000 rows are matched", async () => {
  expect(await summarizeText("DL-150-830-WH 2\n".repeat(2000))).toEqual(["4000 × DL-150-830-WH"]);
});

test.each([
  ["a header and 2,000 rows", `Article;Quantity\n${"A-1;1\n\n".repeat(2000)}`, false],
  ["2,002 rows", "A-1;1\n".repeat(2002), true],
  ["2,002 rows without a letter or digit", "?\n".repeat(2002), true],
  ["500,001 characters", "A".repeat(500_001), true],
])("the limit check of %s", (_, text, isExceeded) => {
  expect(exceedsQuickOrderLimit(text)).toBe(isExceeded);
});
