import type { Schemas } from "@luxkontor/api-client";
import { getTranslator, LANGUAGES } from "@luxkontor/i18n";

import type { SqlRow } from "../../../database/insertRows";
import { parseMoney } from "../../pricing/lib/money";
import { parseIpRating } from "../lib/ipRating";
import { createSortKey, joinIndexWords, listIndexWords } from "../lib/searchText";
import { mergeSpecs, type Spec, type Specs } from "../lib/specs";
import { normalizeCode } from "../lib/variantCodes";
import { formatAttributeValue } from "../lib/variantTexts";

type Product = Schemas["ProductResponse"];
type Variant = Schemas["VariantResponse"];

/** The index words by spec or description, both of which the products of a series repeat. */
export type WordCache = Map<string, string[]>;

export interface SearchRows {
  productRow: SqlRow;
  variantRows: SqlRow[];
}

/** Returns a spec as the trade types it, such as "14W", "cri90" or "Weiß; White". */
function describeSpec(key: string, { value, unit }: Spec): string {
  if (typeof value === "number") return unit ? `${value}${unit}` : `${key}${value}`;
  return LANGUAGES.map((language) => formatAttributeValue(key, value, getTranslator(language), unit)).join("; ");
}

function listCachedWords(cache: WordCache, cacheKey: string, getText: () => string): string[] {
  const words = cache.get(cacheKey) ?? listIndexWords(getText());
  cache.set(cacheKey, words);
  return words;
}

function listSpecWords(specs: Specs, keys: string[], cache: WordCache): string[] {
  const words: string[] = [];
  for (const key of keys) {
    const spec = specs[key];
    if (spec)
      words.push(...listCachedWords(cache, `${key}\n${spec.value}\n${spec.unit}`, () => describeSpec(key, spec)));
  }
  return words;
}

function listCodeWords(articleNo: string, gtins: (string | null)[]): string[] {
  // The second spelling finds an article number whose spaces were left out.
  const spellings = new Set([articleNo, articleNo.replace(/\s+/g, "-")]);
  const gtinWords = gtins.flatMap((value) => (value ? normalizeCode({ kind: "gtin", value }) : []));
  return [...[...spellings].flatMap(listIndexWords), ...gtinWords];
}

function getNumericValue(spec: Spec | undefined): number | null {
  return typeof spec?.value === "number" ? spec.value : null;
}

function createFilterColumns(product: Product, variant: Variant, specs: Specs): SqlRow {
  const ipRating = parseIpRating(String(specs.ipRating?.value ?? ""));
  return {
    variant_id: variant.id,
    article_no: variant.articleNo,
    is_active: product.active && variant.active,
    list_cents: parseMoney(product.listPrice) + parseMoney(variant.priceDelta),
    wattage: getNumericValue(specs.wattage),
    color_temperature: getNumericValue(specs.colorTemperature),
    ip_solids: ipRating?.solids ?? null,
    ip_water: ipRating?.water ?? null,
  };
}

/** Returns the rows of product_search and variant_search, without the columns that depend on other products. */
export function createSearchRows(product: Product, cache: WordCache): SearchRows {
  const variantKeys = [...new Set(product.variants.flatMap((variant) => Object.keys(variant.attributes)))];
  const sharedKeys = Object.keys(product.specs).filter((key) => !variantKeys.includes(key));
  const variantWords = new Set<string>();

  const variantRows = product.variants.map((variant, index) => {
    const specs = mergeSpecs(product.specs, variant.attributes);
    const gtins = [variant.ean, ...variant.packagings.map((packaging) => packaging.gtin)];
    const words = [...listSpecWords(specs, variantKeys, cache), ...listCodeWords(variant.articleNo, gtins)];
    words.forEach((word) => variantWords.add(word));
    return { ...createFilterColumns(product, variant, specs), sort: index, text: joinIndexWords(words) };
  });

  const description = `${product.descriptionDe}; ${product.descriptionEn}`;
  const descriptionWords = listCachedWords(cache, description, () => description);
  const productRow = {
    product_id: product.id,
    category_id: product.categoryId,
    sort_key_de: createSortKey(product.nameDe),
    sort_key_en: createSortKey(product.nameEn),
    name_text: joinIndexWords(listIndexWords(`${product.nameDe}; ${product.nameEn}`)),
    text: joinIndexWords([
      ...listCodeWords(product.articleNo, [product.ean]),
      ...listSpecWords(product.specs, sharedKeys, cache),
      // A description that mentions "4000 K" must not make the other variants match that term.
      ...descriptionWords.filter((word) => !variantWords.has(word)),
    ]),
  };
  return { productRow, variantRows };
}
