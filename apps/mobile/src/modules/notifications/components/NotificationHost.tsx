import type { NavigationContainerRef } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";

import type { RootStackParamList } from "../../../navigation/routes";
import { useDataContext, useRuntime } from "../../../runtime/useRuntime";
import type { Order } from "../../orders/data/orders";
import type { Notification } from "../data/notifications";
import { startNotificationDelivery } from "../data/startNotificationDelivery";
import { useConfirmationScreenOrder } from "../hooks/useConfirmationScreenOrder";
import { useOpenNotification } from "../hooks/useOpenNotification";
import { findReportedStatus } from "../lib/findReportedStatus";
import { NotificationBanner } from "./NotificationBanner";

function mergeByCollapseId(older: Notification[], newer: Notification[]): Notification[] {
  const newerCollapseIds = new Set(newer.map((notification) => notification.collapseId));
  return [...older.filter((notification) => !newerCollapseIds.has(notification.collapseId)), ...newer];
}

/** Returns false for the statuses that the confirmation screen of order announces itself. */
function needsBanner(notification: Notification, order: Order | null): boolean {
  const status = findReportedStatus(notification, order);
  return status !== "received" && status !== "cancelled";
}

/** Shows the in-app banner and handles taps on system notifications. It must be rendered after the root navigator. */
export function NotificationHost({ navigation }: { navigation: NavigationContainerRef<RootStackParamList> }) {
  const runtime = useRuntime();
  const { ownerId } = useDataContext();
  const openNotification = useOpenNotification();
  const handleTap = useEffectEvent(openNotification);
  const confirmationScreenOrder = useConfirmationScreenOrder(navigation);
  const [notifications, setNotifications] = useState<Notification[]>([]);

  useEffect(() => runtime.services.push.onOpen((data) => handleTap(data)), [runtime]);
  useEffect(
    () => startNotificationDelivery(runtime, (newer) => setNotifications((older) => mergeByCollapseId(older, newer))),
    [runtime],
  );

  const bannerNotifications = notifications.filter(
    (notification) => notification.userId === ownerId && needsBanner(notification, confirmationScreenOrder),
  );
  // An omitted notification must not appear after the next change of screen or user.
  if (bannerNotifications.length < notifications.length) setNotifications(bannerNotifications);

  const newestNotification = bannerNotifications.at(-1);
  if (!newestNotification) return null;
  return (
    <NotificationBanner
      notification={newestNotification}
      count={bannerNotifications.length}
      onPress={() => {
        setNotifications([]);
        openNotification(bannerNotifications.length === 1 ? newestNotification : null);
      }}
      onDismiss={() => setNotifications([])}
    />
  );
}
