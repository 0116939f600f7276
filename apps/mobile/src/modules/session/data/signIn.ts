import { ApiError, NetworkError, readBody } from "@luxkontor/api-client";

import type { LinkService } from "../../../platform/links/LinkService";
import { type AppRuntime, getCurrentContext } from "../../../runtime/AppRuntime";
import { readSettings } from "../../settings/data/settings";
import { createAuthorizationRequest, deleteAuthorizationRequests, findCodeVerifier } from "./authorizationRequests";
import { startUserSession } from "./startUserSession";

export type AuthPage = "sign-in" | "register";

const getRedirectUri = (links: LinkService): string => links.createAppUrl("auth");

const convertToBase64Url = (base64: string): string =>
  base64.replaceAll("+", "-").replaceAll("/", "_").replaceAll("=", "");

export function isSignInRedirect(links: LinkService, url: string): boolean {
  return url.startsWith(`${getRedirectUri(links)}?`);
}

/**
 * Exchanges the code in redirectUrl and starts its user's session. It does nothing while a user is signed in, because
 * Android delivers one redirect to both the auth session and the link listener.
 */
export function completeSignIn(runtime: AppRuntime, redirectUrl: string): Promise<void> {
  return runtime.sessionMutex.runExclusive(async () => {
    const { api, services, user } = getCurrentContext(runtime);
    if (user) return;

    const { searchParams } = new URL(redirectUrl);
    const code = searchParams.get("code");
    const codeVerifier = await findCodeVerifier(services, searchParams.get("state"));
    if (!code || !codeVerifier) {
      const message = "redirectUrl must have a code and the state of an unexpired request from this device";
      throw new ApiError(400, { code: "invalid_authorization_code", message });
    }
    await startUserSession(runtime, await readBody(api.POST("/auth/login", { body: { code, codeVerifier } })));
    await deleteAuthorizationRequests(services);
  });
}

/** Runs the authorization code flow from page. When the user closes the page, it resolves with nobody signed in. */
export async function signIn(runtime: AppRuntime, page: AuthPage = "sign-in"): Promise<void> {
  const { services, store } = runtime;
  if (!store.getState().isConnected) throw new NetworkError("offline", `page ${page} requires a connection`);

  const { state, codeVerifier } = await createAuthorizationRequest(services);
  const codeChallenge = convertToBase64Url(await services.crypto.computeSha256(codeVerifier));
  const redirectUri = getRedirectUri(services.links);
  const { language } = await readSettings(runtime);

  const query = new URLSearchParams({ redirectUri, codeChallenge, state, language }).toString();
  const redirectUrl = await services.browser.openAuthSession(`${services.apiUrl}/auth/${page}?${query}`, redirectUri);
  if (redirectUrl !== null) await completeSignIn(runtime, redirectUrl);
}
