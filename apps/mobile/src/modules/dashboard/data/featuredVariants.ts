import type { DataContext } from "../../../runtime/DataContext";
import { type PricedVariant, readPricedVariants } from "../../products/data/pricedVariants";

const SELECT_VARIANT_IDS = `
  SELECT variant_id AS id
  FROM (
    SELECT parent_id, sort, (
      SELECT variants.id FROM product_search JOIN variants USING (product_id)
      WHERE category_id = categories.id AND is_active
      ORDER BY key, variants.sort LIMIT 1
    ) AS variant_id
    FROM categories
  )
  WHERE variant_id IS NOT NULL
  ORDER BY row_number() OVER (PARTITION BY parent_id ORDER BY sort), sort
  LIMIT ?`;

/** Returns the first active variant of up to limit categories, alternating between their parent categories. */
export async function readFeaturedVariants(
  { database, ownerId }: DataContext,
  limit: number,
): Promise<PricedVariant[]> {
  const variantIds = (await database.selectRows<{ id: string }>(SELECT_VARIANT_IDS, [limit])).map((row) => row.id);
  const variants = await readPricedVariants(database, ownerId, variantIds);
  return variantIds.flatMap((id) => variants.get(id) ?? []);
}
