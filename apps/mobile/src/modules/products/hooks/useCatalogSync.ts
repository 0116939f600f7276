import { useLocalQuery } from "../../../runtime/useLocalQuery";
import { useDataContext, useSyncStatus } from "../../../runtime/useRuntime";
import { readCatalogSyncState } from "../data/syncCatalog";

export interface CatalogSync {
  /** True until the stored sync state has been read. */
  isPending: boolean;
  /** Absent until the first sync has reached the end of the catalog. */
  completedAt: string | undefined;
  downloadedCount: number;
  totalCount: number;
  isRunning: boolean;
  /** The error of the last run, or null when it succeeded or another run has progress to show. */
  error: unknown;
  retrySync: () => void;
}

export function useCatalogSync(): CatalogSync {
  const { requestSync } = useDataContext();
  const { isRunning, error } = useSyncStatus("catalog");
  const stateQuery = useLocalQuery({ key: ["catalogSyncState"], topics: ["catalog"], readData: readCatalogSyncState });
  const { completedAt, downloadedCount = 0, remainingCount = 0 } = stateQuery.data ?? {};
  return {
    isPending: stateQuery.isPending,
    completedAt,
    downloadedCount,
    totalCount: downloadedCount + remainingCount,
    isRunning,
    error: isRunning && downloadedCount > 0 ? null : error,
    retrySync: () => requestSync("catalog"),
  };
}
