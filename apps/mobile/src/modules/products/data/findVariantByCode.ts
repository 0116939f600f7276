import type { DataContext } from "../../../runtime/DataContext";
import { normalizeCode, type VariantCode } from "../lib/variantCodes";
import { type PricedVariant, readPricedVariants } from "./pricedVariants";

export interface CodeMatch {
  variant: PricedVariant;
  /** The carton quantity for a carton GTIN, otherwise 1. */
  quantity: number;
}

/** Looks code up in the local catalog. Among several matches, the exact article number wins, then an active variant. */
export async function findVariantByCode(context: DataContext, code: VariantCode): Promise<CodeMatch | null> {
  const { database, ownerId } = context;
  const [match] = await database.selectRows<{ variant_id: string; quantity: number }>(
    `SELECT variant_id, quantity FROM variant_codes JOIN variants ON variants.id = variant_id
     WHERE kind = ? AND value = ?
     ORDER BY article_no = ? DESC, article_no = ? COLLATE NOCASE DESC, is_active DESC, sort LIMIT 1`,
    [code.kind, normalizeCode(code), code.value, code.value],
  );
  if (!match) return null;
  const variant = (await readPricedVariants(database, ownerId, [match.variant_id])).get(match.variant_id);
  return variant ? { variant, quantity: match.quantity } : null;
}
