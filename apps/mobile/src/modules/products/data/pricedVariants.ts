import type { SqlReader } from "../../../platform/sql/SqlDatabase";
import { getBusinessDate } from "../../pricing/lib/businessDate";
import { calculatePrice, type Price } from "../../pricing/lib/priceRules";
import type { VariantAttributes } from "../lib/variantTexts";

/** A variant with what a list row shows of it, at the owner's price. */
export interface PricedVariant {
  id: string;
  productId: string;
  articleNo: string;
  ean: string | null;
  nameDe: string;
  nameEn: string;
  thumbnailUrl: string | null;
  attributes: VariantAttributes;
  /** In watts. */
  wattage: number | null;
  /** In kelvins. */
  colorTemperature: number | null;
  ipRating: string | null;
  isActive: boolean;
  /** True when the product has another variant that can be ordered. */
  hasAlternatives: boolean;
  successorArticleNo: string | null;
  price: Price;
}

export interface PricedVariantRow extends Omit<PricedVariant, "attributes" | "isActive" | "hasAlternatives" | "price"> {
  attributesJson: string;
  isActive: number;
  hasAlternatives: number;
  listPriceCents: number;
  priceDeltaCents: number;
  customerPriceCents: number | null;
  validUntil: string | null;
}

export const PRICED_VARIANT_COLUMNS = `
  variants.id, product_id AS productId, variants.article_no AS articleNo, ean, name_de AS nameDe,
  name_en AS nameEn, thumbnail_url AS thumbnailUrl, attributes_json AS attributesJson, wattage,
  color_temperature AS colorTemperature, ip_rating AS ipRating, is_active AS isActive,
  successor_article_no AS successorArticleNo, list_price_cents AS listPriceCents,
  price_delta_cents AS priceDeltaCents, net_price_cents AS customerPriceCents, valid_until AS validUntil,
  EXISTS (
    SELECT 1 FROM variants AS other
    WHERE other.product_id = variants.product_id AND other.id != variants.id AND other.is_active
  ) AS hasAlternatives`;

/** Its parameter is the owner's ID. */
export const PRICED_VARIANT_TABLES = `
  variants
  JOIN products ON products.id = product_id
  LEFT JOIN customer_prices ON owner_id = ? AND customer_prices.article_no = variants.article_no`;

export function convertPricedVariantRow(row: PricedVariantRow, today: string): PricedVariant {
  const { attributesJson, listPriceCents, priceDeltaCents, customerPriceCents, validUntil, ...fields } = row;
  return {
    ...fields,
    attributes: JSON.parse(attributesJson) as VariantAttributes,
    isActive: row.isActive === 1,
    hasAlternatives: row.hasAlternatives === 1,
    price: calculatePrice({ listPriceCents, priceDeltaCents, customerPriceCents, validUntil }, today),
  };
}

/** Returns the variants by ID. An ID that the local catalog does not hold yet is absent. */
export async function readPricedVariants(
  reader: SqlReader,
  ownerId: string,
  variantIds: string[],
): Promise<Map<string, PricedVariant>> {
  const rows = await reader.selectRows<PricedVariantRow>(
    `SELECT ${PRICED_VARIANT_COLUMNS} FROM ${PRICED_VARIANT_TABLES}
     WHERE variants.id IN (SELECT value FROM json_each(?))`,
    [ownerId, JSON.stringify(variantIds)],
  );
  const today = getBusinessDate();
  return new Map(rows.map((row) => [row.id, convertPricedVariantRow(row, today)]));
}
