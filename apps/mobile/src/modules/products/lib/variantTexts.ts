import { isMessageKey, type Language, type Translator } from "@luxkontor/i18n";

import { getDefaultUnit, sortAttributeKeys } from "./specs";

const MAX_DESCRIBED_ATTRIBUTE_COUNT = 3;

export type VariantAttributes = Record<string, number | string>;

export function getLocalizedName(item: { nameDe: string; nameEn: string }, language: Language): string {
  return language === "de" ? item.nameDe : item.nameEn;
}

/** Returns the translated name of a spec or attribute. An imported key without a translation is its own label. */
export function getSpecLabel(key: string, { t }: Translator): string {
  const messageKey = `products.spec_${key}`;
  return isMessageKey(messageKey) ? t(messageKey) : key;
}

function formatBareValue(key: string, value: number | string, { t, formatNumber }: Translator): string {
  // The trade writes colour temperatures without a thousands separator.
  if (typeof value === "number") return key === "colorTemperature" ? String(value) : formatNumber(value);
  const messageKey = `products.${key}_${value}`;
  return isMessageKey(messageKey) ? t(messageKey) : value;
}

/** Appends unit only to a value that ends with a digit, because a text value can include its own unit. */
export function formatAttributeValue(
  key: string,
  value: number | string,
  translator: Translator,
  unit: string | null = getDefaultUnit(key),
): string {
  const text = formatBareValue(key, value, translator);
  if (!unit || !/\d$/.test(text)) return text;
  return unit === "°" ? `${text}°` : `${text}\u00a0${unit}`;
}

/** Returns, for example, "Weiß · 3000 K · 36°". */
export function describeAttributes(attributes: VariantAttributes, translator: Translator): string {
  return sortAttributeKeys(Object.keys(attributes))
    .slice(0, MAX_DESCRIBED_ATTRIBUTE_COUNT)
    .map((key) => formatAttributeValue(key, attributes[key] ?? "", translator))
    .join(" · ");
}
