import { readBody } from "@luxkontor/api-client";

import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { editCartOffline } from "../../../../tests/support/carts";
import { server } from "../../../../tests/support/server";
import { fetchProfile, findTablesContaining, revokeSession, signInAs } from "../../../../tests/support/sessions";
import { createRuntime } from "../../../createRuntime";
import { getCurrentContext } from "../../../runtime/AppRuntime";
import { shareDataExport } from "../../account/data/profile";
import { updateAnalyticsConsent } from "../../analytics/data/consent";
import { trackEvent } from "../../analytics/data/events";
import { readTokens } from "../../auth/data/tokens";
import { deleteAccount } from "./deleteAccount";
import { readSignOutRisks, signOut } from "./signOut";

let user;
let device;

beforeEach(async () => {
  user = await server.createUser();
  device = await createTestDevice(server, { user });
});

afterEach(() => {
  jest.restoreAllMocks();
  // Ends the logout request that a hanging connection would keep open.
  device.services.network.setMode("offline");
});

const getSessionEndReason = () => device.runtime.store.getState().sessionEndReason;
const fetchCartLines = async (owner) => (await readBody(owner.api.GET("/cart"))).lines;

async function expireSession() {
  await revokeSession(device, user);
  device.services.network.setMode("online");
  await expect(device.context.runSync("account")).rejects.toMatchObject({ code: "invalid_refresh_token" });
}

describe("sign-out", () => {
  test("erases the user's queries, tokens and exported files", async () => {
    await shareDataExport(device.context);
    device.runtime.queryClient.setQueryData([user.id, "addresses"], []);

    await signOut(device.runtime);
    await device.context.runSync("logouts");

    expect(device.runtime.queryClient.getQueryCache().getAll()).toEqual([]);
    expect(device.services.secureStorage.values.size).toBe(0);
    expect(device.services.files.files.size).toBe(0);
  });

  test("aborts a request in flight", async () => {
    device.services.network.setMode("hanging");

    const [request] = await Promise.allSettled([device.context.api.GET("/orders"), signOut(device.runtime)]);

    expect(request).toMatchObject({ reason: { code: "aborted" } });
  });

  test("made offline ends the server's session on reconnect, even with another user signed in", async () => {
    const { refreshToken } = await readTokens(device.services.secureStorage, user.id);
    const nextUser = await server.createUser();
    device.services.network.setMode("offline");
    await signOut(device.runtime);
    await expect(device.context.runSync("logouts")).rejects.toMatchObject({ code: "offline" });
    expect(await findTablesContaining(device, refreshToken)).toEqual([]);

    device.services.network.setMode("online");
    await signInAs(device, nextUser);
    await device.context.runSync("logouts");

    await expect(server.requestJson("/auth/refresh", { refreshToken })).rejects.toThrow("invalid_refresh_token");
    expect(await fetchProfile(device.context)).toMatchObject({ id: nextUser.id });
  });

  test("counts an unsynced edit, but no event and no setting", async () => {
    await editCartOffline(device);
    await updateAnalyticsConsent(device.context, true);
    await trackEvent(device.context, "project_created");

    expect(await readSignOutRisks(device.context)).toEqual({ unsyncedRecordCount: 1, hasUnresolvedCheckout: false });
  });
});

describe("an expired session", () => {
  test("keeps queued edits and sends them after the same user signs in", async () => {
    await editCartOffline(device);
    await expireSession();

    await signInAs(device, user);
    await device.context.runSync("cart");

    expect(await fetchCartLines(user)).toMatchObject([{ quantity: 7 }]);
  });

  test("never sends queued edits under another user", async () => {
    const nextUser = await server.createUser();
    await editCartOffline(device);
    await expireSession();

    await signInAs(device, nextUser);
    await device.context.runSync("cart");

    expect(await fetchCartLines(nextUser)).toEqual([]);
    expect(await fetchCartLines(user)).toEqual([]);
  });

  test("ends once when several requests notice it", async () => {
    const contexts = new Set();
    await revokeSession(device, user);
    device.runtime.store.subscribe(({ context }) => context.user === null && contexts.add(context));

    await Promise.allSettled(["account", "cart", "orders"].map(device.context.runSync));

    expect(contexts.size).toBe(1);
    expect(getSessionEndReason()).toBe("expired");
  });
});

describe("a session survives", () => {
  test("an unreadable keychain", async () => {
    const readValue = jest.spyOn(device.services.secureStorage, "readValue").mockRejectedValue(new Error("locked"));
    await expect(device.context.runSync("account")).rejects.toThrow("locked");

    readValue.mockRestore();

    expect(await fetchProfile(device.context)).toMatchObject({ id: user.id });
  });

  test.each(["offline", "captivePortal"])("a restart with the network mode %s", async (mode) => {
    device.services.network.setMode(mode);
    const restartedRuntime = await createRuntime(device.services);

    await expect(restartedRuntime.scheduler.runSync("account")).rejects.toMatchObject({ name: "NetworkError" });

    expect(getCurrentContext(restartedRuntime).user.id).toBe(user.id);
  });
});

describe("account deletion", () => {
  async function attemptDeletion(networkMode) {
    device.services.network.setMode(networkMode);
    await expect(deleteAccount(device.runtime)).rejects.toMatchObject({ code: "offline" });
    device.services.network.setMode("online");
  }

  test("removes the account from the server and the device", async () => {
    await deleteAccount(device.runtime);

    await expect(server.createSession(user)).rejects.toThrow("404");
    expect(await findTablesContaining(device, user.id)).toEqual([]);
    expect(device.services.secureStorage.values.size).toBe(0);
  });

  test("with a lost response erases the device on the next request", async () => {
    await attemptDeletion("losingResponses");

    await Promise.allSettled([device.context.runSync("cart")]);

    expect(getSessionEndReason()).toBe("deleted");
    expect(await findTablesContaining(device, user.id)).toEqual([]);
  });

  test("with a lost response succeeds when the user repeats it", async () => {
    await attemptDeletion("losingResponses");

    await deleteAccount(device.runtime);

    expect(getSessionEndReason()).toBe("deleted");
  });

  test("that never reached the server keeps the user signed in", async () => {
    await attemptDeletion("offline");

    expect(await fetchProfile(device.context)).toMatchObject({ id: user.id });
  });

  test("on another device erases this one on its next request", async () => {
    await user.api.DELETE("/me");

    await Promise.allSettled([device.context.runSync("cart")]);

    expect(getSessionEndReason()).toBe("deleted");
    expect(await findTablesContaining(device, user.id)).toEqual([]);
  });

  test("with an expired session asks to sign in instead of reporting success", async () => {
    await revokeSession(device, user);

    await deleteAccount(device.runtime);

    expect(getSessionEndReason()).toBe("expired");
    expect(await fetchProfile(user)).toMatchObject({ id: user.id });
  });
});
