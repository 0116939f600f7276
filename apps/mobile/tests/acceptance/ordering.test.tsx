import { screen } from "@testing-library/react-native";

import { completePayment } from "../../../../dev/testing/completePayment";
import { connectPushRelay } from "../../../../dev/testing/PushRelay";
import { waitUntil } from "../../../../dev/testing/waitUntil";
import { createDeviceWithCart, fetchOrders } from "../support/carts";
import { pressControl, renderApp } from "../support/renderApp";
import { server } from "../support/server";
import { answerSignInPage } from "../support/sessions";

/** Orders the cart with "Pay now" and waits until the test payment page has been left with result. */
async function payForCart(device, result) {
  let isPageClosed = false;
  device.services.browser.handleAuthSession = async (url) => {
    await completePayment(url, result);
    isPageClosed = true;
    return null;
  };
  await renderApp({ device, path: "cart" });
  await pressControl("Checkout");
  await pressControl(/^Pay now/, "radio");
  await pressControl("Place order");
  await screen.findByText(/^LK-\d{4}-\d+$/);
  await waitUntil(() => isPageClosed);
}

test("check 2: a guest's checkout asks for sign-in and creates no order", async () => {
  const user = await server.createUser();
  const device = await renderApp({ path: "p/DL-150-830-WH" });
  await pressControl("Add to cart");
  await pressControl("View");

  await pressControl("Checkout");
  expect(await screen.findByText("You need a customer account to order. Your cart is kept.")).toBeVisible();

  answerSignInPage(device, user);
  await pressControl("Sign in");
  expect(await screen.findByRole("tab", { name: "Cart, 1 item" })).toBeVisible();
  expect(await screen.findByText("€80.00 each")).toBeVisible();
  expect(device.services.network.requests).not.toContain("POST /checkout");
  expect(await fetchOrders(user)).toEqual([]);
});

test("check 8: a paid order is received, appears in the history and pushes its status change", async () => {
  const { user, device } = await createDeviceWithCart();
  const { lifecycle, push } = device.services;
  const relay = await connectPushRelay(server, device);

  await payForCart(device, "success");
  expect(await screen.findByText("Thank you for your order")).toBeVisible();
  const [order] = await fetchOrders(user);
  expect(order).toMatchObject({ status: "received", payment: "online", gross: "393.89" });

  await pressControl("Done");
  await pressControl("All orders");
  await screen.findByLabelText("Number, reference or article");
  expect(await screen.findByRole("button", { name: new RegExp(`Received.*${order.number}`) })).toBeVisible();

  lifecycle.setActive(false);
  await server.setOrderStatus(order.id, "confirmed");
  const findPush = () => push.presentedNotifications.find(({ title }) => title === "Order confirmed");
  while (!findPush()) await relay.deliverNextPush();
  expect(findPush().data).toMatchObject({ kind: "order_status", targetId: order.id });
});

test("check 9: an abandoned payment cancels the order after 30 minutes and restores the cart", async () => {
  const { user, device } = await createDeviceWithCart();
  await payForCart(device, "abandon");
  expect(await screen.findByText("Waiting for your payment")).toBeVisible();
  const [order] = await fetchOrders(user);

  await server.requestJson(`/dev/orders/${order.id}/expire`, {});

  expect(await screen.findByText("Payment not completed")).toBeVisible();
  expect(await fetchOrders(user)).toMatchObject([{ status: "cancelled" }]);
  await pressControl("Back to cart");
  expect(await screen.findByRole("tab", { name: "Cart, 2 items" })).toBeVisible();
  expect(await screen.findByText("€331.00")).toBeVisible();
});
