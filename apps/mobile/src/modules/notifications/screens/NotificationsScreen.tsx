import { ListSkeleton, Screen, ScrollContent } from "@luxkontor/ui";
import { useState } from "react";

import { ErrorState } from "../../../components/ErrorState";
import { useCurrentUser } from "../../auth/hooks/useCurrentUser";
import { GuestNotice } from "../components/GuestNotice";
import { InboxList } from "../components/InboxList";
import { useIsInboxLoading, useNotifications } from "../hooks/useNotifications";

const PAGE_SIZE = 100;

export function NotificationsScreen() {
  const user = useCurrentUser();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data: notifications, error, refetch } = useNotifications(limit);
  const isLoading = useIsInboxLoading();

  function loadNextPage(): void {
    if (notifications?.length === limit) setLimit(limit + PAGE_SIZE);
  }

  if (!user) return <GuestNotice />;
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <Screen>
      {notifications && !isLoading ? (
        <InboxList notifications={notifications} onEndReached={loadNextPage} />
      ) : (
        <ScrollContent>
          <ListSkeleton />
        </ScrollContent>
      )}
    </Screen>
  );
}
