import { useEffect } from "react";

import { useDataContext, useIsAppActive, useRuntime, useRuntimeState } from "../../../runtime/useRuntime";
import { connectEventSocket } from "../data/connectEventSocket";
import { startSyncTriggers } from "../data/startSyncTriggers";

export function useAutomaticSync(): void {
  const runtime = useRuntime();
  const context = useDataContext();
  const isActive = useIsAppActive();
  const isConnected = useRuntimeState((state) => state.isConnected);

  useEffect(() => startSyncTriggers(runtime), [runtime]);
  useEffect(() => {
    if (context.user && isActive && isConnected) return connectEventSocket(context);
  }, [context, isActive, isConnected]);
}
