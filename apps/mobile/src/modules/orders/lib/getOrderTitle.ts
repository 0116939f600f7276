import type { Translator } from "@luxkontor/i18n";

import type { Order } from "../data/orders";

export function getOrderTitle(order: Order, { t, formatDate }: Translator): string {
  return order.reference || t("orders.orderOfDate", { date: formatDate(order.createdAt) });
}
