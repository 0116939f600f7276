import { Card, ListSkeleton } from "@luxkontor/ui";
import type { PropsWithChildren } from "react";

import type { SyncedTopic } from "../runtime/firstSync";
import { useIsFirstSyncPending } from "../runtime/useIsFirstSyncPending";
import { useDataContext, useSyncStatus } from "../runtime/useRuntime";
import { ErrorState } from "./ErrorState";

interface FirstSyncBoundaryProps {
  topic: SyncedTopic;
  /** For one section of a screen. */
  isCompact?: boolean;
}

/** Wraps the empty state of a list. Until topic has been synced, it shows a skeleton or the sync's error instead. */
export function FirstSyncBoundary({ topic, isCompact, children }: PropsWithChildren<FirstSyncBoundaryProps>) {
  const { requestSync } = useDataContext();
  const isPending = useIsFirstSyncPending(topic);
  const { error } = useSyncStatus(topic);

  if (!isPending) return children;
  if (!error) return <ListSkeleton rowCount={isCompact ? 2 : undefined} />;
  const errorState = <ErrorState error={error} onRetry={() => requestSync(topic)} />;
  return isCompact ? <Card>{errorState}</Card> : errorState;
}
