import type { Unsubscribe } from "../../../platform/Unsubscribe";
import { type AppRuntime, getCurrentContext } from "../../../runtime/AppRuntime";
import { invalidateTopics } from "../../../runtime/queryClient";
import { getBusinessDate } from "../../pricing/lib/businessDate";
import { requestOwnerSyncs, SYNC_NAMES } from "./syncTasks";

const CATALOG_SYNC_INTERVAL_MS = 24 * 60 * 60 * 1000;
const CHECK_INTERVAL_MS = 10_000;

/** Syncs now, after a change of user, on resume and on reconnect. Retries failed syncs while the app is active. */
export function startSyncTriggers(runtime: AppRuntime): Unsubscribe {
  const { queryClient, scheduler, services, store } = runtime;
  let catalogSyncTime = 0;
  let businessDate = getBusinessDate();

  function requestAllSyncs(): void {
    catalogSyncTime = Date.now();
    SYNC_NAMES.forEach(scheduler.requestSync);
  }

  function refreshExpiredPrices(): void {
    if (businessDate === getBusinessDate()) return;
    businessDate = getBusinessDate();
    void invalidateTopics(queryClient, ["prices"]);
  }

  function requestDueSyncs(): void {
    const { isConnected, isReachable, syncStatuses } = store.getState();
    refreshExpiredPrices();
    if (!isConnected || !services.lifecycle.isActive()) return;

    if (Date.now() - catalogSyncTime >= CATALOG_SYNC_INTERVAL_MS) requestAllSyncs();
    SYNC_NAMES.filter((name) => syncStatuses[name]?.error).forEach(scheduler.requestSync);
    // The API client records the outcome as isReachable, which is all that this request is for.
    if (!isReachable) void Promise.allSettled([getCurrentContext(runtime).api.GET("/health")]);
  }

  const timer = setInterval(requestDueSyncs, CHECK_INTERVAL_MS);
  const subscriptions = [
    store.subscribe((state, previousState) => {
      const hasReconnected = state.isConnected && !previousState.isConnected;
      if (hasReconnected || state.context !== previousState.context) requestAllSyncs();
    }),
    services.network.onConnectionChange((isConnected) => store.setState({ isConnected })),
    services.lifecycle.onActiveChange((isActive) => {
      if (!isActive) return;
      requestOwnerSyncs(scheduler);
      requestDueSyncs();
    }),
  ];
  requestAllSyncs();

  return () => {
    clearInterval(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
