import { type ApiError, isRefusal, readBody } from "@luxkontor/api-client";

import type { DataContext, SyncName } from "../../../runtime/DataContext";
import { type CheckoutAttempt, readCheckoutAttempt, storedCheckoutAttempt } from "../../cart/data/checkoutAttempt";
import { clearDeliveryTexts } from "../../cart/data/deliveryDetails";
import { storedCartRevision, storeServerCart } from "../../cart/data/syncCart";
import { type Order, storeOrders } from "../../orders/data/orders";

/** The local data that each refusal shows to be out of date. */
const STALE_SYNC_NAMES: Record<string, SyncName[]> = {
  approval_required: ["account"],
  article_unavailable: ["catalog", "prices"],
  cart_changed: ["cart"],
  invoice_not_allowed: ["account"],
  not_found: ["addresses"],
  total_changed: ["account", "catalog", "prices"],
};

async function storePlacedOrder(context: DataContext, attempt: CheckoutAttempt, order: Order): Promise<void> {
  const { ownerId, requestSync, writeData } = context;
  const outcome = { status: "placed", orderId: order.id, orderNumber: order.number } as const;
  await writeData(["cart", "checkout", "deliveryDetails", "orders"], async (transaction) => {
    // The order holds every line of its cartRevision. A later revision is already the server's current cart.
    const revision = await storedCartRevision.readValue(transaction, ownerId);
    if (revision !== null && revision === attempt.request.cartRevision) {
      await storeServerCart(transaction, ownerId, { revision, lines: [] });
    }
    if (order.status !== "cancelled") await clearDeliveryTexts(transaction, ownerId, attempt.request);
    await storeOrders(transaction, ownerId, [order]);
    await storedCheckoutAttempt.writeValue(transaction, ownerId, { ...attempt, outcome });
  });
  requestSync("cart");
}

async function storeRefusal(
  context: DataContext,
  attempt: CheckoutAttempt,
  { code, details }: ApiError,
): Promise<void> {
  const { ownerId, requestSync, writeData } = context;
  const outcome = { status: "refused", refusal: { code, details } } as const;
  await writeData(["checkout"], (transaction) =>
    storedCheckoutAttempt.writeValue(transaction, ownerId, { ...attempt, outcome }),
  );
  STALE_SYNC_NAMES[code]?.forEach(requestSync);
}

/** Sends the pending attempt, always with the same body. It stays pending until the API places or refuses the order. */
export async function syncCheckout(context: DataContext): Promise<void> {
  const attempt = await readCheckoutAttempt(context);
  if (attempt?.outcome.status !== "pending") return;

  try {
    await storePlacedOrder(context, attempt, await readBody(context.api.POST("/checkout", { body: attempt.request })));
  } catch (error) {
    if (!isRefusal(error)) throw error;
    await storeRefusal(context, attempt, error);
  }
}
