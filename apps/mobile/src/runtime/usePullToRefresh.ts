import type { SyncName } from "./DataContext";
import { useDataMutation } from "./useDataMutation";

/** Returns the props of a list or a RefreshControl that runs the given syncs. */
export function usePullToRefresh(syncNames: SyncName[]): { refreshing: boolean; onRefresh: () => void } {
  const refresh = useDataMutation((context) => Promise.all(syncNames.map(context.runSync)));
  return { refreshing: refresh.isPending, onRefresh: () => refresh.mutate() };
}
