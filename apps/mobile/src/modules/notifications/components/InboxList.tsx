import { capitalizeText, useTranslation } from "@luxkontor/i18n";
import { Button, CardSegment, EmptyState, Heading, MAX_CONTENT_WIDTH, Text, XStack, YStack } from "@luxkontor/ui";
import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import dayjs from "dayjs";
import Bell from "lucide-react-native/icons/bell";
import CheckCheck from "lucide-react-native/icons/check-check";

import { FirstSyncBoundary } from "../../../components/FirstSyncBoundary";
import { useDataMutation } from "../../../runtime/useDataMutation";
import { usePullToRefresh } from "../../../runtime/usePullToRefresh";
import type { Notification } from "../data/notifications";
import { markAllNotificationsRead } from "../data/readState";
import { useUnreadCount } from "../hooks/useNotifications";
import { useOpenNotification } from "../hooks/useOpenNotification";
import { NotificationRow } from "./NotificationRow";

function isSameDay(notification: Notification, neighbor: Notification | undefined): boolean {
  return neighbor !== undefined && dayjs(notification.at).isSame(neighbor.at, "day");
}

function DayHeading({ at, isFirst }: { at: string; isFirst: boolean }) {
  const day = useTranslation().formatDay(at);
  return (
    <Heading paddingTop={isFirst ? 0 : 20} paddingBottom={8}>
      {capitalizeText(day)}
    </Heading>
  );
}

function UnreadSummary() {
  const { t } = useTranslation();
  const count = useUnreadCount();
  const markAllRead = useDataMutation(markAllNotificationsRead);
  return (
    <XStack flexWrap="wrap" justifyContent="space-between" columnGap={12} paddingHorizontal={16}>
      <Text variant="caption" paddingVertical={15}>
        {count === 0 ? t("notifications.allRead") : t("notifications.unreadCount", { count })}
      </Text>
      {count > 0 && (
        <Button
          variant="link"
          icon={CheckCheck}
          label={t("notifications.markAllRead")}
          onPress={markAllRead.mutate}
          style={{ maxWidth: "100%" }}
        />
      )}
    </XStack>
  );
}

/** Shows one card per day. */
export function InboxList({
  notifications,
  onEndReached,
}: {
  notifications: Notification[];
  onEndReached: () => void;
}) {
  const { t } = useTranslation();
  const openNotification = useOpenNotification();
  const refreshProps = usePullToRefresh(["notifications"]);

  function renderItem({ item, index }: ListRenderItemInfo<Notification>) {
    const isFirstOfDay = !isSameDay(item, notifications[index - 1]);
    return (
      <YStack>
        {isFirstOfDay && <DayHeading at={item.at} isFirst={index === 0} />}
        <CardSegment isFirst={isFirstOfDay} isLast={!isSameDay(item, notifications[index + 1])}>
          <NotificationRow notification={item} onPress={() => openNotification(item)} />
        </CardSegment>
      </YStack>
    );
  }

  return (
    <YStack flex={1} alignSelf="center" width="100%" maxWidth={MAX_CONTENT_WIDTH}>
      {notifications.length > 0 && <UnreadSummary />}
      <FlashList
        {...refreshProps}
        data={notifications}
        keyExtractor={(notification) => notification.id}
        renderItem={renderItem}
        onEndReached={onEndReached}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 16, paddingBottom: 16 }}
        ListEmptyComponent={
          <FirstSyncBoundary topic="notifications">
            <EmptyState icon={Bell} title={t("notifications.emptyTitle")} message={t("notifications.emptyMessage")} />
          </FirstSyncBoundary>
        }
      />
    </YStack>
  );
}
