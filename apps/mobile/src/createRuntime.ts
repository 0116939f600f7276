import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import { migrateDatabase } from "./database/migrateDatabase";
import { restoreCurrentUser } from "./modules/auth/data/currentUser";
import { SYNC_TASKS } from "./modules/sync/data/syncTasks";
import { createSyncScheduler } from "./modules/sync/lib/createSyncScheduler";
import type { AppServices } from "./platform/AppServices";
import type { AppRuntime, RuntimeState } from "./runtime/AppRuntime";
import { createQueryClient } from "./runtime/queryClient";

/** Opens and migrates the database and restores the signed-in user. It sends no request. */
export async function createRuntime(services: AppServices): Promise<AppRuntime> {
  const database = await services.openDatabase();
  await migrateDatabase(database);

  const store = createStore<RuntimeState>(() => ({
    context: null,
    sessionEndReason: null,
    isConnected: true,
    isReachable: true,
    syncStatuses: {},
  }));
  const scheduler = createSyncScheduler(store, SYNC_TASKS);
  const runtime = { services, database, store, scheduler, queryClient: createQueryClient(), sessionMutex: new Mutex() };
  await restoreCurrentUser(runtime);
  return runtime;
}
