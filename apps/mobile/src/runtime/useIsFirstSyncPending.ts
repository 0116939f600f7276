import { hasSynced, type SyncedTopic } from "./firstSync";
import { useLocalQuery } from "./useLocalQuery";
import { useDataContext } from "./useRuntime";

/** Returns true while the server may hold records of topic that this device has never pulled. A guest has none. */
export function useIsFirstSyncPending(topic: SyncedTopic): boolean {
  const { user } = useDataContext();
  const hasSyncedQuery = useLocalQuery({
    key: ["hasSynced", topic],
    topics: [topic],
    readData: (context) => hasSynced(context, topic),
  });
  return user !== null && !hasSyncedQuery.data;
}
