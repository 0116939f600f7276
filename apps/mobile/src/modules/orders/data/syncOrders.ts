import { readBody } from "@luxkontor/api-client";

import { defineStoredValue } from "../../../database/storedValue";
import type { DataContext } from "../../../runtime/DataContext";
import { pullChangeFeed } from "../../../runtime/pullChangeFeed";
import { storeOrders } from "./orders";

const storedIsSynced = defineStoredValue<true>("orders.isSynced");

/** Returns false until a sync has reached the end of the history. Until then, an empty table proves nothing. */
export async function hasSyncedOrders({ database, ownerId }: DataContext): Promise<boolean> {
  return (await storedIsSynced.readValue(database, ownerId)) ?? false;
}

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
  if (await hasSyncedOrders(context)) return;
  await context.writeData(["orders"], (transaction) => storedIsSynced.writeValue(transaction, ownerId, true));
}
