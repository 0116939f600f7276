import { randomUUID } from "node:crypto";

import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { connectPushRelay } from "../../../../../../dev/testing/PushRelay";
import { createOrderingDevice, fetchServerInbox } from "../../../../tests/support/notifications";
import { server } from "../../../../tests/support/server";
import { insertRows } from "../../../database/insertRows";
import { readOrder } from "../../orders/data/orders";
import { countUnreadNotifications, readNotifications } from "./notifications";
import { markNotificationOpened } from "./openedNotification";
import { markAllNotificationsRead, markNotificationRead } from "./readState";

let user;
let order;
let device;

const readInbox = () => readNotifications(device.context, 100);
const syncInbox = () => device.context.runSync("notifications");

beforeEach(async () => {
  ({ user, order, device } = await createOrderingDevice());
});

test("the inbox holds every status, newest first", async () => {
  await server.setOrderStatus(order.id, "confirmed", "shipped");

  await syncInbox();

  expect((await readInbox()).map((item) => item.title)).toEqual(["Order shipped", "Order confirmed", "Order received"]);
});

test("a German recipient gets German text on an English device", async () => {
  await user.api.PATCH("/me", { body: { language: "de" } });
  await server.setOrderStatus(order.id, "confirmed");

  await syncInbox();

  expect((await readInbox())[0].title).toBe("Bestellung bestätigt");
});

test("a notification is stored together with its order", async () => {
  await server.setOrderStatus(order.id, "confirmed");

  await syncInbox();

  expect((await readOrder(device.context, order.id)).status).toBe("confirmed");
});

test("the app icon badge is the unread count", async () => {
  await server.setOrderStatus(order.id, "confirmed");

  await syncInbox();

  expect(device.services.push.badgeCount).toBe(2);
});

test("reading a status marks the other statuses of that order only", async () => {
  await server.placeOrder(user);
  await server.setOrderStatus(order.id, "confirmed");
  await syncInbox();

  await markNotificationRead(device.context, (await readInbox())[0]);

  expect((await readInbox()).map((item) => item.read)).toEqual([true, false, true]);
});

test("opening a push that is not synced yet marks all statuses of its order as read", async () => {
  await server.setOrderStatus(order.id, "confirmed", "shipped");

  await markNotificationOpened(device.context, (await fetchServerInbox(user)).at(-1));

  expect((await readInbox()).map((item) => item.read)).toEqual([true, true, true]);
});

test("a notification that is read offline is read on a second device after the reconnect", async () => {
  const tablet = await createTestDevice(server, { user, isSynced: false });
  await tablet.context.runSync("notifications");
  device.services.network.setMode("offline");
  await markAllNotificationsRead(device.context);
  await expect(syncInbox()).rejects.toMatchObject({ code: "offline" });
  expect(await countUnreadNotifications(tablet.context)).toBe(1);

  device.services.network.setMode("online");
  await syncInbox();
  await tablet.context.runSync("notifications");

  expect(await countUnreadNotifications(tablet.context)).toBe(0);
});

test("more than 500 reads are sent in several requests", async () => {
  const rows = Array.from({ length: 501 }, () => ({ owner_id: user.id, id: randomUUID() }));
  await device.context.writeData([], (transaction) => insertRows(transaction, "unsent_notification_reads", rows));

  await syncInbox();
  await syncInbox();

  expect(device.services.network.requests.filter((request) => request === "POST /notifications/read")).toHaveLength(2);
});

describe("with a push in the tray", () => {
  beforeEach(async () => {
    const relay = await connectPushRelay(server, device);
    device.services.lifecycle.setActive(false);
    await markAllNotificationsRead(device.context);
    await syncInbox();
    await server.setOrderStatus(order.id, "confirmed");
    await relay.deliverNextPush();
  });

  test("a sync keeps it while it is unread", async () => {
    await syncInbox();

    expect(device.services.push.tray.size).toBe(1);
  });

  test("opening another notification before the sync keeps it", async () => {
    device.services.network.setMode("offline");

    await markNotificationRead(device.context, { id: randomUUID(), userId: user.id, kind: "news" });

    expect(device.services.push.tray.size).toBe(1);
    expect(device.services.push.badgeCount).toBe(1);
  });

  test("reading it offline clears the tray and the badge", async () => {
    await syncInbox();
    device.services.network.setMode("offline");

    await markAllNotificationsRead(device.context);

    expect(device.services.push.tray.size).toBe(0);
    expect(device.services.push.badgeCount).toBe(0);
  });

  test("reading it on another device clears the tray and the badge", async () => {
    await user.api.POST("/notifications/read", { body: { ids: [(await fetchServerInbox(user)).at(-1).id] } });

    await syncInbox();

    expect(device.services.push.tray.size).toBe(0);
    expect(device.services.push.badgeCount).toBe(0);
  });
});
