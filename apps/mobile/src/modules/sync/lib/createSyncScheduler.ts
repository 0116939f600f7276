import { isNetworkError } from "@luxkontor/api-client";

import { type AppRuntime, getCurrentContext, type SyncStatus } from "../../../runtime/AppRuntime";
import type { DataContext, SyncName, SyncScheduler } from "../../../runtime/DataContext";
import { logUnexpectedError } from "../../../runtime/logUnexpectedError";

export type SyncTask = (context: DataContext, store: AppRuntime["store"]) => Promise<void>;

/** Runs each task at most once at a time. All requests that arrive during a run share one following run. */
export function createSyncScheduler(store: AppRuntime["store"], tasks: Record<SyncName, SyncTask>): SyncScheduler {
  const latestRuns = new Map<SyncName, Promise<void>>();
  const waitingRuns = new Map<SyncName, Promise<void>>();

  function updateStatus(name: SyncName, changes: Partial<SyncStatus>): void {
    store.setState(({ syncStatuses }) => ({
      syncStatuses: { ...syncStatuses, [name]: { error: null, ...syncStatuses[name], ...changes } },
    }));
  }

  async function runTask(name: SyncName): Promise<void> {
    waitingRuns.delete(name);
    updateStatus(name, { isRunning: true });
    try {
      await tasks[name](getCurrentContext({ store }), store);
      updateStatus(name, { isRunning: false, error: null });
    } catch (error) {
      const isAborted = isNetworkError(error) && error.code === "aborted";
      updateStatus(name, { isRunning: false, error: isAborted ? null : error });
      throw error;
    }
  }

  function runSync(name: SyncName): Promise<void> {
    const waitingRun = waitingRuns.get(name);
    if (waitingRun) return waitingRun;

    const startRun = (): Promise<void> => runTask(name);
    const run = (latestRuns.get(name) ?? Promise.resolve()).then(startRun, startRun);
    latestRuns.set(name, run);
    waitingRuns.set(name, run);
    return run;
  }

  function requestSync(name: SyncName): void {
    // The status holds the error for screens and for the retry.
    runSync(name).catch(logUnexpectedError);
  }

  return { runSync, requestSync };
}
