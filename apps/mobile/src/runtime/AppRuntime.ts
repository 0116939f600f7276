import type { QueryClient } from "@tanstack/react-query";
import type { Mutex } from "async-mutex";
import type { StoreApi } from "zustand/vanilla";

import type { AppServices } from "../platform/AppServices";
import type { SqlDatabase } from "../platform/sql/SqlDatabase";
import type { DataContext, SyncName, SyncScheduler } from "./DataContext";

export interface SyncStatus {
  isRunning: boolean;
  /** The error of the last finished run, or null when it succeeded. */
  error: unknown;
}

export type SessionEndReason = "deleted" | "expired" | "signedOut";

export interface RuntimeState {
  /** The current owner's context; null only while the runtime is being created. */
  context: DataContext | null;
  /** Set from the end of a session until the user has been told. */
  sessionEndReason: SessionEndReason | null;
  /** True when the device has a network connection. */
  isConnected: boolean;
  /** True when the API answered the last request. */
  isReachable: boolean;
  syncStatuses: Partial<Record<SyncName, SyncStatus>>;
}

/** The state of one running app, without any user interface. */
export interface AppRuntime {
  services: AppServices;
  database: SqlDatabase;
  queryClient: QueryClient;
  scheduler: SyncScheduler;
  /** Serializes sign-in, sign-out and the end of a revoked session. */
  sessionMutex: Mutex;
  store: StoreApi<RuntimeState>;
}

export function selectContext(state: RuntimeState): DataContext {
  if (!state.context) throw new Error("context is null because createRuntime has not finished");
  return state.context;
}

export function selectIsOnline(state: RuntimeState): boolean {
  return state.isConnected && state.isReachable;
}

export function getCurrentContext(runtime: Pick<AppRuntime, "store">): DataContext {
  return selectContext(runtime.store.getState());
}
