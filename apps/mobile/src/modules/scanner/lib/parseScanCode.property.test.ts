import * as fc from "fast-check";

import { parseScanCode } from "./parseScanCode";

fc.configureGlobal({ seed: 20270108, numRuns: 500 });

const GS = "\u001d";

const createDigits = (length) =>
  fc.string({ unit: fc.constantFrom(..."0123456789"), minLength: length, maxLength: length });
const padGtin = (gtin) => gtin.padStart(14, "0");
const findGtin = (text) => parseScanCode(text).find((candidate) => candidate.kind === "gtin")?.value;

/** Tests the weighted sum of all 14 digits, unlike the parser, which calculates the last one. */
function hasValidChecksum(gtin) {
  return [...padGtin(gtin)].reduce((sum, digit, index) => sum + digit * (index % 2 === 0 ? 3 : 1), 0) % 10 === 0;
}

const gtinLikeNumbers = fc.constantFrom(8, 12, 13, 14).chain(createDigits);
const validGtins = gtinLikeNumbers.filter(hasValidChecksum);
const invalidGtins = gtinLikeNumbers.filter((gtin) => !hasValidChecksum(gtin));

const otherElements = fc.array(
  fc.oneof(
    fc.record({ ai: fc.constant("00"), value: createDigits(18), separator: fc.constant("") }),
    fc.record({ ai: fc.constantFrom("11", "17", "3103"), value: createDigits(6), separator: fc.constantFrom("", GS) }),
    fc.record({
      ai: fc.constantFrom("10", "21", "400", "99"),
      value: fc.stringMatching(/^[0-9A-Za-z./-]{1,20}$/),
      separator: fc.constant(GS),
    }),
  ),
  { maxLength: 3 },
);

const GTIN_FORMATS = Object.entries({
  digits: (gtin) => gtin,
  "grouped digits": (gtin) => gtin.replace(/\d{4}/g, "$& "),
  "a symbology identifier and a line break": (gtin) => `]E0${gtin}\r\n`,
  "a bracketed element string": (gtin) => `(01)${padGtin(gtin)}`,
  "a raw element string": (gtin) => `01${padGtin(gtin)}`,
  "a Digital Link": (gtin) => `https://example.com/01/${padGtin(gtin)}/21/A7?17=280131`,
  "a Digital Link query": (gtin) => `https://example.com/8004/2000001A7?01=${padGtin(gtin)}`,
  "a legacy Digital Link": (gtin) => `https://example.com/gtin/${gtin}`,
});

test.each(GTIN_FORMATS)("a GTIN round-trips through %s", (_, formatGtin) => {
  fc.assert(fc.property(validGtins, (gtin) => expect(findGtin(formatGtin(gtin))).toBe(padGtin(gtin))));
});

test.each(GTIN_FORMATS)("a wrong check digit is rejected in %s", (_, formatGtin) => {
  fc.assert(fc.property(invalidGtins, (gtin) => expect(findGtin(formatGtin(gtin))).toBeUndefined()));
});

test.each([
  ["bracketed", ({ ai, value }) => `(${ai})${value}`],
  ["raw", ({ ai, value, separator }) => `${ai}${value}${separator}`],
])("AI 01 round-trips at any index of a %s element string", (_, formatElement) => {
  const prefixes = fc.constantFrom("", GS, "]C1", "]d2", "]Q3", "]e0");
  fc.assert(
    fc.property(prefixes, otherElements, validGtins, otherElements, (prefix, leading, gtin, trailing) => {
      const elements = [...leading, { ai: "01", value: padGtin(gtin), separator: "" }, ...trailing];

      expect(findGtin(prefix + elements.map(formatElement).join(""))).toBe(padGtin(gtin));
    }),
  );
});

describe("arbitrary text", () => {
  const fragments = fc.oneof(
    fc.constantFrom("https://", "luxkontor://", "eprel.ec.europa.eu", "/qr/", "/p/", "/01/", "?01=", "%", "%E0%A4"),
    fc.constantFrom("]C1", "]E0", "(01)", "(240)", "01", GS, "|", "ß", "\u0000", "\ud800"),
    gtinLikeNumbers,
    fc.string({ unit: "binary" }),
  );
  const texts = fc.array(fragments).map((parts) => parts.join(""));

  test("never throws", () => {
    fc.assert(
      fc.property(texts, (text) => expect(() => parseScanCode(text)).not.toThrow()),
      { numRuns: 5000 },
    );
  });

  test("never gives an invalid GTIN", () => {
    const isInvalidGtin = ({ kind, value }) => kind === "gtin" && !(/^\d{14}$/.test(value) && hasValidChecksum(value));

    fc.assert(fc.property(texts, (text) => expect(parseScanCode(text).filter(isInvalidGtin)).toEqual([])));
  });
});
