import { readBody, type Schemas } from "@luxkontor/api-client";
import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { useDataContext, useIsOnline } from "../../../runtime/useRuntime";

export type StockState = Schemas["StockResponse"] | "checking" | "offline";

/** Fetches the live stock of articleNos with one request, and returns a function that reads one article's state. */
export function useStock(articleNos: string[]): (articleNo: string) => StockState {
  const { api, ownerId } = useDataContext();
  const isOnline = useIsOnline();
  const stockQuery = useQuery({
    queryKey: [ownerId, "stock", articleNos],
    queryFn: async () => {
      const { items } = await readBody(api.POST("/stock-lookups", { body: { articleNos } }));
      return new Map(items.map((stock) => [stock.articleNo, stock]));
    },
    // A pull to refresh writes the catalog topic, and an order reserves stock.
    meta: { topics: ["catalog", "orders"] },
    enabled: isOnline && articleNos.length > 0,
    staleTime: 0,
    placeholderData: keepPreviousData,
  });

  const { data, isError, isFetching } = stockQuery;
  return (articleNo) => {
    if (!isOnline || isError) return "offline";
    return data?.get(articleNo) ?? (isFetching ? "checking" : "offline");
  };
}
