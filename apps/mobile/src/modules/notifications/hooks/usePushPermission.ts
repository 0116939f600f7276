import { useEffect } from "react";

import { useLocalQuery } from "../../../runtime/useLocalQuery";
import { useIsAppActive } from "../../../runtime/useRuntime";
import { type PushPermissionState, readPushPermission } from "../data/pushPermission";

/** Returns undefined while the permission is being read. */
export function usePushPermission(): PushPermissionState | undefined {
  const isActive = useIsAppActive();
  const { data, refetch } = useLocalQuery({
    key: ["pushPermission"],
    topics: ["pushPermission"],
    readData: readPushPermission,
  });

  // The user can change the permission in the system settings at any time.
  useEffect(() => {
    if (isActive) void refetch();
  }, [isActive, refetch]);

  return data;
}
