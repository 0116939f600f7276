import type { MessageKey } from "@luxkontor/i18n";

import type { Order, OrderStatus } from "../data/orders";

export const FULFILMENT_STATUSES: OrderStatus[] = ["received", "confirmed", "shipped", "delivered"];

export interface TimelineStep {
  status: OrderStatus;
  /** null for a step that is still to come. */
  at: string | null;
}

export function getTimelineSteps({ status, timeline }: Pick<Order, "status" | "timeline">): TimelineStep[] {
  if (status === "cancelled") return timeline;
  const futureStatuses = FULFILMENT_STATUSES.slice(FULFILMENT_STATUSES.indexOf(status) + 1);
  return [...timeline, ...futureStatuses.map((futureStatus) => ({ status: futureStatus, at: null }))];
}

/** A past pending_payment step is the time of ordering. Its status name would read as a payment that is still due. */
export function getStepLabelKey({ status }: TimelineStep, order: Pick<Order, "status">): MessageKey {
  return status === "pending_payment" && order.status !== status ? "orders.stepOrdered" : `orders.status_${status}`;
}
