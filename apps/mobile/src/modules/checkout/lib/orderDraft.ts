import type { Schemas } from "@luxkontor/api-client";
import type { Language } from "@luxkontor/i18n";

import type { CheckoutRefusal, DraftLine, OrderDraft } from "../../cart/data/checkoutAttempt";
import { isOrderable, type PricedCartLine } from "../../cart/data/pricedCart";
import { parseMoney, serializeMoney } from "../../pricing/lib/money";
import { calculateTotals } from "../../pricing/lib/priceRules";
import { getLocalizedName } from "../../products/lib/variantTexts";

interface DraftOptions {
  language: Language;
  vatRate: number;
  refusal?: CheckoutRefusal;
}

/** One of the two lines is null for a line that was added or removed. */
export interface LineChange {
  articleNo: string;
  name: string;
  oldLine: DraftLine | null;
  newLine: DraftLine | null;
}

/**
 * Prices the orderable lines. The prices of a total_changed refusal replace the local ones, so that an order is
 * possible also when a sync cannot correct them, for example because the device's date is wrong.
 */
export function createOrderDraft(
  cartLines: PricedCartLine[],
  { language, vatRate, refusal }: DraftOptions,
): OrderDraft {
  const serverTotals = refusal?.code === "total_changed" ? (refusal.details as Schemas["CheckoutTotals"]) : null;
  const serverPrices = new Map(serverTotals?.lines.map((line) => [line.variantId, line.unitNet]));
  const lines = cartLines.filter(isOrderable).map(({ variantId, variant, quantity }) => ({
    variantId,
    articleNo: variant.articleNo,
    name: getLocalizedName(variant, language),
    quantity,
    unitNet: serverPrices.get(variantId) ?? serializeMoney(variant.price.unitCents),
  }));
  const lineCents = lines.map((line) => parseMoney(line.unitNet) * line.quantity);
  return { lines, totals: calculateTotals(lineCents, serverTotals?.vatRate ?? vatRate) };
}

export function listLineChanges(oldDraft: OrderDraft, newDraft: OrderDraft): LineChange[] {
  const oldLines = new Map(oldDraft.lines.map((line) => [line.variantId, line]));
  const newLines = new Map(newDraft.lines.map((line) => [line.variantId, line]));
  return [...new Map([...oldLines, ...newLines]).values()]
    .map(({ variantId, articleNo, name }) => ({
      articleNo,
      name,
      oldLine: oldLines.get(variantId) ?? null,
      newLine: newLines.get(variantId) ?? null,
    }))
    .filter(({ oldLine, newLine }) => oldLine?.quantity !== newLine?.quantity || oldLine?.unitNet !== newLine?.unitNet);
}

export function hasDraftChanged(oldDraft: OrderDraft, newDraft: OrderDraft): boolean {
  return oldDraft.totals.grossCents !== newDraft.totals.grossCents || listLineChanges(oldDraft, newDraft).length > 0;
}
