import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { server } from "../../../../tests/support/server";
import {
  createExternalRedirect,
  fetchProfile,
  findTablesContaining,
  signInAs,
} from "../../../../tests/support/sessions";
import { createRuntime } from "../../../createRuntime";
import { getCurrentContext } from "../../../runtime/AppRuntime";
import { readTokens } from "../../auth/data/tokens";
import { readSettings, updateSettings } from "../../settings/data/settings";
import { completeSignIn, signIn } from "./signIn";

const HOUR_MS = 60 * 60 * 1000;

let user;
let device;

beforeEach(async () => {
  user = await server.createUser();
  device = await createTestDevice(server, { isSynced: false });
});

afterEach(() => jest.restoreAllMocks());

test("signing in stores the tokens in the keychain only", async () => {
  await signInAs(device, user);

  const { accessToken, refreshToken } = await readTokens(device.services.secureStorage, user.id);
  expect(device.context.user.email).toBe(user.email);
  expect([...device.services.secureStorage.values.keys()]).toEqual([`tokens.${user.id}`]);
  expect(await findTablesContaining(device, accessToken)).toEqual([]);
  expect(await findTablesContaining(device, refreshToken)).toEqual([]);
});

test("closing the page signs nobody in", async () => {
  await signIn(device.runtime);

  expect(device.context.user).toBeNull();
});

test("no page opens without a connection", async () => {
  device.runtime.store.setState({ isConnected: false });

  await expect(signIn(device.runtime)).rejects.toMatchObject({ code: "offline" });
  expect(device.services.browser.openedUrls).toEqual([]);
});

test("a redirect that is delivered twice is exchanged once", async () => {
  const redirectUrl = await createExternalRedirect(device, user);

  await Promise.all([completeSignIn(device.runtime, redirectUrl), completeSignIn(device.runtime, redirectUrl)]);

  expect(device.services.network.requests.filter((request) => request === "POST /auth/login")).toHaveLength(1);
  expect(device.context.user.id).toBe(user.id);
});

test("a redirect completes after a restart and another visit to the page", async () => {
  const redirectUrl = await createExternalRedirect(device, user);
  const restartedRuntime = await createRuntime(device.services);
  await signIn(restartedRuntime);

  await completeSignIn(restartedRuntime, redirectUrl);

  expect(getCurrentContext(restartedRuntime).user.id).toBe(user.id);
});

test("a redirect that another device requested is refused without a request", async () => {
  const redirectUrl = await createExternalRedirect(await createTestDevice(server, { isSynced: false }), user);
  await signIn(device.runtime);

  await expect(completeSignIn(device.runtime, redirectUrl)).rejects.toMatchObject({
    code: "invalid_authorization_code",
  });
  expect(device.services.network.requests).toEqual([]);
});

test("a redirect is refused 24 hours after its request", async () => {
  const redirectUrl = await createExternalRedirect(device, user);
  const expiryTime = Date.now() + 24 * HOUR_MS;
  jest.spyOn(Date, "now").mockReturnValue(expiryTime);

  await expect(completeSignIn(device.runtime, redirectUrl)).rejects.toMatchObject({
    code: "invalid_authorization_code",
  });
});

test("the app keeps its language at sign-in and gives it to the profile", async () => {
  await updateSettings(device.context, { language: "de" });

  await signInAs(device, user);
  await device.context.runSync("account");

  expect(await readSettings(device.context)).toMatchObject({ language: "de" });
  expect(await fetchProfile(user)).toMatchObject({ language: "de" });
});
