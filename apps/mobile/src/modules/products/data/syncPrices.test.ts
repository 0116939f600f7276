import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { server } from "../../../../tests/support/server";
import { readProductByArticleNo } from "./productDetails";
import { syncPrices } from "./syncPrices";

let context;

async function readPrice(articleNo) {
  return (await readProductByArticleNo(context, articleNo)).variant.price;
}

beforeEach(async () => {
  ({ context } = await createTestDevice(server, { user: await server.createUser() }));
});

test("an expired customer price falls back to the list price", async () => {
  expect(await readPrice("LN-150-840-AL")).toEqual({ unitCents: 26800, listCents: 26800, isCustomerPrice: false });
});

test("a removed customer price falls back to the list price", async () => {
  const items = [{ articleNo: "DL-150-830-WH", netPrice: null, validUntil: null }];
  const api = { GET: async () => ({ data: { items, nextCursor: null, syncCursor: "cursor" } }) };

  await syncPrices({ ...context, api });

  expect(await readPrice("DL-150-830-WH")).toEqual({ unitCents: 10000, listCents: 10000, isCustomerPrice: false });
});

test("unchanged prices are not downloaded again", async () => {
  const api = { GET: jest.fn(context.api.GET) };

  await syncPrices({ ...context, api });

  expect((await api.GET.mock.results[0].value).data.items).toEqual([]);
});
