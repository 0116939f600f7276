import { readBody } from "@luxkontor/api-client";

import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { server } from "../../../../tests/support/server";
import { fetchProfile, signInAs } from "../../../../tests/support/sessions";
import { signOut } from "../../session/data/signOut";
import { readAnalyticsConsent, updateAnalyticsConsent } from "./consent";
import { trackEvent } from "./events";

let user;

beforeEach(async () => {
  user = await server.createUser();
});

const createDevice = (options = {}) => createTestDevice(server, { isSynced: false, ...options });
const readConsent = ({ context }) => readAnalyticsConsent(context.database, context.ownerId);
const listQueuedEvents = ({ context }) => context.database.selectRows("SELECT json FROM analytics_events");
const updateProfileConsent = (analyticsConsent) => user.api.PATCH("/me", { body: { analyticsConsent } });
const fetchStoredEvents = async () => (await readBody(user.api.POST("/me/export"))).records.analyticsEvents;

async function createOfflineDeviceWithEvent() {
  await updateProfileConsent(true);
  const device = await createDevice({ user });
  device.services.network.setMode("offline");
  await trackEvent(device.context, "project_created");
  expect(await listQueuedEvents(device)).toHaveLength(1);
  return device;
}

test("without consent, nothing is queued", async () => {
  const device = await createDevice({ user });

  await trackEvent(device.context, "project_created");

  expect(await listQueuedEvents(device)).toEqual([]);
});

test("a consent given offline reaches the server before its events", async () => {
  const device = await createDevice({ user });
  device.services.network.setMode("offline");
  await updateAnalyticsConsent(device.context, true);
  await trackEvent(device.context, "search_performed", { resultCount: 12 });

  device.services.network.setMode("online");
  await device.context.runSync("analytics");

  expect(await fetchStoredEvents()).toMatchObject([{ name: "search_performed", properties: { resultCount: 12 } }]);
  expect(await listQueuedEvents(device)).toEqual([]);
});

test("the newest 1,000 events are kept offline and all of them are sent", async () => {
  const device = await createOfflineDeviceWithEvent();
  for (let index = 0; index < 1000; index += 1) await trackEvent(device.context, "code_scanned");

  device.services.network.setMode("online");
  await device.context.runSync("analytics");

  expect((await fetchStoredEvents()).map((event) => event.name)).toEqual(Array(1000).fill("code_scanned"));
});

test("a withdrawal drops the queue", async () => {
  const device = await createOfflineDeviceWithEvent();

  await updateAnalyticsConsent(device.context, false);

  expect(await listQueuedEvents(device)).toEqual([]);
});

test.each(["account", "analytics"])("a withdrawal on another device arrives with the %s sync", async (syncName) => {
  const device = await createOfflineDeviceWithEvent();
  await updateProfileConsent(false);

  device.services.network.setMode("online");
  await device.context.runSync(syncName);

  expect(await readConsent(device)).toBe(false);
  expect(await listQueuedEvents(device)).toEqual([]);
  expect(await fetchStoredEvents()).toEqual([]);
});

test("a withdrawal made offline reaches the server after a sign-out", async () => {
  const device = await createOfflineDeviceWithEvent();
  await updateAnalyticsConsent(device.context, false);
  await signOut(device.runtime);

  device.services.network.setMode("online");
  await device.context.runSync("logouts");

  expect(await fetchProfile(user)).toMatchObject({ analyticsConsent: false });
});

test.each([true, false])("the onboarding switch at %s replaces the profile's consent", async (analyticsConsent) => {
  await updateProfileConsent(!analyticsConsent);
  const device = await createDevice({ isOnboardingComplete: false });
  await updateAnalyticsConsent(device.context, analyticsConsent);

  await signInAs(device, user);
  await device.context.runSync("account");

  expect(await readConsent(device)).toBe(analyticsConsent);
  expect(await fetchProfile(user)).toMatchObject({ analyticsConsent });
});

test("a guest's consent does not pass to a user who signs in later", async () => {
  const device = await createDevice();
  await updateAnalyticsConsent(device.context, true);

  await signInAs(device, user);
  await device.context.runSync("account");

  expect(await readConsent(device)).toBe(false);
  expect(await fetchProfile(user)).toMatchObject({ analyticsConsent: false });
});

test("a user's consent does not pass to the guest after sign-out", async () => {
  const device = await createOfflineDeviceWithEvent();

  await signOut(device.runtime);

  expect(await readConsent(device)).toBe(false);
});
