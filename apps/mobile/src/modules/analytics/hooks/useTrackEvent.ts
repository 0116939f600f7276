import { isNetworkError } from "@luxkontor/api-client";
import { useCallback } from "react";

import { getCurrentContext } from "../../../runtime/AppRuntime";
import { useRuntime } from "../../../runtime/useRuntime";
import { type AnalyticsEventName, type AnalyticsProperties, trackEvent } from "../data/events";

/** Returns a stable function that records a usage event if the current owner has consented. It never throws. */
export function useTrackEvent(): (name: AnalyticsEventName, properties?: AnalyticsProperties) => void {
  const runtime = useRuntime();
  return useCallback(
    (name, properties) => {
      trackEvent(getCurrentContext(runtime), name, properties).catch((error: unknown) => {
        // A sign-out aborts the write with a NetworkError.
        if (!isNetworkError(error)) console.warn(`event "${name}" was not queued`, error);
      });
    },
    [runtime],
  );
}
