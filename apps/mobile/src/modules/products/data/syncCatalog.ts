import { readBody, type Schemas } from "@luxkontor/api-client";

import { insertRows } from "../../../database/insertRows";
import { DEVICE_OWNER_ID } from "../../../database/owners";
import { defineStoredValue } from "../../../database/storedValue";
import type { SqlConnection } from "../../../platform/sql/SqlDatabase";
import type { DataContext } from "../../../runtime/DataContext";
import { createCategoryRow, createCodeRows, createProductRow, createVariantRows } from "./catalogRows";
import { indexCategories, indexProducts } from "./searchIndex";

/** Small enough for a slow connection to deliver a page within the request timeout. */
const CATALOG_PAGE_SIZE = 250;

export interface CatalogSyncState {
  cursor?: string;
  /** When a sync last reached the end of the catalog, as an ISO timestamp. */
  completedAt?: string;
  /** The products received and still to come in a sync that has not reached the end. */
  downloadedCount?: number;
  remainingCount?: number;
}

const storedSyncState = defineStoredValue<CatalogSyncState>("catalog.syncState");

export async function readCatalogSyncState({ database }: DataContext): Promise<CatalogSyncState> {
  return (await storedSyncState.readValue(database, DEVICE_OWNER_ID)) ?? {};
}

/** Scans both tables, and only when a variant is already stored: an index on variant_id would slow the first sync. */
async function deleteDerivedRows(transaction: SqlConnection, variantIds: string[]): Promise<void> {
  const idList = "(SELECT value FROM json_each(?))";
  const parameters = [JSON.stringify(variantIds)];
  const storedRows = await transaction.selectRows(`SELECT 1 FROM variants WHERE id IN ${idList} LIMIT 1`, parameters);
  if (storedRows.length === 0) return;
  await transaction.runStatement(`DELETE FROM variant_codes WHERE variant_id IN ${idList}`, parameters);
  await transaction.runStatement(`DELETE FROM variant_search WHERE variant_id IN ${idList}`, parameters);
}

export async function storeCatalogPage(
  transaction: SqlConnection,
  { categories, products }: Pick<Schemas["CatalogPage"], "categories" | "products">,
): Promise<void> {
  const variantIds = products.flatMap((product) => product.variants.map((variant) => variant.id));
  await deleteDerivedRows(transaction, variantIds);
  await insertRows(transaction, "categories", categories.map(createCategoryRow));
  await insertRows(transaction, "products", products.map(createProductRow));
  await insertRows(transaction, "variants", products.flatMap(createVariantRows));
  await insertRows(transaction, "variant_codes", products.flatMap(createCodeRows));
  if (categories.length > 0) await indexCategories(transaction);
  if (products.length > 0) await indexProducts(transaction, products);
}

function advanceSyncState(state: CatalogSyncState, page: Schemas["CatalogPage"]): CatalogSyncState {
  const { nextCursor: cursor, remainingCount } = page;
  if (!page.hasMore) return { cursor, completedAt: new Date().toISOString() };
  return { ...state, cursor, remainingCount, downloadedCount: (state.downloadedCount ?? 0) + page.products.length };
}

export function fetchCatalogPage({ api }: DataContext, since: string | undefined): Promise<Schemas["CatalogPage"]> {
  return readBody(api.GET("/catalog", { params: { query: { since, limit: CATALOG_PAGE_SIZE } } }));
}

function commitCatalogPage(context: DataContext, page: Schemas["CatalogPage"], state: CatalogSyncState): Promise<void> {
  // Stock is refreshed once per sync, not once per page.
  return context.writeData(page.hasMore ? ["catalog"] : ["catalog", "stock"], async (transaction) => {
    await storeCatalogPage(transaction, page);
    await storedSyncState.writeValue(transaction, DEVICE_OWNER_ID, state);
  });
}

/**
 * Downloads the catalog changes. Each page commits with its cursor, so an interrupted sync resumes. The next page is
 * requested while the current one is stored, so at most two pages are in memory.
 */
export async function syncCatalog(context: DataContext): Promise<void> {
  let state = await readCatalogSyncState(context);
  let page: Schemas["CatalogPage"] | null = await fetchCatalogPage(context, state.cursor);
  while (page) {
    state = advanceSyncState(state, page);
    [page] = await Promise.all([
      page.hasMore ? fetchCatalogPage(context, page.nextCursor) : null,
      commitCatalogPage(context, page, state),
    ]);
  }
}
