import { readBody, type Schemas } from "@luxkontor/api-client";

import { insertRows } from "../../../database/insertRows";
import { DEVICE_OWNER_ID } from "../../../database/owners";
import { defineStoredValue } from "../../../database/storedValue";
import type { SqlConnection } from "../../../platform/sql/SqlDatabase";
import type { DataContext } from "../../../runtime/DataContext";
import { createCategoryRow, createCodeRows, createProductRow, createVariantRows } from "./catalogRows";

export interface CatalogSyncState {
  cursor?: string;
  /** When a sync last reached the end of the catalog, as an ISO timestamp. */
  completedAt?: string;
}

const storedSyncState = defineStoredValue<CatalogSyncState>("catalog.syncState");

export async function readCatalogSyncState({ database }: DataContext): Promise<CatalogSyncState> {
  return (await storedSyncState.readValue(database, DEVICE_OWNER_ID)) ?? {};
}

export async function storeCatalogPage(
  transaction: SqlConnection,
  { categories, products }: Pick<Schemas["CatalogPage"], "categories" | "products">,
): Promise<void> {
  const variantIds = products.flatMap((product) => product.variants.map((variant) => variant.id));
  await transaction.runStatement("DELETE FROM variant_codes WHERE variant_id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(variantIds),
  ]);
  await insertRows(transaction, "categories", categories.map(createCategoryRow));
  await insertRows(transaction, "products", products.map(createProductRow));
  await insertRows(transaction, "variants", products.flatMap(createVariantRows));
  await insertRows(transaction, "variant_codes", products.flatMap(createCodeRows));
}

/** Downloads the catalog changes. Each page commits with its cursor, so an interrupted sync resumes. */
export async function syncCatalog(context: DataContext): Promise<void> {
  let state = await readCatalogSyncState(context);
  let hasMore = true;
  while (hasMore) {
    const page = await readBody(context.api.GET("/catalog", { params: { query: { since: state.cursor } } }));
    hasMore = page.hasMore;
    state = { cursor: page.nextCursor, completedAt: hasMore ? state.completedAt : new Date().toISOString() };
    await context.writeData(["catalog"], async (transaction) => {
      await storeCatalogPage(transaction, page);
      await storedSyncState.writeValue(transaction, DEVICE_OWNER_ID, state);
    });
  }
}
