import { execFileSync } from "node:child_process";

import { PYTHON_PATH, REPOSITORY_DIRECTORY } from "../../../../../../dev/paths";
import priceCases from "../../../../../../services/api/tests/pricing/price_cases.json";
import { getBusinessDate } from "./businessDate";
import { parseMoney, serializeMoney } from "./money";
import { calculatePrice, calculateTotals, getVatRate } from "./priceRules";

function calculateAmounts({ lines, vatRate, repeatCount = 1 }) {
  const lineCents = lines.map((line) => parseMoney(line.unitNet) * line.quantity);
  const { netCents, vatCents, grossCents } = calculateTotals(Array(repeatCount).fill(lineCents).flat(), vatRate);
  return { net: serializeMoney(netCents), vat: serializeMoney(vatCents), gross: serializeMoney(grossCents) };
}

const selectAmounts = ({ net, vat, gross }) => ({ net, vat, gross });

afterEach(() => jest.useRealTimers());

test.each(priceCases.unitPrices)("unit price: $name", (priceCase) => {
  jest.useFakeTimers({ now: Date.parse(priceCase.now) });
  const input = {
    listPriceCents: parseMoney(priceCase.listPrice),
    priceDeltaCents: parseMoney(priceCase.priceDelta),
    customerPriceCents: priceCase.customerPrice === null ? null : parseMoney(priceCase.customerPrice),
    validUntil: priceCase.validUntil,
  };

  expect(serializeMoney(calculatePrice(input, getBusinessDate()).unitCents)).toBe(priceCase.unitNet);
});

test.each(priceCases.totals)("totals: $name", (priceCase) => {
  expect(calculateAmounts(priceCase)).toEqual(selectAmounts(priceCase));
});

test("the totals of 10,000 seeded random carts equal the server's", () => {
  const options = { cwd: REPOSITORY_DIRECTORY, encoding: "utf8", maxBuffer: 16 * 1024 * 1024 };
  const carts = JSON.parse(execFileSync(PYTHON_PATH, ["-m", "dev.server.random_carts"], options));

  expect(carts).toHaveLength(10_000);
  expect(carts.map(calculateAmounts)).toEqual(carts.map(selectAmounts));
});

test("a guest pays 19% VAT", () => {
  expect(getVatRate(null)).toBe(0.19);
});

test("a customer pays the company's VAT rate", () => {
  expect(getVatRate({ company: { vatRate: 0 } })).toBe(0);
});

test("an amount without two decimals is rejected", () => {
  expect(() => parseMoney("80")).toThrow('amount must have two decimals, got "80"');
});
