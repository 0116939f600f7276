import { readBody } from "@luxkontor/api-client";

import { createTestDevice } from "../../../../dev/testing/createTestDevice";
import { disableAutomaticSync } from "../../../../dev/testing/disableAutomaticSync";
import { addToCart } from "../../src/modules/cart/data/cartEdits";
import { readCartLines } from "../../src/modules/cart/data/cartLines";
import { readPricedCart } from "../../src/modules/cart/data/pricedCart";
import { submitCheckout } from "../../src/modules/checkout/data/submitCheckout";
import { createOrderDraft } from "../../src/modules/checkout/lib/orderDraft";
import { createProject } from "../../src/modules/projects/data/projectEdits";
import { readProjectNames } from "../../src/modules/projects/data/projectRows";
import { SYNC_NAMES } from "../../src/modules/sync/data/syncTasks";
import { findVariant } from "../support/localCatalog";
import { server } from "../support/server";

export const runAllSyncs = (context) => Promise.allSettled(SYNC_NAMES.map(context.runSync));

export async function addDownlights(context, quantity) {
  const variant = await findVariant(context, "DL-150-830-WH");
  await addToCart(disableAutomaticSync(context), [{ variantId: variant.id, quantity }]);
}

/** A customer's device with two unsent edits: 7 downlights in the cart, and the new project "Office". */
export async function createEditedDevice() {
  const user = await server.createUser();
  const device = await createTestDevice(server, { user });
  await addDownlights(device.context, 7);
  await createProject(disableAutomaticSync(device.context), { name: "Office" });
  return { user, device };
}

/** Syncs the cart and stores a checkout attempt for it, without sending the attempt. */
export async function confirmCheckout(context) {
  const { items: addresses } = await readBody(context.api.GET("/me/addresses"));
  const draft = createOrderDraft(await readPricedCart(context), { language: "en", vatRate: 0.19 });
  await submitCheckout(disableAutomaticSync(context), { draft, addressId: addresses[0].id, payment: "invoice" });
}

export async function readLocalData({ database, ownerId }) {
  const lines = await readCartLines(database, ownerId);
  return { quantities: lines.map((line) => line.quantity), projectNames: await readProjectNames(database, ownerId) };
}

export async function fetchServerData({ api }) {
  const { lines } = await readBody(api.GET("/cart"));
  const { items: projects } = await readBody(api.GET("/projects"));
  return { quantities: lines.map((line) => line.quantity), projectNames: projects.map((project) => project.name) };
}
