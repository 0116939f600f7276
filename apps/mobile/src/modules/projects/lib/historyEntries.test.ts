import { createHistoryEntries } from "./historyEntries";

function createQuantityEvent(from, to, second, itemId = "item") {
  const detail = JSON.stringify({ kind: "quantity", itemId, variantId: "variant", room: null, from, to });
  return { id: `${from}-${to}`, type: "item_changed", detail, at: new Date(second * 1000).toISOString() };
}

const formatEntries = (events) => createHistoryEntries(events).map(({ change }) => `${change.from} → ${change.to}`);

test("steps within 5 seconds of each other become one entry", () => {
  const events = [createQuantityEvent(5, 6, 8), createQuantityEvent(4, 5, 4), createQuantityEvent(3, 4, 0)];

  expect(formatEntries(events)).toEqual(["3 → 6"]);
});

test("steps after a longer pause stay separate", () => {
  expect(formatEntries([createQuantityEvent(4, 5, 6), createQuantityEvent(3, 4, 0)])).toEqual(["4 → 5", "3 → 4"]);
});

test("steps of different items stay separate", () => {
  const events = [createQuantityEvent(4, 5, 1, "other item"), createQuantityEvent(3, 4, 0)];

  expect(formatEntries(events)).toEqual(["4 → 5", "3 → 4"]);
});

test("a step and its reversal stay separate", () => {
  expect(formatEntries([createQuantityEvent(4, 3, 1), createQuantityEvent(3, 4, 0)])).toEqual(["4 → 3", "3 → 4"]);
});

test.each(["Changed by the ERP", '{"kind":"unknown"}', ""])("the detail %j of another client is kept", (detail) => {
  expect(createHistoryEntries([{ ...createQuantityEvent(3, 4, 0), detail }])).toMatchObject([{ detail, change: null }]);
});
