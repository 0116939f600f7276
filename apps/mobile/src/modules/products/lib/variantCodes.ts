export interface VariantCode {
  kind: "gtin" | "articleNo" | "eprelId";
  value: string;
}

/** Returns the form in which variant_codes stores a code: a GTIN has 14 digits, an article number no separators. */
export function normalizeCode({ kind, value }: VariantCode): string {
  if (kind === "gtin") return value.padStart(14, "0");
  if (kind === "articleNo") return value.toUpperCase().replace(/[\s./_\u2010-\u2015-]/g, "");
  return value;
}
