import type { UseQueryResult } from "@tanstack/react-query";

import { useLocalQuery } from "../../../runtime/useLocalQuery";
import { type Order, type OrderFilter, readOrder, readOrders } from "../data/orders";

export function useOrders(filter: OrderFilter): UseQueryResult<Order[]> {
  return useLocalQuery({
    key: ["orders", filter],
    topics: ["orders"],
    readData: (context) => readOrders(context, filter),
    keepPreviousData: true,
  });
}

export function useOrder(orderId: string): UseQueryResult<Order | null> {
  return useLocalQuery({
    key: ["order", orderId],
    topics: ["orders"],
    readData: (context) => readOrder(context, orderId),
  });
}
