import type { Schemas } from "@luxkontor/api-client";

import type { DataContext } from "../../../runtime/DataContext";
import { mergeSpecs, type Specs } from "../lib/specs";
import { findVariantByCode } from "./findVariantByCode";
import { type PricedVariant, readPricedVariants } from "./pricedVariants";

type StoredDetails = Pick<
  Schemas["ProductResponse"],
  "descriptionDe" | "descriptionEn" | "specs" | "imageUrls" | "datasheetUrl"
>;

export interface DetailedVariant extends PricedVariant {
  specs: Specs;
  energyClass: string | null;
  eprelId: string | null;
}

export interface ProductDetails extends StoredDetails {
  variants: DetailedVariant[];
  /** The element of variants that was looked up. */
  variant: DetailedVariant;
}

export async function readProductByVariantId(context: DataContext, variantId: string): Promise<ProductDetails | null> {
  const { database, ownerId } = context;
  const [product] = await database.selectRows<{ id: string; details_json: string }>(
    "SELECT id, details_json FROM products WHERE id = (SELECT product_id FROM variants WHERE id = ?)",
    [variantId],
  );
  if (!product) return null;

  const details = JSON.parse(product.details_json) as StoredDetails;
  const rows = await database.selectRows<Pick<DetailedVariant, "id" | "energyClass" | "eprelId">>(
    "SELECT id, energy_class AS energyClass, eprel_id AS eprelId FROM variants WHERE product_id = ? ORDER BY sort",
    [product.id],
  );
  const variantIds = rows.map((row) => row.id);
  const pricedVariants = await readPricedVariants(database, ownerId, variantIds);
  const variants = rows.flatMap((row) => {
    const variant = pricedVariants.get(row.id);
    return variant ? { ...variant, ...row, specs: mergeSpecs(details.specs, variant.attributes) } : [];
  });
  const variant = variants.find(({ id }) => id === variantId);
  return variant ? { ...details, variants, variant } : null;
}

export async function readProductByArticleNo(context: DataContext, articleNo: string): Promise<ProductDetails | null> {
  const match = await findVariantByCode(context, { kind: "articleNo", value: articleNo });
  return match && readProductByVariantId(context, match.variant.id);
}
