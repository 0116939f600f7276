import { NAMESPACES } from "./namespaces";
import { getTranslator } from "./translator";

const findPlaceholders = (text) => [...new Set(JSON.stringify(text).match(/{{\w+}}/g))].sort().join();

afterEach(() => jest.useRealTimers());

test("both languages use the same placeholders", () => {
  const messages = Object.values(NAMESPACES).flatMap(Object.entries);

  expect(messages.filter(([, { de, en }]) => findPlaceholders(de) !== findPlaceholders(en))).toEqual([]);
});

test.each([
  ["de", "1.234,50\u00a0€"],
  ["en", "€1,234.50"],
])("money follows the language %s", (language, expected) => {
  expect(getTranslator(language).formatMoney(123450)).toBe(expected);
});

test.each([
  [1, "1 Position"],
  [1200, "1.200 Positionen"],
])("the count %d selects the plural form and is formatted", (count, expected) => {
  expect(getTranslator("de").t("common.itemCount", { count })).toBe(expected);
});

test.each([
  ["2027-01-08T06:12:00Z", "heute, 07:12"],
  ["2027-01-07T22:30:00Z", "gestern, 23:30"],
  ["2027-01-04T13:02:00Z", "4. Jan., 14:02"],
  ["2026-12-24T13:02:00Z", "24. Dez. 2026, 14:02"],
])("%s is shown as %s", (timestamp, expected) => {
  jest.useFakeTimers({ now: new Date("2027-01-08T10:00:00Z") });

  expect(getTranslator("de").formatDayAndTime(timestamp)).toBe(expected);
});
