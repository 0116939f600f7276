import { type Query, QueryClient } from "@tanstack/react-query";

import type { DataTopic } from "./DataContext";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { topics: DataTopic[] };
  }
}

export function createQueryClient(): QueryClient {
  // Most queries read SQLite, so they must run offline and stay fresh until a write invalidates them.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: Infinity },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

export async function invalidateTopics(queryClient: QueryClient, topics: DataTopic[]): Promise<void> {
  const predicate = (query: Query): boolean => query.meta?.topics.some((topic) => topics.includes(topic)) ?? false;
  // Invalidation alone does not restart a query's first fetch, which may have read before the write.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}
