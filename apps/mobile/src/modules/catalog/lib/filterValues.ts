import type { MessageKey } from "@luxkontor/i18n";

import type { VariantFilters } from "../data/searchSql";

/** The filters as the user has entered them. */
export interface FilterValues {
  minWattageText: string;
  maxWattageText: string;
  minIpRating?: string;
  colorTemperatures: number[];
  isInStockOnly: boolean;
}

export const EMPTY_FILTER_VALUES: FilterValues = {
  minWattageText: "",
  maxWattageText: "",
  colorTemperatures: [],
  isInStockOnly: false,
};

function parseWattage(text: string): number | undefined {
  return /^\d+[.,]?\d*$/.test(text.trim()) ? Number(text.replace(",", ".")) : undefined;
}

/** Leaves out a wattage that is not a number. */
export function parseFilterValues(values: FilterValues): VariantFilters {
  return {
    minWattage: parseWattage(values.minWattageText),
    maxWattage: parseWattage(values.maxWattageText),
    minIpRating: values.minIpRating,
    colorTemperatures: values.colorTemperatures,
  };
}

/** Returns the error of a wattage field. minimumText is the content of the field that holds its lower bound. */
export function validateWattage(text: string, minimumText = ""): MessageKey | undefined {
  if (text.trim() === "") return undefined;
  const wattage = parseWattage(text);
  if (wattage === undefined) return "catalog.invalidWattage";
  return wattage < (parseWattage(minimumText) ?? 0) ? "catalog.invalidWattageRange" : undefined;
}

export function countActiveFilters(values: FilterValues): number {
  const { minWattage, maxWattage } = parseFilterValues(values);
  const hasWattage = minWattage !== undefined || maxWattage !== undefined;
  return [hasWattage, values.minIpRating, values.colorTemperatures.length, values.isInStockOnly].filter(Boolean).length;
}
