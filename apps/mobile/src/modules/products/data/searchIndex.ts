import type { Schemas } from "@luxkontor/api-client";

import { insertRows } from "../../../database/insertRows";
import type { SqlConnection } from "../../../platform/sql/SqlDatabase";
import { joinIndexWords, listIndexWords } from "../lib/searchText";
import { readCategories } from "./categories";
import { createSearchRows, type WordCache } from "./searchRows";

type Product = Schemas["ProductResponse"];

interface ProductPosition {
  key: number;
  category_rank: number;
}

/** Rebuilds the trigram documents of the products whose column holds one of ids. */
function updateTrigrams(
  transaction: SqlConnection,
  column: "product_id" | "category_id",
  ids: string[],
): Promise<void> {
  return transaction.runStatement(
    `REPLACE INTO search_trigrams (rowid, text)
     SELECT key, concat(category_search.text, name_text, product_search.text,
                        (SELECT group_concat(text, '') FROM variant_search WHERE product_key = key))
     FROM product_search LEFT JOIN category_search USING (category_id)
     WHERE ${column} IN (SELECT value FROM json_each(?)) ORDER BY key`,
    [JSON.stringify(ids)],
  );
}

/** Indexes the stored categories, and again the products below those whose name or parent has changed. */
export async function indexCategories(transaction: SqlConnection): Promise<void> {
  const storedRows = await transaction.selectRows<{ category_id: string; text: string }>(
    "SELECT * FROM category_search",
  );
  const storedTexts = new Map(storedRows.map((row) => [row.category_id, row.text]));
  const changedRows = (await readCategories(transaction))
    .map(({ id, path }) => ({
      category_id: id,
      text: joinIndexWords(path.flatMap(({ nameDe, nameEn }) => listIndexWords(`${nameDe}; ${nameEn}`))),
    }))
    .filter((row) => row.text !== storedTexts.get(row.category_id));
  const changedIds = changedRows.map((row) => row.category_id);
  await insertRows(transaction, "category_search", changedRows);
  await updateTrigrams(transaction, "category_id", changedIds);
}

/** Returns a function that gives an indexed product its current position, and a new one the next free position. */
async function createPositionAllocator(
  transaction: SqlConnection,
  productIds: string[],
): Promise<(product: Product) => ProductPosition> {
  const storedRows = await transaction.selectRows<ProductPosition & { product_id: string }>(
    "SELECT product_id, key, category_rank FROM product_search WHERE product_id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(productIds)],
  );
  const categoryRows = await transaction.selectRows<{ category_id: string; product_count: number; max_key: number }>(
    "SELECT category_id, count(*) AS product_count, max(key) AS max_key FROM product_search GROUP BY category_id",
  );
  const storedPositions = new Map(storedRows.map(({ product_id, ...position }) => [product_id, position]));
  const productCounts = new Map(categoryRows.map((row) => [row.category_id, row.product_count]));
  let maxKey = Math.max(0, ...categoryRows.map((row) => row.max_key));

  return ({ id, categoryId }) => {
    const storedPosition = storedPositions.get(id);
    if (storedPosition) return storedPosition;
    const productCount = productCounts.get(categoryId) ?? 0;
    productCounts.set(categoryId, productCount + 1);
    maxKey += 1;
    return { key: maxKey, category_rank: productCount };
  };
}

export async function indexProducts(transaction: SqlConnection, products: Product[]): Promise<void> {
  const productIds = products.map((product) => product.id);
  const allocatePosition = await createPositionAllocator(transaction, productIds);
  const cache: WordCache = new Map();
  const entries = products.map((product) => ({
    position: allocatePosition(product),
    ...createSearchRows(product, cache),
  }));
  const productRows = entries.map(({ position, productRow }) => ({ ...position, ...productRow }));
  const variantRows = entries.flatMap((entry) =>
    entry.variantRows.map((row) => ({ product_key: entry.position.key, ...row })),
  );

  await transaction.runStatement("DELETE FROM variant_search WHERE product_key IN (SELECT value FROM json_each(?))", [
    JSON.stringify(productRows.map((row) => row.key)),
  ]);
  await insertRows(transaction, "product_search", productRows);
  await insertRows(transaction, "variant_search", variantRows);
  await updateTrigrams(transaction, "product_id", productIds);
}
