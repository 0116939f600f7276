import { createApiClient, NetworkError, type TokenStore } from "@luxkontor/api-client";

import { GUEST_OWNER_ID } from "../../../database/owners";
import type { AppRuntime } from "../../../runtime/AppRuntime";
import type { DataContext, User } from "../../../runtime/DataContext";
import { invalidateTopics } from "../../../runtime/queryClient";

export function createDataContext(runtime: AppRuntime, user: User | null, tokenStore?: TokenStore): DataContext {
  const { services, database, queryClient, scheduler, store } = runtime;
  const ownerId = user?.id ?? GUEST_OWNER_ID;
  const controller = new AbortController();
  return {
    ownerId,
    user,
    services,
    database,
    ...scheduler,
    api: createApiClient({
      baseUrl: services.apiUrl,
      fetch: services.network.fetch,
      timeoutMs: services.network.timeoutMs,
      signal: controller.signal,
      tokenStore,
      onReachabilityChange: (isReachable) => store.setState({ isReachable }),
    }),
    async writeData(topics, task) {
      const result = await database.runTransaction((transaction) => {
        if (controller.signal.aborted) throw new NetworkError("aborted", `the context of ownerId ${ownerId} is closed`);
        return task(transaction);
      });
      void invalidateTopics(queryClient, topics);
      return result;
    },
    closeContext: () => controller.abort(),
  };
}
