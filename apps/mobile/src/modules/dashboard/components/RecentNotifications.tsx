import { useTranslation } from "@luxkontor/i18n";
import { HintCard } from "@luxkontor/ui";
import Bell from "lucide-react-native/icons/bell";

import { FirstSyncBoundary } from "../../../components/FirstSyncBoundary";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { NotificationRow } from "../../notifications/components/NotificationRow";
import { useNotifications } from "../../notifications/hooks/useNotifications";
import { useOpenNotification } from "../../notifications/hooks/useOpenNotification";
import { RECENT_ITEM_COUNT, RecentSection } from "./RecentSection";

export function RecentNotifications() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openNotification = useOpenNotification();
  const notificationsQuery = useNotifications(RECENT_ITEM_COUNT);
  const emptyState = (
    <FirstSyncBoundary topic="notifications" isCompact>
      <HintCard icon={Bell} title={t("notifications.emptyTitle")} message={t("notifications.emptyMessage")} />
    </FirstSyncBoundary>
  );
  return (
    <RecentSection
      title={t("notifications.title")}
      showAllLabel={t("dashboard.allNotifications")}
      onShowAll={() => navigation.navigate("Notifications")}
      query={notificationsQuery}
      renderRow={(item) => (
        <NotificationRow key={item.id} notification={item} isCompact onPress={() => openNotification(item)} />
      )}
      emptyState={emptyState}
    />
  );
}
