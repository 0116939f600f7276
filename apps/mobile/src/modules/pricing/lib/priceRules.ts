// The server implements the same rules. Both test suites run services/api/tests/pricing/price_cases.json.
import type { User } from "../../../runtime/DataContext";

const GUEST_VAT_RATE = 0.19;
const BASIS_POINTS_PER_UNIT = 10_000n;

export interface Price {
  unitCents: number;
  listCents: number;
  isCustomerPrice: boolean;
}

export interface Totals {
  netCents: number;
  vatCents: number;
  grossCents: number;
  vatRate: number;
}

interface PriceInput {
  listPriceCents: number;
  priceDeltaCents: number;
  customerPriceCents: number | null;
  /** The last day of the customer price, as YYYY-MM-DD. */
  validUntil: string | null;
}

/** today is the business date, as YYYY-MM-DD. */
export function calculatePrice(input: PriceInput, today: string): Price {
  const { customerPriceCents, validUntil } = input;
  const listCents = input.listPriceCents + input.priceDeltaCents;
  const isCustomerPrice = customerPriceCents !== null && (validUntil === null || today <= validUntil);
  return { unitCents: isCustomerPrice ? customerPriceCents : listCents, listCents, isCustomerPrice };
}

/** Sums the net amounts of the lines. VAT is rounded half up, once per document. */
export function calculateTotals(lineCents: number[], vatRate: number): Totals {
  const netCents = lineCents.reduce((sum, cents) => sum + cents, 0);
  // Integer arithmetic, because a floating-point product can fall just below half a cent.
  const basisPoints = BigInt(Math.round(vatRate * Number(BASIS_POINTS_PER_UNIT)));
  const vatCents = Number((BigInt(netCents) * basisPoints + BASIS_POINTS_PER_UNIT / 2n) / BASIS_POINTS_PER_UNIT);
  return { netCents, vatCents, grossCents: netCents + vatCents, vatRate };
}

export function getVatRate(user: User | null): number {
  return user?.company?.vatRate ?? GUEST_VAT_RATE;
}
