import { connectPushRelay, PushRelay } from "../../../../../../dev/testing/PushRelay";
import { waitUntil } from "../../../../../../dev/testing/waitUntil";
import { createOrderingDevice, fetchServerInbox } from "../../../../tests/support/notifications";
import { server } from "../../../../tests/support/server";
import { invalidateAccessToken } from "../../../../tests/support/sessions";
import { switchUser } from "../../auth/data/currentUser";
import { readOrder } from "../../orders/data/orders";
import { startUserSession } from "../../session/data/startUserSession";
import { connectEventSocket } from "../../sync/data/connectEventSocket";
import { receiveLiveNotification } from "./dueNotifications";
import { readNotifications } from "./notifications";
import { saveNotificationSettings } from "./notificationSettings";
import { startNotificationDelivery } from "./startNotificationDelivery";

let user;
let order;
let device;
let bannerTitles;
let subscriptions;

/** Returns the inbox titles. The read queues behind the transaction that shows the banners of this sync. */
async function syncInbox() {
  await device.context.runSync("notifications");
  return (await readNotifications(device.context, 100)).map((item) => item.title);
}

beforeEach(async () => {
  ({ user, order, device } = await createOrderingDevice());
  const titles = (bannerTitles = []);
  subscriptions = [
    startNotificationDelivery(device.runtime, (items) => titles.push(...items.map((item) => item.title))),
  ];
});

afterEach(() => {
  subscriptions.forEach((unsubscribe) => unsubscribe());
  device.context.closeContext();
});

test("the same ID by socket, gateway and sync gives one banner and one inbox entry", async () => {
  const relay = await connectPushRelay(server, device);
  subscriptions.push(connectEventSocket(device.context));
  await waitUntil(() => device.runtime.store.getState().syncStatuses.prices !== undefined);

  await server.setOrderStatus(order.id, "confirmed");
  await waitUntil(() => bannerTitles.length > 0);
  await relay.deliverNextPush();

  expect(await syncInbox()).toEqual(["Order confirmed", "Order received"]);
  expect(bannerTitles).toEqual(["Order confirmed"]);
});

test("a gateway push in the foreground gives a banner without the socket", async () => {
  const relay = await connectPushRelay(server, device);
  await server.setOrderStatus(order.id, "confirmed");
  await syncInbox();

  await relay.deliverNextPush();
  await waitUntil(() => bannerTitles.length > 0);

  expect(bannerTitles).toEqual(["Order confirmed"]);
});

test("a push that the system has shown gives no banner on resume", async () => {
  const relay = await connectPushRelay(server, device);
  device.services.lifecycle.setActive(false);
  await server.setOrderStatus(order.id, "confirmed");
  await relay.deliverNextPush();

  device.services.lifecycle.setActive(true);
  await syncInbox();

  expect(bannerTitles).toEqual([]);
});

test("the order stays shipped when shipped arrives before confirmed", async () => {
  await connectPushRelay(server, device);
  await server.setOrderStatus(order.id, "confirmed", "shipped");
  const [, confirmed, shipped] = await fetchServerInbox(user);

  await receiveLiveNotification(device.context, shipped);
  await syncInbox();
  await receiveLiveNotification(device.context, confirmed);
  await syncInbox();

  expect((await readOrder(device.context, order.id)).status).toBe("shipped");
  expect(bannerTitles).toEqual(["Order shipped"]);
});

test("a denied permission still gives the banner", async () => {
  device.services.push.permission = "denied";
  await server.setOrderStatus(order.id, "confirmed");

  await syncInbox();

  expect(bannerTitles).toEqual(["Order confirmed"]);
});

test("with the main switch off, the inbox fills without a banner", async () => {
  await saveNotificationSettings(device.context, { enabled: false, orderStatus: true, priceUpdate: true, news: true });
  await server.setOrderStatus(order.id, "confirmed");

  await receiveLiveNotification(device.context, (await fetchServerInbox(user)).at(-1));

  expect(await syncInbox()).toEqual(["Order confirmed", "Order received"]);
  expect(bannerTitles).toEqual([]);
});

