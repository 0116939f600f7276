import { ListSkeleton, ScrollContent } from "@luxkontor/ui";
import type { UseQueryResult } from "@tanstack/react-query";

import { ErrorState } from "./ErrorState";

/** What a list shows while its query has no data: the error, or else a skeleton. */
export function QueryFallback({ query }: { query: UseQueryResult }) {
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return (
    <ScrollContent>
      <ListSkeleton />
    </ScrollContent>
  );
}
