import createClient, { type Client } from "openapi-fetch";

import { createAuthenticatedTransport, type TokenStore } from "./authenticatedTransport";
import type { paths } from "./generated/schema";
import { createTransport, type TransportOptions } from "./transport";

const DEFAULT_TIMEOUT_MS = 8000;

/** Every method rejects with an ApiError or a NetworkError instead of returning `error`. */
export type ApiClient = Client<paths>;

export interface ApiClientOptions extends Omit<TransportOptions, "timeoutMs"> {
  baseUrl: string;
  timeoutMs?: number;
  /** Absent for a guest. */
  tokenStore?: TokenStore;
}

export function createApiClient({ baseUrl, tokenStore, timeoutMs, ...options }: ApiClientOptions): ApiClient {
  const transport = createTransport({ ...options, timeoutMs: timeoutMs ?? DEFAULT_TIMEOUT_MS });
  const sendRequest = tokenStore ? createAuthenticatedTransport(transport, baseUrl, tokenStore) : transport;
  return createClient<paths>({
    baseUrl,
    fetch: async (request) =>
      sendRequest({
        method: request.method,
        url: request.url,
        body: (await request.text()) || undefined,
        authorization: request.headers.get("Authorization"),
      }),
  });
}

/** Returns the body of a call: `await readBody(api.GET("/me"))`. */
export async function readBody<Body>(call: Promise<{ data?: Body }>): Promise<Body> {
  // The client rejects on every failure, so a resolved call has its data.
  return (await call).data as Body;
}
