import { randomUUID } from "node:crypto";

import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { PushRelay } from "../../../../../../dev/testing/PushRelay";
import { createDeviceWithCart, fetchOrders } from "../../../../tests/support/carts";
import { createOrderingDevice } from "../../../../tests/support/notifications";
import { pressControl, renderApp } from "../../../../tests/support/renderApp";
import { server } from "../../../../tests/support/server";
import { answerSignInPage } from "../../../../tests/support/sessions";
import { runBackgroundSync } from "../../../runBackgroundSync";
import { readNotifications } from "../data/notifications";

const ORDER_LINE = "1 × Downlight Arlo 150";

let user;
let order;
let device;
let push;
let pushData;

beforeEach(async () => {
  ({ user, order, device } = await createOrderingDevice());
  ({ push } = device.services);
  const [{ id }] = await readNotifications(device.context, 1);
  pushData = { id, userId: user.id, kind: "order_status", targetId: order.id };
});

describe("banner", () => {
  test("opens its order", async () => {
    await renderApp({ device });
    await server.setOrderStatus(order.id, "confirmed");

    await pressControl(/^Order confirmed/);

    expect(await screen.findByText(ORDER_LINE)).toBeVisible();
    await waitFor(() => expect(push.badgeCount).toBe(0));
  });

  test("summarizes all notifications that arrived while the app was closed, and opens the inbox", async () => {
    await server.setOrderStatus(order.id, "confirmed");
    await server.placeOrder(user);
    await renderApp({ device });

    await pressControl(/^2 new notifications/);

    expect(await screen.findByText("3 unread")).toBeVisible();
  });

  test("disappears without a press", async () => {
    await server.setOrderStatus(order.id, "confirmed");
    await renderApp({ device });
    await screen.findByText("Order confirmed");

    await waitFor(() => expect(screen.queryByText("Order confirmed")).toBeNull());
  });
});

describe("on the confirmation screen of an order", () => {
  beforeEach(async () => {
    ({ user, device } = await createDeviceWithCart());
    await renderApp({ device, path: "cart" });
    await pressControl("Checkout");
    await pressControl(/^Place/);
    await screen.findByText("Thank you for your order");
    await waitFor(() => expect(device.services.push.badgeCount).toBe(1));
  });

  test("its receipt causes no banner, also after leaving", async () => {
    await pressControl("Done");

    await screen.findByRole("button", { name: "Notifications, 1 unread" });
    expect(screen.queryByLabelText("Dismiss notification")).toBeNull();
  });

  test("a later status causes a banner", async () => {
    const [{ id }] = await fetchOrders(user);

    await server.setOrderStatus(id, "confirmed");

    expect(await screen.findByText("Order confirmed")).toBeVisible();
  });
});

describe("tap", () => {
  test("before navigation has mounted opens the order, also offline", async () => {
    device.services.network.setMode("offline");
    push.emitTap(pushData);

    await renderApp({ device });

    expect(await screen.findByText(ORDER_LINE)).toBeVisible();
  });

  test("that was handled causes no second navigation after a relaunch", async () => {
    push.emitTap(pushData);
    await renderApp({ device });
    await screen.findByText(ORDER_LINE);
    await screen.unmount();

    await renderApp({ device });

    expect(await screen.findByRole("button", { name: "All orders" })).toBeVisible();
    expect(screen.queryByText(ORDER_LINE)).toBeNull();
  });

  test("on a notification of the background task shows the new status offline", async () => {
    const { lifecycle, network } = device.services;
    lifecycle.setActive(false);
    await renderApp({ device });
    await screen.findByText("Received");
    await server.setOrderStatus(order.id, "cancelled");
    await runBackgroundSync(device.services);
    network.setMode("offline");

    lifecycle.setActive(true);
    await screen.findByText("Cancelled");
    push.emitTap(push.presentedNotifications[0].data);

    expect(await screen.findByText(ORDER_LINE)).toBeVisible();
  });

  test("of a signed-out user opens the order after the sign-in", async () => {
    const guestDevice = await createTestDevice(server, { isSynced: false });
    answerSignInPage(guestDevice, user);
    guestDevice.services.push.emitTap(pushData);
    await renderApp({ device: guestDevice });
    await screen.findByText("You will then see your order.");

    await pressControl("Sign in");

    expect(await screen.findByText(ORDER_LINE)).toBeVisible();
  });

  test.each([
    ["without data", () => null],
    ["for an unknown order", () => ({ ...pushData, id: randomUUID(), targetId: randomUUID() })],
    ["for another user", () => ({ ...pushData, userId: randomUUID() })],
  ])("%s opens the inbox", async (_name, createData) => {
    await renderApp({ device });

    push.emitTap(createData());

    expect(await screen.findByText("1 unread")).toBeVisible();
  });
});

test("the current token is registered at launch although its listener never fires", async () => {
  const relay = new PushRelay(server, device);
  relay.installToken();
  const sendRequest = jest.spyOn(device.services.network, "fetch");

  await renderApp({ device });

  const request = expect.objectContaining({ method: "PUT", body: expect.stringContaining(relay.token) });
  await waitFor(() => expect(sendRequest).toHaveBeenCalledWith(`${server.apiUrl}/me/push-token`, request));
});

test("the inbox is readable offline and can be marked as read", async () => {
  device.services.network.setMode("offline");
  await renderApp({ device });
  await pressControl("Notifications, 1 unread");
  expect(await screen.findByText("Order received")).toBeVisible();

  await pressControl("Mark all read");

  expect(await screen.findByText("You have read everything.")).toBeVisible();
});

describe("settings", () => {
  async function openSettings() {
    await renderApp({ device, path: "notifications/settings" });
    return screen.findByLabelText("Receive notifications");
  }

  test("a switch is saved for the account", async () => {
    await openSettings();

    await fireEvent(screen.getByLabelText("News"), "valueChange", true);

    await waitFor(async () => expect((await user.api.GET("/me/notification-settings")).data.news).toBe(true));
  });

  test("the main switch disables the test notification and says why", async () => {
    await fireEvent(await openSettings(), "valueChange", false);

    expect(await screen.findByRole("button", { name: /Turn on notifications first/ })).toBeDisabled();
  });

  test("the test notification arrives as a banner", async () => {
    await openSettings();

    await pressControl(/Send test notification/);

    expect(await screen.findByText("Notifications from Luxkontor are reaching you.")).toBeVisible();
  });

  test("a denied permission links to the system settings and is read again on return", async () => {
    const { lifecycle, links } = device.services;
    push.permission = "denied";
    await openSettings();
    lifecycle.setActive(false);
    await pressControl(/Notifications are blocked/);
    await waitFor(() => expect(links.settingsOpenCount).toBe(1));

    push.permission = "granted";
    lifecycle.setActive(true);

    expect(await screen.findByText("Notifications are allowed")).toBeVisible();
  });
});
