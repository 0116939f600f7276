import type { Language } from "./language";

const LOCALES: Record<Language, string> = { de: "de-DE", en: "en-GB" };

export interface NumberFormatters {
  /** 123450 → "1.234,50 €" or "€1,234.50". */
  formatMoney: (cents: number) => string;
  formatNumber: (value: number) => string;
  /** 0.19 → "19 %" or "19%". */
  formatPercent: (fraction: number) => string;
}

export function createNumberFormatters(language: Language): NumberFormatters {
  const locale = LOCALES[language];
  const moneyFormat = new Intl.NumberFormat(locale, { style: "currency", currency: "EUR" });
  const numberFormat = new Intl.NumberFormat(locale);
  const percentFormat = new Intl.NumberFormat(locale, { style: "percent", maximumFractionDigits: 2 });
  return {
    formatMoney: (cents) => moneyFormat.format(cents / 100),
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (fraction) => percentFormat.format(fraction),
  };
}
