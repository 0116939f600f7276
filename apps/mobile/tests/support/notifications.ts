import { readBody } from "@luxkontor/api-client";

import { createTestDevice } from "../../../../dev/testing/createTestDevice";
import { server } from "./server";

/** A customer with one order, and a device whose inbox holds "Order received". It may show system notifications. */
export async function createOrderingDevice() {
  const user = await server.createUser();
  const order = await server.placeOrder(user, { reference: "Office" });
  const device = await createTestDevice(server, { user, isSynced: false });
  device.services.push.permission = "granted";
  await device.context.runSync("notifications");
  return { user, order, device };
}

/** Returns the user's notifications, oldest change first. */
export async function fetchServerInbox(user) {
  return (await readBody(user.api.GET("/notifications"))).items;
}
