import { MAX_LINE_COUNT } from "../../pricing/lib/limits";
import { type StockState, useStock } from "../../products/hooks/useStock";
import { isOrderable, type PricedCartLine } from "../data/pricedCart";

export function useCartStock(lines: PricedCartLine[]): (articleNo: string) => StockState {
  const articleNos = lines.filter(isOrderable).map((line) => line.variant.articleNo);
  // The merged carts of two devices can exceed the limit of a stock lookup.
  return useStock(articleNos.slice(0, MAX_LINE_COUNT));
}
