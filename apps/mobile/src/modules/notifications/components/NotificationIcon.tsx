import { Icon, type IconSource, YStack } from "@luxkontor/ui";
import Megaphone from "lucide-react-native/icons/megaphone";
import Package from "lucide-react-native/icons/package";
import Tag from "lucide-react-native/icons/tag";

import { STATUS_APPEARANCE } from "../../orders/components/statusAppearance";
import type { Notification } from "../data/notifications";
import { useNotificationOrder } from "../hooks/useNotifications";
import { findReportedStatus } from "../lib/findReportedStatus";

export const KIND_ICONS: Record<Notification["kind"], IconSource> = {
  order_status: Package,
  price_update: Tag,
  news: Megaphone,
};

/** Returns the icon of the status that the notification reports, or else that of its kind. */
function useNotificationIcon(notification: Notification): IconSource {
  const status = findReportedStatus(notification, useNotificationOrder(notification));
  return status ? STATUS_APPEARANCE[status].icon : KIND_ICONS[notification.kind];
}

export function NotificationIcon({
  notification,
  isHighlighted,
}: {
  notification: Notification;
  isHighlighted: boolean;
}) {
  const icon = useNotificationIcon(notification);
  return (
    <YStack padding={11} borderRadius="control" backgroundColor={isHighlighted ? "accent" : "surface-muted"}>
      <Icon icon={icon} color={isHighlighted ? "on-accent" : "text-muted"} />
    </YStack>
  );
}
