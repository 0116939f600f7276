import { createContext, use, useSyncExternalStore } from "react";
import { useStore } from "zustand";

import type { AppServices } from "../platform/AppServices";
import { type AppRuntime, type RuntimeState, selectContext, selectIsOnline, type SyncStatus } from "./AppRuntime";
import type { DataContext, SyncName } from "./DataContext";

const INITIAL_SYNC_STATUS: SyncStatus = { isRunning: false, error: null };

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("useRuntime requires a RuntimeContext");
  return runtime;
}

export function useRuntimeState<Value>(selectValue: (state: RuntimeState) => Value): Value {
  return useStore(useRuntime().store, selectValue);
}

export function useServices(): AppServices {
  return useRuntime().services;
}

export function useDataContext(): DataContext {
  return useRuntimeState(selectContext);
}

/** Returns false without a connection, and after a request has failed or timed out until the next one succeeds. */
export function useIsOnline(): boolean {
  return useRuntimeState(selectIsOnline);
}

export function useIsAppActive(): boolean {
  const { lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.onActiveChange, lifecycle.isActive);
}

export function useSyncStatus(name: SyncName): SyncStatus {
  return useRuntimeState((state) => state.syncStatuses[name] ?? INITIAL_SYNC_STATUS);
}
