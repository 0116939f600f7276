import type { DataContext } from "../../../runtime/DataContext";
import { findVariantByCode } from "../../products/data/findVariantByCode";
import { type PricedVariant, readPricedVariants } from "../../products/data/pricedVariants";
import { buildSearchSql, type SearchRequest } from "./searchSql";

export const SEARCH_PAGE_SIZE = 40;

export interface SearchResult {
  /** Per product, the first variant that satisfies the search text and all filters. */
  variants: PricedVariant[];
  /** The number of matching products by their own category's ID, regardless of the requested category. */
  productCounts: Record<string, number>;
}

export interface FilterOptions {
  colorTemperatures: number[];
  ipRatings: string[];
}

async function findExactVariantId(context: DataContext, value: string): Promise<string | null> {
  if (value === "") return null;
  const match =
    (await findVariantByCode(context, { kind: "articleNo", value })) ??
    (/^\d{8,14}$/.test(value) ? await findVariantByCode(context, { kind: "gtin", value }) : null);
  return match?.variant.id ?? null;
}

export async function searchCatalog(context: DataContext, request: SearchRequest): Promise<SearchResult> {
  const { database, ownerId } = context;
  const { text, parameters } = buildSearchSql(request, ownerId, await findExactVariantId(context, request.text.trim()));
  const [row] = await database.selectRows<{ variant_ids_json: string; counts_json: string }>(text, parameters);
  const variantIds = JSON.parse(row?.variant_ids_json ?? "[]") as string[];
  const variants = await readPricedVariants(database, ownerId, variantIds);
  return {
    variants: variantIds.flatMap((id) => variants.get(id) ?? []),
    productCounts: JSON.parse(row?.counts_json ?? "{}") as Record<string, number>,
  };
}

/** Returns the values that occur among the orderable variants, in ascending order. */
export async function readFilterOptions({ database }: DataContext): Promise<FilterOptions> {
  const rows = await database.selectRows<{ colorTemperature: number | null; ipRating: string | null }>(
    `SELECT DISTINCT color_temperature AS colorTemperature,
                     'IP' || iif(ip_solids = 0, 'X', ip_solids) || ip_water AS ipRating
     FROM variant_search WHERE is_active ORDER BY colorTemperature`,
  );
  return {
    colorTemperatures: [...new Set(rows.flatMap((row) => row.colorTemperature ?? []))],
    ipRatings: [...new Set(rows.flatMap((row) => row.ipRating ?? []))].sort(),
  };
}
