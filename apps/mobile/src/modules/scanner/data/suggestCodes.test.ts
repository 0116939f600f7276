import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { createProduct, storeCatalog } from "../../../../tests/support/catalogFactory";
import { server } from "../../../../tests/support/server";
import { suggestCodes } from "./suggestCodes";

let context;

beforeAll(async () => {
  ({ context } = await createTestDevice(server, { isSynced: false }));
  await storeCatalog(context, [
    createProduct("SP-10", {}, [
      { articleNo: "SP-10-BK", ean: "2000001500019" },
      { articleNo: "SP-10-WH", ean: "212345678909" },
    ]),
    createProduct("SP-20", { ean: "20123451" }),
    ...[1, 2, 3, 4, 5, 6].map((number) => createProduct(`TR-${number}`)),
  ]);
});

test.each([
  ["sp 1", ["SP-10-BK", "SP-10-WH"]],
  ["SP10w", ["SP-10-WH"]],
  ["tr", ["TR-1", "TR-2", "TR-3", "TR-4", "TR-5"]],
  ["s", []],
  ["S%", []],
  ["10-WH", []],
])("%s suggests the article numbers %j", async (text, expected) => {
  expect((await suggestCodes(context, text)).map(({ variant }) => variant.articleNo)).toEqual(expected);
});

test.each([
  ["2 0000", "2000001500019"],
  ["2123", "212345678909"],
  ["2012", "20123451"],
])("%s suggests the GTIN %s in its printed length", async (text, expected) => {
  expect((await suggestCodes(context, text)).map(({ gtin }) => gtin)).toEqual([expected]);
});
