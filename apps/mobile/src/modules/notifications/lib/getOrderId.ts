import type { PushData } from "../../../platform/push/PushService";

/** Returns null for a notification that is not about an order. */
export function getOrderId({ kind, targetId }: PushData): string | null {
  return kind === "order_status" ? (targetId ?? null) : null;
}
