import { parseMoney } from "../../pricing/lib/money";
import type { Totals } from "../../pricing/lib/priceRules";
import type { Order } from "../data/orders";

export function getOrderTotals({ net, vat, gross, vatRate }: Order): Totals {
  return { netCents: parseMoney(net), vatCents: parseMoney(vat), grossCents: parseMoney(gross), vatRate };
}
