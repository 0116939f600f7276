import type { UseQueryResult } from "@tanstack/react-query";

import { useLocalQuery } from "../../../runtime/useLocalQuery";
import type { Order } from "../../orders/data/orders";
import { useOrder } from "../../orders/hooks/useOrders";
import { countUnreadNotifications, type Notification, readNotifications } from "../data/notifications";
import { type NotificationSettings, readNotificationSettings } from "../data/notificationSettings";
import { getOrderId } from "../lib/getOrderId";

export function useNotifications(limit: number): UseQueryResult<Notification[]> {
  return useLocalQuery({
    key: ["notifications", limit],
    topics: ["notifications"],
    readData: (context) => readNotifications(context, limit),
    keepPreviousData: true,
  });
}

/** Returns null for a notification that is not about a stored order. */
export function useNotificationOrder(notification: Notification): Order | null {
  return useOrder(getOrderId(notification) ?? "").data ?? null;
}

export function useUnreadCount(): number {
  const query = useLocalQuery({ key: ["unreadCount"], topics: ["notifications"], readData: countUnreadNotifications });
  return query.data ?? 0;
}

export function useNotificationSettings(): UseQueryResult<NotificationSettings | null> {
  return useLocalQuery({
    key: ["notificationSettings"],
    topics: ["notificationSettings"],
    readData: readNotificationSettings,
  });
}
