import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { DOWNLIGHT, UNKNOWN_EAN } from "../../../../../../dev/testing/seedValues";
import { createProduct, storeCatalog } from "../../../../tests/support/catalogFactory";
import { server } from "../../../../tests/support/server";
import { signInAs } from "../../../../tests/support/sessions";
import { lookUpScan } from "./lookUpScan";
import { acknowledgeScans, clearRecentScans, readRecentScans, recordScan } from "./recentScans";

let device;

beforeEach(async () => {
  device = await createTestDevice(server, { isSynced: false });
  await storeCatalog(device.context, [createProduct("SP-1"), createProduct("SP-2")]);
});

async function scanOffline(...texts) {
  for (const text of texts) {
    const match = await lookUpScan(device.context, text);
    await recordScan(device.context, { text, match, scannedAt: new Date().toISOString() });
  }
}

async function readStatuses() {
  return (await readRecentScans(device.context)).map(({ text, status }) => `${text}: ${status}`);
}

test("a variant is listed once, at its latest scan", async () => {
  await scanOffline("SP-1", "SP-2", "sp 1");

  expect(await readStatuses()).toEqual(["sp 1: found", "SP-2: found"]);
});

test("a code missed offline is pending", async () => {
  await scanOffline(DOWNLIGHT.ean);

  expect(await readStatuses()).toEqual(["2000001500019: pending"]);
});

test("text that no catalog can match is not recorded", async () => {
  await scanOffline("https://example.com/contact");

  expect(await readStatuses()).toEqual([]);
});

test("pending codes are looked up again after the next sync", async () => {
  await scanOffline(UNKNOWN_EAN, DOWNLIGHT.ean);

  await device.context.runSync("catalog");

  expect(await readStatuses()).toEqual(["2000001500019: foundLater", "2099999999998: unknown"]);
});

test("an acknowledged scan becomes an ordinary hit", async () => {
  await scanOffline("SP-3");
  await storeCatalog(device.context, [createProduct("SP-3")]);

  await acknowledgeScans(device.context, await readRecentScans(device.context));

  expect(await readStatuses()).toEqual(["SP-3: found"]);
});

test("the latest 50 hits are kept, and they do not displace a pending code", async () => {
  const articleNos = Array.from({ length: 52 }, (_, index) => `SP-${index + 1}`);
  await storeCatalog(
    device.context,
    articleNos.map((articleNo) => createProduct(articleNo)),
  );

  await scanOffline("XR-200", ...articleNos);

  expect((await readStatuses()).slice(49)).toEqual(["SP-3: found", "XR-200: pending"]);
});

test("clearing removes hits and misses", async () => {
  await scanOffline("SP-1", "XR-200");

  await clearRecentScans(device.context);

  expect(await readStatuses()).toEqual([]);
});

test("the guest's scans move into the account on sign-in", async () => {
  await scanOffline("SP-1");

  await signInAs(device, await server.createUser());

  expect(device.context.user).not.toBeNull();
  expect(await readStatuses()).toEqual(["SP-1: found"]);
});
