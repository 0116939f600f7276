import { randomUUID } from "node:crypto";

import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { waitUntil } from "../../../../../../dev/testing/waitUntil";
import {
  createCartLines,
  createDeviceWithCart,
  editServerCart,
  readCartQuantities,
} from "../../../../tests/support/carts";
import { server } from "../../../../tests/support/server";
import { addToCart, setCartQuantities } from "./cartEdits";
import { cartQueue } from "./cartLines";
import { readSkippedLineCount } from "./skippedLines";
import { storeServerCart } from "./syncCart";

let user;
let device;

/** Edits the cart in a network mode in which its sync fails, then reconnects without syncing. */
async function editCartWithFault(mode, quantities) {
  device.services.network.setMode(mode);
  await setCartQuantities(device.context, await createCartLines(device, quantities));
  await expect(device.context.runSync("cart")).rejects.toThrow();
  device.services.network.setMode("online");
}

beforeEach(async () => {
  ({ user, device } = await createDeviceWithCart());
});

test("an offline edit reaches a second device after reconnecting", async () => {
  await editCartWithFault("offline", { "DL-150-830-WH": 8, "PN-625-840-WH": 0 });

  await device.context.runSync("cart");

  expect(await readCartQuantities(await createTestDevice(server, { user }))).toEqual({ "DL-150-830-WH": 8 });
});

test("edits of different lines on two devices are both kept", async () => {
  await editCartWithFault("offline", { "DL-150-830-WH": 8 });
  await editServerCart(user, await createCartLines(device, { "PN-625-840-WH": 5 }));

  await device.context.runSync("cart");

  expect(await readCartQuantities(device)).toEqual({ "DL-150-830-WH": 8, "PN-625-840-WH": 5 });
});

test("the last write to a line wins", async () => {
  await editServerCart(user, await createCartLines(device, { "DL-150-830-WH": 5 }));
  await editCartWithFault("offline", { "DL-150-830-WH": 8 });

  await device.context.runSync("cart");

  expect(await readCartQuantities(device)).toEqual({ "DL-150-830-WH": 8, "PN-625-840-WH": 2 });
});

test("a change that is resent after a lost response does not overwrite a later one", async () => {
  await editCartWithFault("losingResponses", { "DL-150-830-WH": 8 });
  await editServerCart(user, await createCartLines(device, { "DL-150-830-WH": 5 }));

  await device.context.runSync("cart");

  expect(await readCartQuantities(device)).toEqual({ "DL-150-830-WH": 5, "PN-625-840-WH": 2 });
});

test("a line that another device has removed disappears", async () => {
  await editServerCart(user, await createCartLines(device, { "DL-150-830-WH": 0 }));

  await device.context.runSync("cart");

  expect(await readCartQuantities(device)).toEqual({ "PN-625-840-WH": 2 });
});

test("a pulled cart does not overwrite a line with a queued change", async () => {
  await editCartWithFault("offline", { "DL-150-830-WH": 8 });

  await device.context.writeData([], (transaction) =>
    storeServerCart(transaction, user.id, { revision: 9, lines: [] }),
  );

  expect(await readCartQuantities(device)).toEqual({ "DL-150-830-WH": 8 });
});

test("edits that follow a sent change collapse to the last one", async () => {
  for (const quantity of [4, 5, 6]) await editCartWithFault("offline", { "DL-150-830-WH": quantity });

  const changes = await cartQueue.listChanges(device.context.database, user.id);

  expect(changes.map((change) => change.payload.map((line) => line.quantity))).toEqual([[4], [6]]);
});

test("a line that the server skips is counted, and the rest of its change is applied", async () => {
  const [knownLine] = await createCartLines(device, { "PN-625-840-WH": 1 });
  await addToCart(device.context, [{ variantId: randomUUID(), quantity: 1 }, knownLine]);

  await device.context.runSync("cart");

  expect(await readSkippedLineCount(device.context)).toBe(1);
  expect(await readCartQuantities(device)).toEqual({ "DL-150-830-WH": 3, "PN-625-840-WH": 3 });
});

test("a line with an unknown variant starts a catalog sync", async () => {
  const newDevice = await createTestDevice(server, { user, isSynced: false });

  await newDevice.context.runSync("cart");

  await waitUntil(() => newDevice.runtime.store.getState().syncStatuses.catalog?.isRunning === false);
  expect(await readCartQuantities(newDevice)).toEqual({ "DL-150-830-WH": 3, "PN-625-840-WH": 2 });
});
