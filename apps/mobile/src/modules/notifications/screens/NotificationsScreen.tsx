import { Screen } from "@luxkontor/ui";
import { useState } from "react";

import { QueryFallback } from "../../../components/QueryFallback";
import { useCurrentUser } from "../../auth/hooks/useCurrentUser";
import { GuestNotice } from "../components/GuestNotice";
import { InboxList } from "../components/InboxList";
import { useNotifications } from "../hooks/useNotifications";

const PAGE_SIZE = 100;

export function NotificationsScreen() {
  const user = useCurrentUser();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const notificationsQuery = useNotifications(limit);
  const notifications = notificationsQuery.data;

  function loadNextPage(): void {
    if (notifications?.length === limit) setLimit(limit + PAGE_SIZE);
  }

  if (!user) return <GuestNotice />;
  if (!notifications) return <QueryFallback query={notificationsQuery} />;
  return (
    <Screen>
      <InboxList notifications={notifications} onEndReached={loadNextPage} />
    </Screen>
  );
}
