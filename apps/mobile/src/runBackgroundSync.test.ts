import { connectPushRelay } from "../../../dev/testing/PushRelay";
import { waitUntil } from "../../../dev/testing/waitUntil";
import { createOrderingDevice } from "../tests/support/notifications";
import { server } from "../tests/support/server";
import { showDueNotifications } from "./modules/notifications/data/dueNotifications";
import { signOut } from "./modules/session/data/signOut";
import { runBackgroundSync } from "./runBackgroundSync";

let order;
let device;
let services;

const getPresentedTitles = () => services.push.presentedNotifications.map((item) => item.title);

async function readDueTitles() {
  const titles = [];
  await showDueNotifications(device.context, (items) => void titles.push(...items.map((item) => item.title)));
  return titles;
}

beforeEach(async () => {
  ({ order, device } = await createOrderingDevice());
  ({ services } = device);
  services.lifecycle.setActive(false);
});

test("a status change is shown once in the tray, and not again as a banner", async () => {
  await server.setOrderStatus(order.id, "confirmed");

  await Promise.all([runBackgroundSync(services), runBackgroundSync(services)]);

  expect(getPresentedTitles()).toEqual(["Order confirmed"]);
  expect(await readDueTitles()).toEqual([]);
});

test("a newer status replaces the older one in the tray", async () => {
  await server.setOrderStatus(order.id, "confirmed");
  await runBackgroundSync(services);
  await server.setOrderStatus(order.id, "shipped");

  await runBackgroundSync(services);

  expect([...services.push.tray.values()]).toMatchObject([{ title: "Order shipped", data: { targetId: order.id } }]);
});

test("only the newest of several statuses is shown", async () => {
  await server.setOrderStatus(order.id, "confirmed", "shipped", "delivered");

  await runBackgroundSync(services);

  expect(getPresentedTitles()).toEqual(["Order delivered"]);
});

test("a notification that the gateway delivers is left to the gateway", async () => {
  await connectPushRelay(server, device);
  await server.setOrderStatus(order.id, "confirmed");

  await runBackgroundSync(services);

  expect(getPresentedTitles()).toEqual([]);
});

test("a notification that the gateway cannot deliver is shown by the sync", async () => {
  const relay = await connectPushRelay(server, device);
  await server.setPushFaults({ invalidTokens: [relay.token] });
  await server.setOrderStatus(order.id, "confirmed");

  await waitUntil(async () => {
    await runBackgroundSync(services);
    return services.push.tray.size > 0;
  });

  expect(getPresentedTitles()).toEqual(["Order confirmed"]);
});

test("a notification that the system refuses is shown by the next run", async () => {
  await server.setOrderStatus(order.id, "confirmed");
  jest.spyOn(services.push, "presentNotification").mockRejectedValueOnce(new Error("refused"));
  await expect(runBackgroundSync(services)).rejects.toThrow("refused");

  await runBackgroundSync(services);

  expect(getPresentedTitles()).toEqual(["Order confirmed"]);
});

test("without the permission, a notification stays due for the banner", async () => {
  services.push.permission = "denied";
  await server.setOrderStatus(order.id, "confirmed");

  await runBackgroundSync(services);

  expect(await readDueTitles()).toEqual(["Order confirmed"]);
});

test("the task stops when the user opens the app", async () => {
  services.network.setMode("hanging");
  const requestCount = services.network.requests.length;
  const task = runBackgroundSync(services);
  await waitUntil(() => services.network.requests.length > requestCount);

  services.lifecycle.setActive(true);

  await expect(task).rejects.toMatchObject({ code: "aborted" });
});

test("an offline sign-out is completed without opening the app", async () => {
  services.network.setMode("offline");
  await signOut(device.runtime);
  await expect(device.context.runSync("logouts")).rejects.toMatchObject({ code: "offline" });
  services.network.setMode("online");
  services.network.requests.length = 0;

  await runBackgroundSync(services);

  expect(services.network.requests).toEqual(["POST /auth/logout"]);
});

test("an expired session clears the tray and the badge", async () => {
  await server.setOrderStatus(order.id, "confirmed");
  await runBackgroundSync(services);
  services.secureStorage.values.clear();

  await expect(runBackgroundSync(services)).rejects.toMatchObject({ code: "invalid_refresh_token" });

  expect(services.push.tray.size).toBe(0);
  expect(services.push.badgeCount).toBe(0);
});
