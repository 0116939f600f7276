import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { DataContext, DataTopic } from "./DataContext";
import { useDataContext } from "./useRuntime";

interface LocalQueryOptions<Data> {
  /** Identifies the query and its arguments. The owner's ID is prepended. */
  key: unknown[];
  topics: DataTopic[];
  readData: (context: DataContext) => Promise<Data>;
  /** Shows the previous key's result while the new one loads, for example during typing. */
  keepPreviousData?: boolean;
  enabled?: boolean;
}

/** Reads the current owner's local data, and reads it again after each write to one of its topics. */
export function useLocalQuery<Data>(options: LocalQueryOptions<Data>): UseQueryResult<Data> {
  const { key, topics, readData, keepPreviousData, enabled } = options;
  const context = useDataContext();
  return useQuery<Data>({
    queryKey: [context.ownerId, ...key],
    queryFn: () => readData(context),
    meta: { topics },
    enabled,
    placeholderData: (data, query) => (keepPreviousData && query?.queryKey[0] === context.ownerId ? data : undefined),
  });
}