test("a status change while the socket is down is shown after the reconnect", async () => {
  subscriptions.push(connectEventSocket(device.context));
  await server.setOrderStatus(order.id, "confirmed");
  await waitUntil(() => bannerTitles.length === 1);
  device.services.network.setMode("offline");
  await server.setOrderStatus(order.id, "shipped");

  device.services.network.setMode("online");
  await waitUntil(() => bannerTitles.length === 2);

  expect(bannerTitles).toEqual(["Order confirmed", "Order shipped"]);
});

test("the socket sends heartbeats after its access token", async () => {
  const sendMessage = jest.spyOn(device.services.network.WebSocket.prototype, "send");

  subscriptions.push(connectEventSocket(device.context, 1));
  await waitUntil(() => sendMessage.mock.calls.length >= 2);

  expect(sendMessage.mock.calls.slice(0, 2)).toEqual([[expect.stringContaining("accessToken")], ["heartbeat"]]);
});

test("the socket refreshes an access token that the server refuses", async () => {
  await invalidateAccessToken(device.context);
  await server.setOrderStatus(order.id, "confirmed");

  subscriptions.push(connectEventSocket(device.context));
  await waitUntil(() => bannerTitles.length > 0);

  expect(device.services.network.requests).toContain("POST /auth/refresh");
});

test("a rotated token receives the next push", async () => {
  await connectPushRelay(server, device);
  const relay = new PushRelay(server, device);

  device.services.push.rotateToken({ platform: "ios", token: relay.token });
  await waitUntil(() => device.services.network.requests.filter((item) => item === "PUT /me/push-token").length === 2);
  await waitUntil(() => !device.runtime.store.getState().syncStatuses.pushToken.isRunning);
  await server.setOrderStatus(order.id, "confirmed");
  await relay.deliverNextPush();

  expect(relay.deliveredPushes).toHaveLength(1);
});

test("after the permission is revoked, the sync shows what the gateway would have sent", async () => {
  await connectPushRelay(server, device);
  device.services.push.permission = "denied";
  await device.context.runSync("pushToken");
  await server.setOrderStatus(order.id, "confirmed");

  await syncInbox();

  expect(bannerTitles).toEqual(["Order confirmed"]);
});

describe("when a second user signs in on the same phone", () => {
  beforeEach(async () => {
    const secondUser = await server.createUser();
    await server.setOrderStatus((await server.placeOrder(secondUser)).id, "cancelled");
    await switchUser(device.runtime, null);
    await startUserSession(device.runtime, await server.createSession(secondUser));
  });

  test("the first sync does not replay old notifications", async () => {
    expect(await syncInbox()).toEqual(["Order cancelled", "Order received"]);
    expect(bannerTitles).toEqual([]);
  });

  test("a late push for the first user is ignored", async () => {
    await syncInbox();
    await server.setOrderStatus(order.id, "confirmed");

    device.services.push.emitPush((await fetchServerInbox(user)).at(-1));

    expect(await syncInbox()).toEqual(["Order cancelled", "Order received"]);
    expect(bannerTitles).toEqual([]);
  });
});

describe("with a notification in the tray", () => {
  beforeEach(async () => {
    device.services.lifecycle.setActive(false);
    await server.setOrderStatus(order.id, "confirmed");
    await syncInbox();
    await waitUntil(() => device.services.push.tray.size === 1);
  });

  test("sign-out clears the tray and the badge", async () => {
    await switchUser(device.runtime, null);
    await waitUntil(() => device.services.push.badgeCount === 0);

    expect(device.services.push.tray.size).toBe(0);
  });

  test("session expiry clears the tray and the badge", async () => {
    device.services.secureStorage.values.clear();

    device.context.requestSync("notifications");
    await waitUntil(() => device.services.push.badgeCount === 0);

    expect(device.services.push.tray.size).toBe(0);
  });
});
