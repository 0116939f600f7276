import { useCallback, useRef, useState } from "react";

import { useDataMutation } from "../../../runtime/useDataMutation";
import { useIsOnline } from "../../../runtime/useRuntime";
import { useTrackEvent } from "../../analytics/hooks/useTrackEvent";
import { resolveScan, type ScanResult } from "../data/resolveScan";

interface LookupRequest {
  text: string;
}

interface ScanLookup {
  /** True while the current lookup waits for a catalog sync. */
  isSyncing: boolean;
  submitCode: (text: string) => void;
  /** Marks the running lookup as outdated. It still finishes. */
  dismissLookup: () => void;
}

/** onResult learns whether the user has moved on since the scan: to another code, sheet or screen. */
export function useScanLookup(onResult: (result: ScanResult, isOutdated: boolean) => void): ScanLookup {
  const isOnline = useIsOnline();
  const trackEvent = useTrackEvent();
  const currentRequest = useRef<LookupRequest | null>(null);
  const [syncingRequest, setSyncingRequest] = useState<LookupRequest | null>(null);

  const lookup = useDataMutation(
    (context, request: LookupRequest) =>
      resolveScan(context, { ...request, isOnline, onSyncStart: () => setSyncingRequest(request) }),
    {
      onSuccess(result, request) {
        trackEvent("code_scanned", { resultCount: result.kind === "miss" ? 0 : 1 });
        onResult(result, request !== currentRequest.current);
      },
    },
  );

  const dismissLookup = useCallback(() => {
    currentRequest.current = null;
  }, []);

  function submitCode(text: string): void {
    currentRequest.current = { text };
    lookup.mutate(currentRequest.current);
  }

  return { isSyncing: lookup.isPending && lookup.variables === syncingRequest, submitCode, dismissLookup };
}
