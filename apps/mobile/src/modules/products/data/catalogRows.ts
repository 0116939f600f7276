import type { Schemas } from "@luxkontor/api-client";

import type { SqlRow } from "../../../database/insertRows";
import { parseMoney } from "../../pricing/lib/money";
import { normalizeCode, type VariantCode } from "../lib/variantCodes";

type Product = Schemas["ProductResponse"];
type Variant = Schemas["VariantResponse"];

export function createCategoryRow({ id, parentId, nameDe, nameEn, sort }: Schemas["CategoryResponse"]): SqlRow {
  return { id, parent_id: parentId, name_de: nameDe, name_en: nameEn, sort };
}

export function createProductRow(product: Product): SqlRow {
  const { id, categoryId, nameDe, nameEn, thumbnailUrl, listPrice, variants, ...details } = product;
  return {
    id,
    category_id: categoryId,
    name_de: nameDe,
    name_en: nameEn,
    thumbnail_url: thumbnailUrl,
    list_price_cents: parseMoney(listPrice),
    details_json: JSON.stringify(details),
  };
}

export function createVariantRows(product: Product): SqlRow[] {
  return product.variants.map((variant, index) => {
    const getSpecValue = (key: string) => variant.attributes[key] ?? product.specs[key]?.value ?? null;
    return {
      id: variant.id,
      product_id: product.id,
      sort: index,
      article_no: variant.articleNo,
      ean: variant.ean,
      attributes_json: JSON.stringify(variant.attributes),
      price_delta_cents: parseMoney(variant.priceDelta),
      successor_article_no: variant.successorArticleNo,
      energy_class: variant.energyClass,
      eprel_id: variant.eprelId,
      is_active: product.active && variant.active,
      wattage: getSpecValue("wattage"),
      color_temperature: getSpecValue("colorTemperature"),
      ip_rating: getSpecValue("ipRating"),
    };
  });
}

export function createCodeRows(product: Product): SqlRow[] {
  const rows: SqlRow[] = [];
  function addCode(variant: Variant, kind: VariantCode["kind"], value: string | null, quantity = 1): void {
    if (value) rows.push({ kind, value: normalizeCode({ kind, value }), variant_id: variant.id, quantity });
  }

  for (const variant of product.variants) {
    addCode(variant, "articleNo", variant.articleNo);
    addCode(variant, "gtin", variant.ean);
    addCode(variant, "eprelId", variant.eprelId);
    for (const { gtin, quantity } of variant.packagings) addCode(variant, "gtin", gtin, quantity);
  }

  // The product's own codes open its default variant, unless they also belong to a specific variant.
  const { variants, articleNo, ean } = product;
  const defaultVariant = variants.find((variant) => variant.active) ?? variants[0];
  if (!defaultVariant) return rows;
  if (variants.every((variant) => variant.articleNo !== articleNo)) addCode(defaultVariant, "articleNo", articleNo);
  if (variants.every((variant) => variant.ean !== ean)) addCode(defaultVariant, "gtin", ean);
  return rows;
}
