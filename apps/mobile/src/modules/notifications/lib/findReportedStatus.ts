import type { Order } from "../../orders/data/orders";
import type { Notification } from "../data/notifications";

/** Returns the status of order that notification reports, or undefined when it reports none of them. */
export function findReportedStatus(notification: Notification, order: Order | null): Order["status"] | undefined {
  if (order?.id !== notification.targetId) return undefined;
  // A transition creates its notification first and its timeline entry right after it.
  return order.timeline.find(({ at }) => Date.parse(at) >= Date.parse(notification.at))?.status;
}
