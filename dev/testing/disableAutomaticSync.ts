import type { DataContext } from "../../apps/mobile/src/runtime/DataContext";

/** Returns a context whose edits stay queued until the caller runs a sync. */
export function disableAutomaticSync(context: DataContext): DataContext {
  return { ...context, requestSync: () => undefined };
}
