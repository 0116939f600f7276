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

interface VariantRow extends Omit<PricedVariant, "attributes" | "isActive" | "hasAlternatives" | "price"> {
  attributesJson: string;
  isActive: number;
  hasAlternatives: number;
  listPriceCents: number;
  priceDeltaCents: number;
  customerPriceCents: number | null;
  validUntil: string | null;
}

const SELECT_VARIANTS = `
  SELECT variants.id, product_id AS productId, variants.article_no AS articleNo, ean, name_de AS nameDe,
         name_en AS nameEn, thumbnail_url AS thumbnailUrl, attributes_json AS attributesJson, wattage,
         color_temperature AS colorTemperature, ip_rating AS ipRating, is_active AS isActive,
         successor_article_no AS successorArticleNo, list_price_cents AS listPriceCents,
         price_delta_cents AS priceDeltaCents, net_price_cents AS customerPriceCents, valid_until AS validUntil,
         EXISTS (
           SELECT 1 FROM variants AS other
           WHERE other.product_id = variants.product_id AND other.id != variants.id AND other.is_active
         ) AS hasAlternatives
  FROM variants
  JOIN products ON products.id = product_id
  LEFT JOIN customer_prices ON owner_id = ? AND customer_prices.article_no = variants.article_no
  WHERE variants.id IN (SELECT value FROM json_each(?))`;

function convertRow(row: VariantRow, today: string): PricedVariant {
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
  const rows = await reader.selectRows<VariantRow>(SELECT_VARIANTS, [ownerId, JSON.stringify(variantIds)]);
  const today = getBusinessDate();
  return new Map(rows.map((row) => [row.id, convertRow(row, today)]));
}
