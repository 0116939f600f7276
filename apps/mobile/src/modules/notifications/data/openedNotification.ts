import type { PushData } from "../../../platform/push/PushService";
import type { DataContext } from "../../../runtime/DataContext";
import { readOrder } from "../../orders/data/orders";
import { markNotificationRead } from "./readState";

export async function markNotificationOpened(context: DataContext, data: PushData): Promise<void> {
  await markNotificationRead(context, data);
  // After a tap that launches the app, the order's earlier statuses are not in the inbox yet.
  await context.runSync("notifications");
  await markNotificationRead(context, data);
}

/** Resolves with true only when the server does not know the order either. Rejects when it cannot be asked. */
export async function isOrderUnknown(context: DataContext, orderId: string): Promise<boolean> {
  if (await readOrder(context, orderId)) return false;
  await context.runSync("orders");
  return (await readOrder(context, orderId)) === null;
}
