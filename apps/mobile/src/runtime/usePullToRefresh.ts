import { useState } from "react";

import type { SyncName } from "./DataContext";
import { useDataMutation } from "./useDataMutation";

/** Returns the props of a list or a RefreshControl that runs the given syncs. */
export function usePullToRefresh(syncNames: SyncName[]): { refreshing: boolean; onRefresh: () => void } {
  // isPending changes one render too late: the native control retracts unless onRefresh sets refreshing at once.
  const [refreshing, setRefreshing] = useState(false);
  const refresh = useDataMutation((context) => Promise.all(syncNames.map(context.runSync)), {
    onSettled: () => setRefreshing(false),
  });
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      refresh.mutate();
    },
  };
}
