import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { createProduct, storeCatalog } from "../../../../tests/support/catalogFactory";
import { server } from "../../../../tests/support/server";
import { readPricedVariants } from "./pricedVariants";

test.each([
  ["no other variant", false, []],
  ["a discontinued other variant", false, [{ articleNo: "B", active: false }]],
  ["an active other variant", true, [{ articleNo: "B" }]],
])("with %s, hasAlternatives is %s", async (_, expected, otherVariants) => {
  const { context } = await createTestDevice(server, { isSynced: false });
  await storeCatalog(context, [createProduct("P", {}, [{ articleNo: "A" }, ...otherVariants]), createProduct("Q")]);

  const variants = await readPricedVariants(context.database, context.ownerId, ["A"]);

  expect(variants.get("A").hasAlternatives).toBe(expected);
});
