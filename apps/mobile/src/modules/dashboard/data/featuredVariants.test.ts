import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { server } from "../../../../tests/support/server";
import { readFeaturedVariants } from "./featuredVariants";

const SELECT_PARENT_COUNT = `
  SELECT count(DISTINCT parent_id) AS parentCount FROM products JOIN categories ON categories.id = category_id
  WHERE products.id IN (?, ?, ?)`;

test("the first three variants belong to three different parent categories", async () => {
  const { context } = await createTestDevice(server);

  const productIds = (await readFeaturedVariants(context, 3)).map((variant) => variant.productId);

  expect(await context.database.selectRows(SELECT_PARENT_COUNT, productIds)).toEqual([{ parentCount: 3 }]);
});

test("a discontinued variant is not featured", async () => {
  const { context } = await createTestDevice(server);

  await context.writeData([], (transaction) => transaction.runStatement("UPDATE variants SET is_active = 0"));

  expect(await readFeaturedVariants(context, 3)).toEqual([]);
});
