import { useTranslation } from "@luxkontor/i18n";
import { Badge, Text, Touchable, XStack, YStack } from "@luxkontor/ui";
import dayjs from "dayjs";

import type { Notification } from "../data/notifications";
import { useNotificationOrder } from "../hooks/useNotifications";
import { getOrderId } from "../lib/getOrderId";
import { NotificationIcon } from "./NotificationIcon";

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
  /** For a list without day headings: omits the body, and shows the day instead of the time unless it is today. */
  isCompact?: boolean;
}

export function NotificationRow({ notification, onPress, isCompact }: NotificationRowProps) {
  const { t, formatDay, formatTime } = useTranslation();
  const { kind, title, body, at, read } = notification;
  const order = useNotificationOrder(notification);
  const content = (
    <XStack alignItems="flex-start" gap={12} paddingHorizontal={14} paddingVertical={12}>
      <NotificationIcon notification={notification} isHighlighted={!read} />
      <YStack flex={1}>
        <XStack gap={8} minHeight={22}>
          <Text variant="caption" flex={1} numberOfLines={1}>
            {order?.reference || (order?.number ?? t(`notifications.kind_${kind}`))}
          </Text>
          {!read && <Badge tone="accent" label={t("notifications.unread")} />}
          <Text variant="caption">{isCompact && !dayjs().isSame(at, "day") ? formatDay(at) : formatTime(at)}</Text>
        </XStack>
        <Text fontFamily={read ? "medium" : "semibold"}>{title}</Text>
        {!isCompact && (
          <Text fontSize={14} lineHeight="20px" color="text-muted">
            {body}
          </Text>
        )}
      </YStack>
    </XStack>
  );
  const hasAction = isCompact || !read || getOrderId(notification) !== null;
  return hasAction ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}
