import type { Language } from "@luxkontor/i18n";

import { MAX_QUANTITY } from "../../pricing/lib/limits";

export type QuantityProblem = "invalidQuantity" | "ambiguousQuantity" | "quantityTooLarge";

const THOUSANDS_SEPARATORS: Record<Language, string> = { de: ".", en: "," };
const UNIT = String.raw`[x×*]|(?:stück|stueck|stck|stk|st|pcs|pc|pieces?|units?|ea)\.?`;
// At most seven leading digits, so that a GTIN in another column does not count as a quantity.
const NUMBER = String.raw`-?\d{1,7}(?:[., '’]\d{3})*(?:[.,]\d+)?`;
const QUANTITY_PATTERN = new RegExp(String.raw`^(?:[-–•:=] )?([x×*])? ?(${NUMBER}) ?(${UNIT})?$`, "i");

/** Returns true for a number, with or without a unit, whether or not it is a valid quantity. */
export function isQuantityText(text: string): boolean {
  return QUANTITY_PATTERN.test(text);
}

/** Returns true for "5x" or "5 Stk", which cannot be a price or a position number. */
export function hasQuantityUnit(text: string): boolean {
  const [, prefix, , suffix] = QUANTITY_PATTERN.exec(text) ?? [];
  return prefix !== undefined || suffix !== undefined;
}

export function parseQuantity(text: string, language: Language): number | QuantityProblem {
  const numberText = QUANTITY_PATTERN.exec(text)?.[2];
  if (numberText === undefined) return "invalidQuantity";

  // "3 100,00" can be a quantity followed by a price.
  if (numberText.includes(" ")) return "ambiguousQuantity";
  // "1.000" is a thousand in German. In English it can also be an export's 1 with three decimals.
  const separator = /^\d+([.,])\d{3}$/.exec(numberText)?.[1];
  if (separator !== undefined && separator !== THOUSANDS_SEPARATORS[language]) return "ambiguousQuantity";

  const integerText = /^([1-9]\d{0,2}(?:[.,'’]\d{3})+|\d+)(?:[.,]0+)?$/.exec(numberText)?.[1];
  const quantity = Number(integerText?.replace(/\D/g, "") ?? 0);
  if (quantity === 0) return "invalidQuantity";
  return quantity > MAX_QUANTITY ? "quantityTooLarge" : quantity;
}
