import { readBody } from "@luxkontor/api-client";

import { readTokens, writeTokens } from "../../src/modules/auth/data/tokens";
import { signIn } from "../../src/modules/session/data/signIn";
import { server } from "./server";

export const fetchProfile = (user) => readBody(user.api.GET("/me"));

/** Makes the device's browser submit the sign-in page as user. */
export function answerSignInPage({ services }, user) {
  services.browser.handleAuthSession = (url) => server.submitSignInPage(url, user.email);
}

export async function signInAs(device, user) {
  answerSignInPage(device, user);
  await signIn(device.runtime);
}

/** Opens and closes the auth session, then submits its page elsewhere. Returns the redirect URL. */
export async function createExternalRedirect({ runtime, services }, user) {
  await signIn(runtime);
  return server.submitSignInPage(services.browser.openedUrls.at(-1), user.email);
}

/** Ends the device's login session on the server, as a password reset does. */
export async function revokeSession({ services }, user) {
  const { refreshToken } = await readTokens(services.secureStorage, user.id);
  await user.api.POST("/auth/logout", { body: { refreshToken } });
}

export async function invalidateAccessToken({ services: { secureStorage }, ownerId }) {
  await writeTokens(secureStorage, ownerId, { ...(await readTokens(secureStorage, ownerId)), accessToken: "expired" });
}

/** Returns the names of the tables in which a row contains text. */
export async function findTablesContaining({ runtime: { database } }, text: string) {
  const tableNames = [];
  for (const { name } of await database.selectRows("SELECT name FROM pragma_table_list WHERE type = 'table'")) {
    if (JSON.stringify(await database.selectRows(`SELECT * FROM ${name}`)).includes(text)) tableNames.push(name);
  }
  return tableNames;
}
