import type { UseQueryResult } from "@tanstack/react-query";

import { useLocalQuery } from "../../../runtime/useLocalQuery";
import { countUnreadNotifications, type Notification, readNotifications } from "../data/notifications";
import { type NotificationSettings, readNotificationSettings } from "../data/notificationSettings";

export function useNotifications(limit: number): UseQueryResult<Notification[]> {
  return useLocalQuery({
    key: ["notifications", limit],
    topics: ["notifications"],
    readData: (context) => readNotifications(context, limit),
    keepPreviousData: true,
  });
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
