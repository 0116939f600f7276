import type { DataContext } from "../../../runtime/DataContext";
import { getBusinessDate } from "../../pricing/lib/businessDate";
import { normalizeCode, type VariantCode } from "../lib/variantCodes";
import {
  convertPricedVariantRow,
  PRICED_VARIANT_COLUMNS,
  PRICED_VARIANT_TABLES,
  type PricedVariant,
  type PricedVariantRow,
} from "./pricedVariants";

export interface CodeMatch {
  variant: PricedVariant;
  /** The carton quantity for a carton GTIN, otherwise 1. */
  quantity: number;
}

/** Looks code up in the local catalog. Among several matches, the exact article number wins, then an active variant. */
export async function findVariantByCode(context: DataContext, code: VariantCode): Promise<CodeMatch | null> {
  const { database, ownerId } = context;
  const [row] = await database.selectRows<PricedVariantRow & { quantity: number }>(
    `SELECT quantity, ${PRICED_VARIANT_COLUMNS}
     FROM ${PRICED_VARIANT_TABLES} JOIN variant_codes ON variant_id = variants.id
     WHERE kind = ? AND value = ?
     ORDER BY articleNo = ? DESC, articleNo = ? COLLATE NOCASE DESC, is_active DESC, sort LIMIT 1`,
    [ownerId, code.kind, normalizeCode(code), code.value, code.value],
  );
  if (!row) return null;
  const { quantity, ...variantRow } = row;
  return { quantity, variant: convertPricedVariantRow(variantRow, getBusinessDate()) };
}
