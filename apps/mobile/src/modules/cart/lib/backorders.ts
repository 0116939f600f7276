import type { Schemas } from "@luxkontor/api-client";

import type { StockState } from "../../products/hooks/useStock";

export type Backorder = Pick<Schemas["OrderLine"], "backorderQuantity" | "nextArrival">;

/** Returns the part of quantity that stock does not cover. It is 0 while the stock is unknown. */
export function calculateBackorder(quantity: number, stock: StockState): Backorder {
  if (typeof stock === "string") return { backorderQuantity: 0, nextArrival: null };
  return { backorderQuantity: Math.max(quantity - stock.available, 0), nextArrival: stock.nextArrival };
}
