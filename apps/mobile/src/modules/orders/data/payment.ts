import { readBody } from "@luxkontor/api-client";
import type { Language } from "@luxkontor/i18n";

import type { DataContext } from "../../../runtime/DataContext";
import { type OrderStatus, storeOrders } from "./orders";

export interface PaymentLink {
  orderId: string;
  paymentUrl: string;
}

/** Fetches an order that awaits its payment, and stores it once the payment has a result. */
export async function fetchPaymentResult(context: DataContext, orderId: string): Promise<OrderStatus> {
  const { api, ownerId, requestSync, writeData } = context;
  const order = await readBody(api.GET("/orders/{id}", { params: { path: { id: orderId } } }));
  if (order.status !== "pending_payment") {
    await writeData(["orders"], (transaction) => storeOrders(transaction, ownerId, [order]));
  }
  if (order.status === "cancelled") requestSync("cart");
  return order.status;
}

/** Shows the payment page until the user closes it or follows its link to the order. Only the API knows the result. */
export async function openPaymentPage(
  context: DataContext,
  { orderId, paymentUrl }: PaymentLink,
  language: Language,
): Promise<void> {
  const { browser, links } = context.services;
  await browser.openAuthSession(`${paymentUrl}?language=${language}`, links.createAppUrl(`orders/${orderId}`));
  context.requestSync("orders");
  context.requestSync("cart");
}
