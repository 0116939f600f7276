import type { UseQueryResult } from "@tanstack/react-query";

import { useLocalQuery } from "../../../runtime/useLocalQuery";
import { type PricedVariant, readPricedVariants } from "../data/pricedVariants";

export function usePricedVariants(variantIds: string[]): UseQueryResult<Map<string, PricedVariant>> {
  return useLocalQuery({
    key: ["pricedVariants", variantIds],
    topics: ["catalog", "prices"],
    readData: ({ database, ownerId }) => readPricedVariants(database, ownerId, variantIds),
    keepPreviousData: true,
  });
}
