import { useCallback } from "react";

import { getCurrentContext } from "../../../runtime/AppRuntime";
import { logUnexpectedError } from "../../../runtime/logUnexpectedError";
import { useRuntime } from "../../../runtime/useRuntime";
import { type AnalyticsEventName, type AnalyticsProperties, trackEvent } from "../data/events";

/** Returns a stable function that records a usage event if the current owner has consented. It never throws. */
export function useTrackEvent(): (name: AnalyticsEventName, properties?: AnalyticsProperties) => void {
  const runtime = useRuntime();
  return useCallback(
    (name, properties) => {
      trackEvent(getCurrentContext(runtime), name, properties).catch(logUnexpectedError);
    },
    [runtime],
  );
}
