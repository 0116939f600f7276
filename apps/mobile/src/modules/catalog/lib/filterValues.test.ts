import { countActiveFilters, EMPTY_FILTER_VALUES, parseFilterValues, validateWattage } from "./filterValues";

test("a wattage can have a decimal comma", () => {
  expect(parseFilterValues({ ...EMPTY_FILTER_VALUES, minWattageText: "13,5" }).minWattage).toBe(13.5);
});

test.each([
  ["", "10", undefined],
  ["10", "10", undefined],
  ["9", "10", "catalog.invalidWattageRange"],
  ["-5", "", "catalog.invalidWattage"],
  ["1e3", "", "catalog.invalidWattage"],
])("the maximum %j with the minimum %j has the error %s", (text, minimumText, expectedKey) => {
  expect(validateWattage(text, minimumText)).toBe(expectedKey);
});

test("a wattage range counts as one filter", () => {
  expect(countActiveFilters({ ...EMPTY_FILTER_VALUES, minWattageText: "0", maxWattageText: "20" })).toBe(1);
});
