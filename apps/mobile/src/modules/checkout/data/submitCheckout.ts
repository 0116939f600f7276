import type { Schemas } from "@luxkontor/api-client";

import type { SqlConnection } from "../../../platform/sql/SqlDatabase";
import type { DataContext } from "../../../runtime/DataContext";
import { cartQueue, readCartLines } from "../../cart/data/cartLines";
import { type CheckoutAttempt, type OrderDraft, storedCheckoutAttempt } from "../../cart/data/checkoutAttempt";
import { readDeliveryDetails } from "../../cart/data/deliveryDetails";
import { storedCartRevision } from "../../cart/data/syncCart";
import { serializeMoney } from "../../pricing/lib/money";

/** What the screen showed when the user placed the order. */
export interface CheckoutConfirmation {
  draft: OrderDraft;
  addressId: string;
  payment: Schemas["PaymentMethod"];
}

async function matchesSyncedCart(transaction: SqlConnection, ownerId: string, draft: OrderDraft): Promise<boolean> {
  if ((await cartQueue.listChanges(transaction, ownerId)).length > 0) return false;
  const quantities = new Map(draft.lines.map((line) => [line.variantId, line.quantity]));
  const cartLines = await readCartLines(transaction, ownerId);
  return (
    cartLines.length === quantities.size && cartLines.every((line) => quantities.get(line.variantId) === line.quantity)
  );
}

async function createAttempt(
  transaction: SqlConnection,
  { ownerId, services }: DataContext,
  { draft, addressId, payment }: CheckoutConfirmation,
): Promise<CheckoutAttempt> {
  const { reference, note } = await readDeliveryDetails(transaction, ownerId);
  const isCurrent = await matchesSyncedCart(transaction, ownerId, draft);
  return {
    draft,
    request: {
      idempotencyKey: services.crypto.createUuid(),
      lines: draft.lines.map(({ articleNo, quantity }) => ({ articleNo, quantity })),
      addressId,
      payment,
      reference,
      note,
      expectedGross: serializeMoney(draft.totals.grossCents),
      cartRevision: await storedCartRevision.readValue(transaction, ownerId),
    },
    outcome: isCurrent
      ? { status: "pending" }
      : { status: "refused", refusal: { code: "cart_changed", details: null } },
  };
}

/**
 * Stores confirmation as the checkout attempt, which the checkout sync then sends. An attempt that is pending, or
 * placed and not yet dismissed, is kept instead. A rejection means that nothing was stored or ordered.
 */
export async function submitCheckout(context: DataContext, confirmation: CheckoutConfirmation): Promise<void> {
  const { ownerId, requestSync, runSync, writeData } = context;
  await runSync("cart");
  await writeData(["checkout"], async (transaction) => {
    const previousAttempt = await storedCheckoutAttempt.readValue(transaction, ownerId);
    if (previousAttempt && previousAttempt.outcome.status !== "refused") return;
    await storedCheckoutAttempt.writeValue(
      transaction,
      ownerId,
      await createAttempt(transaction, context, confirmation),
    );
  });
  requestSync("checkout");
}

/** Deletes the attempt of idempotencyKey after the user has seen its outcome. A pending attempt is never deleted. */
export function dismissCheckoutOutcome({ ownerId, writeData }: DataContext, idempotencyKey: string): Promise<void> {
  return writeData(["checkout"], async (transaction) => {
    const attempt = await storedCheckoutAttempt.readValue(transaction, ownerId);
    if (attempt?.request.idempotencyKey !== idempotencyKey || attempt.outcome.status === "pending") return;
    await storedCheckoutAttempt.deleteValue(transaction, ownerId);
  });
}
