import { readBody } from "@luxkontor/api-client";

import type { DataContext } from "../../../runtime/DataContext";
import { pullChangeFeed } from "../../../runtime/pullChangeFeed";
import { storeOrders } from "./orders";

export async function syncOrders(context: DataContext): Promise<void> {
  const { api, ownerId, user } = context;
  if (!user) return;
  await pullChangeFeed(context, {
    topic: "orders",
    fetchPage: (cursor) => readBody(api.GET("/orders", { params: { query: { cursor } } })),
    storeItems: (transaction, orders) => storeOrders(transaction, ownerId, orders),
    scope: {
      id: user.companyId,
      deleteItems: (transaction) =>
        transaction.runStatement("DELETE FROM orders WHERE owner_id = ? AND company_id IS NOT ?", [
          ownerId,
          user.companyId,
        ]),
    },
  });
}
