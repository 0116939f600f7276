import { readBody } from "@luxkontor/api-client";
import { useQuery } from "@tanstack/react-query";

import { useDataContext, useIsOnline } from "../../../runtime/useRuntime";

export interface OutOfStock {
  status: "disabled" | "unavailable" | "pending" | "ready";
  articleNos?: string[];
  /** Identifies articleNos in a query key, for which the list itself is too long. */
  fetchedAt?: number;
}

export function useOutOfStock(isEnabled: boolean): OutOfStock {
  const { api, ownerId } = useDataContext();
  const isOnline = useIsOnline();
  const { data, dataUpdatedAt, isError } = useQuery({
    queryKey: [ownerId, "outOfStock"],
    queryFn: () => readBody(api.GET("/out-of-stock")),
    meta: { topics: ["stock", "orders"] },
    enabled: isEnabled && isOnline,
    staleTime: 0,
  });

  if (!isEnabled) return { status: "disabled" };
  if (!isOnline || isError) return { status: "unavailable" };
  return data ? { status: "ready", articleNos: data.items, fetchedAt: dataUpdatedAt } : { status: "pending" };
}
