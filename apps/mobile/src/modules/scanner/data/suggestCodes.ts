import type { DataContext } from "../../../runtime/DataContext";
import { type PricedVariant, readPricedVariants } from "../../products/data/pricedVariants";
import { normalizeCode, type VariantCode } from "../../products/lib/variantCodes";

const MIN_PREFIX_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 5;
/** The zeros that pad an EAN-13, a GTIN-14, a UPC-A and an EAN-8 to 14 digits. */
const GTIN_PADDINGS = ["0", "", "00", "000000"];

export interface CodeSuggestion {
  variant: PricedVariant;
  /** The complete GTIN when the prefix matched one, otherwise null. */
  gtin: string | null;
}

interface CodeRow {
  variantId: string;
  gtin: string | null;
}

function selectByPrefix({ database }: DataContext, { kind, value }: VariantCode, padding = ""): Promise<CodeRow[]> {
  return database.selectRows<CodeRow>(
    `SELECT variant_id AS variantId, iif(kind = 'gtin', substr(value, ?), NULL) AS gtin FROM variant_codes
     WHERE kind = ? AND value >= ? AND value < ? ORDER BY value LIMIT ${MAX_SUGGESTION_COUNT * 2}`,
    [padding.length + 1, kind, padding + value, `${padding}${value}\uffff`],
  );
}

/** Returns the variants whose article number or GTIN starts with text, regardless of letter case and separators. */
export async function suggestCodes(context: DataContext, text: string): Promise<CodeSuggestion[]> {
  const value = normalizeCode({ kind: "articleNo", value: text });
  if (value.length < MIN_PREFIX_LENGTH) return [];

  const rows = await selectByPrefix(context, { kind: "articleNo", value });
  if (/^\d+$/.test(value)) {
    for (const padding of GTIN_PADDINGS)
      rows.push(...(await selectByPrefix(context, { kind: "gtin", value }, padding)));
  }
  // A default variant also has the codes of its product.
  const uniqueRows = rows
    .filter((row, index) => rows.findIndex((other) => other.variantId === row.variantId) === index)
    .slice(0, MAX_SUGGESTION_COUNT);
  const variantIds = uniqueRows.map((row) => row.variantId);
  const variants = await readPricedVariants(context.database, context.ownerId, variantIds);
  return uniqueRows.flatMap(({ variantId, gtin }) => {
    const variant = variants.get(variantId);
    return variant ? { variant, gtin } : [];
  });
}
