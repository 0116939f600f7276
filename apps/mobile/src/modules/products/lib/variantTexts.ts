import { isMessageKey, type Language, type Translator } from "@luxkontor/i18n";

const ATTRIBUTE_ORDER = ["color", "beamAngle", "colorTemperature"];
const UNIT_SUFFIXES: Record<string, string> = { beamAngle: "°", wattage: "\u00a0W", luminousFlux: "\u00a0lm" };

export type VariantAttributes = Record<string, number | string>;

export function getLocalizedName(item: { nameDe: string; nameEn: string }, language: Language): string {
  return language === "de" ? item.nameDe : item.nameEn;
}

export function formatAttributeValue(key: string, value: number | string, { t, formatNumber }: Translator): string {
  if (typeof value === "string") {
    const messageKey = `products.${key}_${value}`;
    return isMessageKey(messageKey) ? t(messageKey) : value;
  }
  // The trade writes colour temperatures without a thousands separator.
  if (key === "colorTemperature") return `${value}\u00a0K`;
  return `${formatNumber(value)}${UNIT_SUFFIXES[key] ?? ""}`;
}

/** Returns, for example, "Weiß · 36° · 3000 K". */
export function describeAttributes(attributes: VariantAttributes, translator: Translator): string {
  return ATTRIBUTE_ORDER.flatMap((key) =>
    attributes[key] === undefined ? [] : formatAttributeValue(key, attributes[key], translator),
  ).join(" · ");
}
