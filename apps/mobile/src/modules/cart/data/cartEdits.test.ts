import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { readCartQuantities } from "../../../../tests/support/carts";
import { createProduct, storeCatalog } from "../../../../tests/support/catalogFactory";
import { server } from "../../../../tests/support/server";
import { addToCart, removeCartLines, replaceCartVariant, restoreCartLines, setCartQuantities } from "./cartEdits";

let device;

const addLine = (variantId, quantity) => addToCart(device.context, [{ variantId, quantity }]);

beforeEach(async () => {
  device = await createTestDevice(server, { isSynced: false });
  const variants = [{ articleNo: "A" }, { articleNo: "B" }, { articleNo: "OLD", active: false }];
  await storeCatalog(device.context, [createProduct("P", {}, variants)]);
});

test("adding a variant again merges the quantities", async () => {
  await addLine("A", 3);
  await addLine("A", 4);

  expect(await readCartQuantities(device)).toEqual({ A: 7 });
});

test("a merged quantity is capped at 9,999 and reported", async () => {
  await addLine("A", 9000);

  const { capped } = await addLine("A", 1000);

  expect(capped).toEqual([{ variantId: "A", quantity: 1000 }]);
  expect(await readCartQuantities(device)).toEqual({ A: 9999 });
});

test("a merged quantity of exactly 9,999 is not reported as capped", async () => {
  await addLine("A", 9000);

  expect((await addLine("A", 999)).capped).toEqual([]);
});

test("a discontinued variant is left out and reported", async () => {
  const { unavailable } = await addLine("OLD", 2);

  expect(unavailable).toEqual([{ variantId: "OLD", quantity: 2 }]);
  expect(await readCartQuantities(device)).toEqual({});
});

test("a variant that the local catalog does not hold yet is added", async () => {
  await addLine("NEW", 2);

  expect(await readCartQuantities(device)).toEqual({ NEW: 2 });
});

test("a cart of 2,000 lines merges into its lines and takes no new one", async () => {
  const otherLines = Array.from({ length: 1999 }, (_, index) => ({ variantId: `V${index}`, quantity: 1 }));
  await addToCart(device.context, [...otherLines, { variantId: "A", quantity: 1 }]);

  const addition = await addToCart(device.context, [
    { variantId: "A", quantity: 2 },
    { variantId: "B", quantity: 5 },
  ]);

  expect(addition.added).toEqual([{ variantId: "A", quantity: 2 }]);
  expect(addition.overLimit).toEqual([{ variantId: "B", quantity: 5 }]);
});

test.each([-1, 1.5, 10_000, NaN])("the quantity %p is rejected and the line is kept", async (quantity) => {
  await addLine("A", 3);

  await expect(setCartQuantities(device.context, [{ variantId: "A", quantity }])).rejects.toThrow(
    `quantity must be an integer between 0 and 9999, got ${quantity}`,
  );
  expect(await readCartQuantities(device)).toEqual({ A: 3 });
});

test("removing a line keeps the others", async () => {
  await addLine("A", 3);
  await addLine("B", 1);

  await removeCartLines(device.context, ["A"]);

  expect(await readCartQuantities(device)).toEqual({ B: 1 });
});

test("a restored line returns to its index", async () => {
  await addLine("A", 3);
  await addLine("B", 1);
  const removedLines = await removeCartLines(device.context, ["A"]);

  await restoreCartLines(device.context, removedLines);

  expect(Object.entries(await readCartQuantities(device))).toEqual([
    ["A", 3],
    ["B", 1],
  ]);
});

test("a restored line does not replace a line that was added since", async () => {
  await addLine("A", 3);
  const removedLines = await removeCartLines(device.context, ["A"]);
  await addLine("B", 1);

  await restoreCartLines(device.context, removedLines);

  expect(await readCartQuantities(device)).toEqual({ A: 3, B: 1 });
});

test("changing the variant keeps the line's quantity and index", async () => {
  await addLine("A", 3);
  await addLine("C", 1);

  await replaceCartVariant(device.context, { oldVariantId: "A", newVariantId: "B" });

  expect(Object.entries(await readCartQuantities(device))).toEqual([
    ["B", 3],
    ["C", 1],
  ]);
});

test("changing to a variant that is in the cart merges up to 9,999", async () => {
  await addLine("A", 5000);
  await addLine("B", 5000);

  const result = await replaceCartVariant(device.context, { oldVariantId: "A", newVariantId: "B" });

  expect(result).toEqual({ isCapped: true });
  expect(await readCartQuantities(device)).toEqual({ B: 9999 });
});
