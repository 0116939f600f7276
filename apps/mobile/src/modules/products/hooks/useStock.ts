import { readBody, type Schemas } from "@luxkontor/api-client";
import { queryOptions, useQueries } from "@tanstack/react-query";
import { useState } from "react";

import { useDataContext, useIsOnline } from "../../../runtime/useRuntime";

type Stock = Schemas["StockResponse"];
export type StockState = Stock | "checking" | "offline";

/** Fetches live stock with one request per page of article numbers. Returns a function that reads one article's state. */
export function usePagedStock(pages: string[][]): (articleNo: string) => StockState {
  const { api, ownerId } = useDataContext();
  const isOnline = useIsOnline();
  // Keeps an article's state visible while a changed page that also holds it is being fetched.
  const [lastKnownStock] = useState(() => new Map<string, Stock>());

  async function fetchStock(articleNos: string[]): Promise<Map<string, Stock>> {
    const { items } = await readBody(api.POST("/stock-lookups", { body: { articleNos } }));
    for (const stock of items) lastKnownStock.set(stock.articleNo, stock);
    return new Map(items.map((stock) => [stock.articleNo, stock]));
  }

  const pageQueries = useQueries({
    queries: pages.map((articleNos) =>
      queryOptions({
        queryKey: [ownerId, "stock", articleNos],
        queryFn: () => fetchStock(articleNos),
        // An order reserves stock.
        meta: { topics: ["stock", "orders"] },
        enabled: isOnline && articleNos.length > 0,
        staleTime: 0,
      }),
    ),
  });

  return (articleNo) => {
    const query = pageQueries[pages.findIndex((page) => page.includes(articleNo))];
    if (!isOnline || !query || query.isError) return "offline";
    if (query.isPending) return lastKnownStock.get(articleNo) ?? "checking";
    return query.data.get(articleNo) ?? "offline";
  };
}

/** Fetches the live stock of articleNos with one request, and returns a function that reads one article's state. */
export function useStock(articleNos: string[]): (articleNo: string) => StockState {
  return usePagedStock([articleNos]);
}
