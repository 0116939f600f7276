import { useEffect, useEffectEvent, useState } from "react";

import { useDataContext, useRuntime } from "../../../runtime/useRuntime";
import type { Notification } from "../data/notifications";
import { startNotificationDelivery } from "../data/startNotificationDelivery";
import { useOpenNotification } from "../hooks/useOpenNotification";
import { NotificationBanner } from "./NotificationBanner";

function mergeByCollapseId(older: Notification[], newer: Notification[]): Notification[] {
  const newerCollapseIds = new Set(newer.map((notification) => notification.collapseId));
  return [...older.filter((notification) => !newerCollapseIds.has(notification.collapseId)), ...newer];
}

/** Shows the in-app banner and handles taps on system notifications. It must be rendered after the root navigator. */
export function NotificationHost() {
  const runtime = useRuntime();
  const { ownerId } = useDataContext();
  const openNotification = useOpenNotification();
  const handleTap = useEffectEvent(openNotification);
  const [notifications, setNotifications] = useState<Notification[]>([]);

  useEffect(() => runtime.services.push.onOpen((data) => handleTap(data)), [runtime]);
  useEffect(
    () => startNotificationDelivery(runtime, (newer) => setNotifications((older) => mergeByCollapseId(older, newer))),
    [runtime],
  );

  const ownNotifications = notifications.filter((notification) => notification.userId === ownerId);
  const newestNotification = ownNotifications.at(-1);
  if (!newestNotification) return null;
  return (
    <NotificationBanner
      notification={newestNotification}
      count={ownNotifications.length}
      onPress={() => {
        setNotifications([]);
        openNotification(ownNotifications.length === 1 ? newestNotification : null);
      }}
      onDismiss={() => setNotifications([])}
    />
  );
}
