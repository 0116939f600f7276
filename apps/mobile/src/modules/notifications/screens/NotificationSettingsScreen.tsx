import { ListSkeleton, Screen, ScrollContent } from "@luxkontor/ui";

import { ErrorState } from "../../../components/ErrorState";
import { useDataContext, useSyncStatus } from "../../../runtime/useRuntime";
import { GuestNotice } from "../components/GuestNotice";
import { NotificationSettingsForm } from "../components/NotificationSettingsForm";
import { useNotificationSettings } from "../hooks/useNotifications";

export function NotificationSettingsScreen() {
  const { user, requestSync } = useDataContext();
  const settingsQuery = useNotificationSettings();
  const syncStatus = useSyncStatus("notificationSettings");
  const error = settingsQuery.error ?? syncStatus.error;

  if (!user) return <GuestNotice />;
  if (!settingsQuery.data && error)
    return <ErrorState error={error} onRetry={() => requestSync("notificationSettings")} />;
  return (
    <Screen>
      {settingsQuery.data ? (
        <NotificationSettingsForm savedSettings={settingsQuery.data} />
      ) : (
        <ScrollContent>
          <ListSkeleton />
        </ScrollContent>
      )}
    </Screen>
  );
}
