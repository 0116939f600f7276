import { ApiError, isApiError } from "./errors";
import type { Schemas } from "./schemas";
import type { Transport } from "./transport";

type TokenPair = Schemas["TokenPair"];

export interface TokenStore {
  /** Resolves with null when no tokens are stored, and rejects when the storage cannot be read. */
  readTokens(): Promise<TokenPair | null>;
  writeTokens(tokens: TokenPair): Promise<void>;
  /** Called with the invalid_refresh_token error that has ended the session. */
  onSessionExpired(error: ApiError): Promise<void>;
}

/** Adds the bearer token. A 401 causes one refresh, shared by concurrent requests, and one retry. */
export function createAuthenticatedTransport(sendRequest: Transport, baseUrl: string, store: TokenStore): Transport {
  let pendingRefresh: Promise<TokenPair> | null = null;

  async function requireTokens(): Promise<TokenPair> {
    const tokens = await store.readTokens();
    if (!tokens) throw new ApiError(401, { code: "invalid_refresh_token", message: "no refreshToken is stored" });
    return tokens;
  }

  async function refreshTokens(rejectedTokens: TokenPair): Promise<TokenPair> {
    const storedTokens = await requireTokens();
    if (storedTokens.refreshToken !== rejectedTokens.refreshToken) return storedTokens;

    const body: Schemas["RefreshTokenRequest"] = { refreshToken: storedTokens.refreshToken };
    const response = await sendRequest({
      method: "POST",
      url: `${baseUrl}/auth/refresh`,
      body: JSON.stringify(body),
      authorization: null,
    });
    const tokens = (await response.json()) as TokenPair;
    await store.writeTokens(tokens);
    return tokens;
  }

  const sendWithRefresh: Transport = async (request) => {
    const tokens = await requireTokens();
    try {
      return await sendRequest({ ...request, authorization: `Bearer ${tokens.accessToken}` });
    } catch (error) {
      if (!isApiError(error) || error.status !== 401) throw error;
    }
    pendingRefresh ??= refreshTokens(tokens).finally(() => {
      pendingRefresh = null;
    });
    return sendRequest({ ...request, authorization: `Bearer ${(await pendingRefresh).accessToken}` });
  };

  return async (request) => {
    try {
      return await sendWithRefresh(request);
    } catch (error) {
      if (isApiError(error) && error.code === "invalid_refresh_token") await store.onSessionExpired(error);
      throw error;
    }
  };
}
