import type { UseQueryResult } from "@tanstack/react-query";

import { useLocalQuery } from "../../../runtime/useLocalQuery";
import { type PricedCartLine, readPricedCart } from "../data/pricedCart";

export function usePricedCart(): UseQueryResult<PricedCartLine[]> {
  return useLocalQuery({ key: ["pricedCart"], topics: ["cart", "catalog", "prices"], readData: readPricedCart });
}
