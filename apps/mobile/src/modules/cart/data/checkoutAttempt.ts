// The checkout module writes the attempt. It is defined here because the cart screen shows its status.
import type { Schemas } from "@luxkontor/api-client";

import { defineStoredValue } from "../../../database/storedValue";
import type { DataContext } from "../../../runtime/DataContext";
import type { Totals } from "../../pricing/lib/priceRules";

export type DraftLine = Omit<Schemas["OrderLine"], "backorderQuantity" | "nextArrival">;

/** The lines and totals that the checkout screen shows. */
export interface OrderDraft {
  lines: DraftLine[];
  totals: Totals;
}

export interface CheckoutRefusal {
  /** The API's error code. */
  code: string;
  details: unknown;
}

export type CheckoutOutcome =
  | { status: "pending" }
  | { status: "placed"; orderId: string; orderNumber: string }
  | { status: "refused"; refusal: CheckoutRefusal };

/** A confirmed checkout. It is stored before its request is sent, and deleted when the user has seen its outcome. */
export interface CheckoutAttempt {
  request: Required<Schemas["CheckoutRequest"]>;
  draft: OrderDraft;
  outcome: CheckoutOutcome;
}

export const storedCheckoutAttempt = defineStoredValue<CheckoutAttempt>("checkout.attempt");

export function readCheckoutAttempt({ database, ownerId }: DataContext): Promise<CheckoutAttempt | null> {
  return storedCheckoutAttempt.readValue(database, ownerId);
}
