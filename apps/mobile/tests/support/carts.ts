import { randomUUID } from "node:crypto";

import { readBody } from "@luxkontor/api-client";

import { createTestDevice } from "../../../../dev/testing/createTestDevice";
import { addToCart } from "../../src/modules/cart/data/cartEdits";
import { readPricedCart } from "../../src/modules/cart/data/pricedCart";
import { findVariant } from "./localCatalog";
import { server } from "./server";

/** Quantities by article number. For the account "customer": net 331.00, VAT 62.89, gross 393.89. */
export const SAMPLE_CART = { "DL-150-830-WH": 3, "PN-625-840-WH": 2 };

export function createCartLines({ context }, quantities) {
  return Promise.all(
    Object.entries(quantities).map(async ([articleNo, quantity]) => {
      const variant = await findVariant(context, articleNo);
      return { variantId: variant.id, quantity };
    }),
  );
}

/** Returns the device's cart as quantities by article number. */
export async function readCartQuantities({ context }) {
  const lines = await readPricedCart(context);
  return Object.fromEntries(lines.map((line) => [line.variant?.articleNo ?? line.variantId, line.quantity]));
}

/** Returns a new user and a device whose cart holds quantities and is synced. */
export async function createDeviceWithCart(quantities = SAMPLE_CART, account = "customer") {
  const user = await server.createUser(account);
  const device = await createTestDevice(server, { user });
  await addToCart(device.context, await createCartLines(device, quantities));
  await device.context.runSync("cart");
  return { user, device };
}

/** Takes the device offline and leaves one cart change, for 7 pieces, in its queue. */
export async function editCartOffline(device) {
  device.services.network.setMode("offline");
  await addToCart(device.context, await createCartLines(device, { "DL-150-830-WH": 7 }));
}

/** Changes the cart as another device of user does. */
export function editServerCart(user, lines) {
  return readBody(user.api.PATCH("/cart", { body: { changeId: randomUUID(), lines } }));
}

export async function fetchOrders(user) {
  return (await readBody(user.api.GET("/orders"))).items;
}

/** Applies a network mode to the next POST /checkout and to all requests after it. */
export function setNetworkModeAtCheckout({ services: { network } }, mode) {
  network.modeTrigger = { request: "POST /checkout", mode };
}
