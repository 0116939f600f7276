import { readBody } from "@luxkontor/api-client";

import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { server } from "../../../../tests/support/server";
import { findTablesContaining, signInAs } from "../../../../tests/support/sessions";
import { updateAnalyticsConsent } from "../../analytics/data/consent";
import { trackEvent } from "../../analytics/data/events";
import { addToCart } from "../../cart/data/cartEdits";
import { readQuickOrderText, saveQuickOrderText } from "../../cart/data/quickOrder";
import { receiveLiveNotification } from "../../notifications/data/dueNotifications";
import { readNotifications } from "../../notifications/data/notifications";
import { markAllNotificationsRead } from "../../notifications/data/readState";
import { findVariantByCode } from "../../products/data/findVariantByCode";
import { addProjectItems } from "../../projects/data/addProjectItems";
import { createProject } from "../../projects/data/projectEdits";
import { recordScan } from "../../scanner/data/recentScans";
import { addToBatch } from "../../scanner/data/scanBatch";
import { signOut } from "./signOut";

// The public catalog is the same for everyone. Every other table must have rows in these tests and lose them again.
const CATALOG_TABLE_PATTERN = /^(categories|products|variants|variant_codes|\w+_search)$/;

async function listPrivateTables({ runtime }) {
  const tables = await runtime.database.selectRows(
    "SELECT name FROM pragma_table_list WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY name",
  );
  return tables.map(({ name }) => name).filter((name) => !CATALOG_TABLE_PATTERN.test(name));
}

/** Rejects for a private table without an owner_id column. */
async function listTablesWithOwner(device, ownerId) {
  const tableNames = [];
  for (const name of await listPrivateTables(device)) {
    const rows = await device.runtime.database.selectRows(`SELECT 1 FROM ${name} WHERE owner_id = ?`, [ownerId]);
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

/** Uses every feature that stores data and is open to guests. */
async function createLocalData({ context }) {
  const match = await findVariantByCode(context, { kind: "articleNo", value: "DL-150-830-WH" });
  const line = { variantId: match.variant.id, quantity: 3 };
  await addToCart(context, [line]);
  await saveQuickOrderText(context, "PN-625-840-WH;2");
  await addProjectItems(context, { name: "Office 2F", room: null, lines: [line] });
  await recordScan(context, { text: "DL-150-830-WH", match, scannedAt: new Date().toISOString() });
  await addToBatch(context, undefined, line);
  await updateAnalyticsConsent(context, true);
  await trackEvent(context, "project_created");
}

let user;

beforeEach(async () => {
  user = await server.createUser();
});

test("sign-out erases the user from every table outside the catalog", async () => {
  await server.setOrderStatus((await server.placeOrder(user)).id, "confirmed");
  const device = await createTestDevice(server, { user });
  const [notification] = await readNotifications(device.context, 1);
  device.services.network.setMode("offline");
  await createLocalData(device);
  await receiveLiveNotification(device.context, notification);
  await markAllNotificationsRead(device.context);
  expect(await listTablesWithOwner(device, user.id)).toEqual(await listPrivateTables(device));

  await signOut(device.runtime);

  expect(await findTablesContaining(device, user.id)).toEqual([]);
  expect(await findTablesContaining(device, "Office 2F")).toEqual([]);
});

describe("sign-in", () => {
  let device;

  beforeEach(async () => {
    device = await createTestDevice(server);
    device.services.network.setMode("offline");
    await createLocalData(device);
    await Promise.allSettled([device.context.runSync("analytics")]);
    device.services.network.setMode("online");
  });

  test("moves every table of the guest to the user, except the analytics events", async () => {
    const guestTables = await listTablesWithOwner(device, "guest");

    await signInAs(device, user);

    const userTables = await listTablesWithOwner(device, user.id);
    expect(guestTables.filter((name) => !userTables.includes(name))).toEqual(["analytics_events"]);
    expect(await listTablesWithOwner(device, "guest")).toEqual([]);
  });

  test("keeps the guest's quick order text", async () => {
    await signInAs(device, user);

    expect(await readQuickOrderText(device.context)).toBe("PN-625-840-WH;2");
  });

  test("adds the guest's cart to the account's cart", async () => {
    const otherDevice = await createTestDevice(server, { user });
    await createLocalData(otherDevice);
    await otherDevice.context.runSync("cart");

    await signInAs(device, user);
    await device.context.runSync("cart");

    expect((await readBody(user.api.GET("/cart"))).lines).toMatchObject([{ quantity: 6 }]);
  });

  test("gives the guest's project a suffix when the account has its name", async () => {
    const otherDevice = await createTestDevice(server, { user, isSynced: false });
    await createProject(otherDevice.context, { name: "Office 2F" });
    await otherDevice.context.runSync("projects");

    await signInAs(device, user);
    await device.context.runSync("projects");

    const { items } = await readBody(user.api.GET("/projects"));
    expect(items.map((project) => project.name)).toEqual(["Office 2F", "Office 2F (2)"]);
  });
});
