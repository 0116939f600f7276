import { useCallback, useRef, useState } from "react";

import { useDataMutation } from "../../../runtime/useDataMutation";
import { useIsOnline } from "../../../runtime/useRuntime";
import { useTrackEvent } from "../../analytics/hooks/useTrackEvent";
import { recordScan } from "../data/recentScans";
import { resolveScan, type ScanResult } from "../data/resolveScan";

interface LookupRequest {
  text: string;
  scannedAt: string;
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

  const recording = useDataMutation(recordScan);
  const lookup = useDataMutation(
    (context, request: LookupRequest) =>
      resolveScan(context, { text: request.text, isOnline, onSyncStart: () => setSyncingRequest(request) }),
    {
      onSuccess(result, request) {
        trackEvent("code_scanned", { resultCount: result.kind === "miss" ? 0 : 1 });
        onResult(result, request !== currentRequest.current);
        // The write comes last, so that it neither delays the result nor prevents it by failing.
        if (result.kind === "match") recording.mutate({ ...request, match: result.match });
        if (result.kind === "miss") recording.mutate({ ...request, match: null });
      },
    },
  );

  const dismissLookup = useCallback(() => {
    currentRequest.current = null;
  }, []);

  function submitCode(text: string): void {
    currentRequest.current = { text, scannedAt: new Date().toISOString() };
    lookup.mutate(currentRequest.current);
  }

  return { isSyncing: lookup.isPending && lookup.variables === syncingRequest, submitCode, dismissLookup };
}
