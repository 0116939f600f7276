import type { Schemas } from "@luxkontor/api-client";

const PAYMENT_TIMEOUT_MS = 30 * 60 * 1000;

/** Returns when the server cancels the order unless it is paid, in milliseconds since the epoch. */
export function getPaymentDeadline(order: Schemas["OrderResponse"]): number {
  return Date.parse(order.createdAt) + PAYMENT_TIMEOUT_MS;
}

/** Returns true when the order was cancelled before its payment, which returns its lines to the buyer's cart. */
export function isCancelledUnpaid({ status, timeline }: Schemas["OrderResponse"]): boolean {
  return status === "cancelled" && timeline.every((entry) => entry.status !== "received");
}
