import { useTranslation } from "@luxkontor/i18n";
import { Badge, Text, Touchable, XStack, YStack } from "@luxkontor/ui";
import dayjs from "dayjs";

import type { Notification } from "../data/notifications";
import { getOrderId } from "../lib/getOrderId";
import { NotificationIcon } from "./NotificationIcon";

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
  /** Shows the day instead of the time, unless it is today. For a list without day headings. */
  showsDay?: boolean;
}

export function NotificationRow({ notification, onPress, showsDay }: NotificationRowProps) {
  const { t, formatDay, formatTime } = useTranslation();
  const { title, body, at, read } = notification;
  const timeText = showsDay && !dayjs().isSame(at, "day") ? formatDay(at) : formatTime(at);
  const content = (
    <XStack alignItems="flex-start" gap={12} paddingHorizontal={14} paddingVertical={12}>
      <NotificationIcon notification={notification} isHighlighted={!read} />
      <YStack flex={1} gap={2}>
        <Text fontFamily={read ? "medium" : "semibold"}>{title}</Text>
        <Text fontSize={14} lineHeight="20px" color="text-muted">
          {body}
        </Text>
      </YStack>
      <YStack alignItems="flex-end" gap={2} paddingTop={2}>
        <Text variant="caption">{timeText}</Text>
        {!read && <Badge tone="accent" label={t("notifications.unread")} />}
      </YStack>
    </XStack>
  );
  const hasAction = !read || getOrderId(notification) !== null;
  return hasAction ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}
