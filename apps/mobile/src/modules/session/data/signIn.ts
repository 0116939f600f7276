import { readBody } from "@luxkontor/api-client";

import { type AppRuntime, getCurrentContext } from "../../../runtime/AppRuntime";
import type { DataContext } from "../../../runtime/DataContext";
import type { TokenPair } from "../../auth/data/tokens";
import { readSettings } from "../../settings/data/settings";
import { startUserSession } from "./startUserSession";

const convertToBase64Url = (base64: string): string =>
  base64.replaceAll("+", "-").replaceAll("/", "_").replaceAll("=", "");

/** Runs the authorization code flow with PKCE. Resolves with null when the user closes the sign-in page. */
async function requestTokens(context: DataContext): Promise<TokenPair | null> {
  const { apiUrl, browser, crypto, links } = context.services;
  const codeVerifier = crypto.createUuid() + crypto.createUuid();
  const codeChallenge = convertToBase64Url(await crypto.computeSha256(codeVerifier));
  const state = crypto.createUuid();
  const redirectUri = links.createAppUrl("auth");
  const { language } = await readSettings(context);

  const query = new URLSearchParams({ redirectUri, codeChallenge, state, language });
  const resultUrl = await browser.openAuthSession(`${apiUrl}/auth/sign-in?${query.toString()}`, redirectUri);
  if (resultUrl === null) return null;

  const { searchParams } = new URL(resultUrl);
  const code = searchParams.get("code");
  if (!code || searchParams.get("state") !== state) throw new Error("the redirect lacks a code or has another state");
  return readBody(context.api.POST("/auth/login", { body: { code, codeVerifier } }));
}

/** Resolves with false when the user closes the sign-in page. */
export async function signIn(runtime: AppRuntime): Promise<boolean> {
  const tokens = await requestTokens(getCurrentContext(runtime));
  if (tokens) await startUserSession(runtime, tokens);
  return tokens !== null;
}
