import { readBody, type Schemas } from "@luxkontor/api-client";

import { insertRows } from "../../../database/insertRows";
import type { SqlConnection } from "../../../platform/sql/SqlDatabase";
import type { DataContext } from "../../../runtime/DataContext";
import { pullChangeFeed } from "../../../runtime/pullChangeFeed";
import { parseMoney } from "../../pricing/lib/money";

async function storePrices(
  transaction: SqlConnection,
  ownerId: string,
  prices: Schemas["CustomerPriceResponse"][],
): Promise<void> {
  const removedArticleNos = prices.filter((price) => price.netPrice === null).map((price) => price.articleNo);
  await transaction.runStatement(
    "DELETE FROM customer_prices WHERE owner_id = ? AND article_no IN (SELECT value FROM json_each(?))",
    [ownerId, JSON.stringify(removedArticleNos)],
  );
  const rows = prices.flatMap(({ articleNo, netPrice, validUntil }) =>
    netPrice === null
      ? []
      : { owner_id: ownerId, article_no: articleNo, net_price_cents: parseMoney(netPrice), valid_until: validUntil },
  );
  await insertRows(transaction, "customer_prices", rows);
}

export async function syncPrices(context: DataContext): Promise<void> {
  const { api, ownerId, user } = context;
  if (!user) return;
  await pullChangeFeed(context, {
    topic: "prices",
    fetchPage: (cursor) => readBody(api.GET("/prices", { params: { query: { cursor } } })),
    storeItems: (transaction, prices) => storePrices(transaction, ownerId, prices),
    scope: {
      id: user.company?.priceListId ?? null,
      deleteItems: (transaction) =>
        transaction.runStatement("DELETE FROM customer_prices WHERE owner_id = ?", [ownerId]),
    },
  });
}
