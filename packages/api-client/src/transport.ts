import { ApiError, NetworkError } from "./errors";
import type { Schemas } from "./schemas";

export type FetchFunction = (url: string, init: RequestInit) => Promise<Response>;

export interface TransportRequest {
  method: string;
  url: string;
  /** JSON text. */
  body?: string;
  /** The value of the Authorization header. */
  authorization: string | null;
}

/** Resolves with a successful, fully received response. Rejects with an ApiError or a NetworkError. */
export type Transport = (request: TransportRequest) => Promise<Response>;

export interface TransportOptions {
  fetch: FetchFunction;
  /** Covers the request and the whole response body. */
  timeoutMs: number;
  /** Aborts the requests in flight and all later ones. */
  signal?: AbortSignal;
  onReachabilityChange?: (isReachable: boolean) => void;
}

interface ReceivedResponse {
  status: number;
  text: string;
}

async function receiveResponse(request: TransportRequest, options: TransportOptions): Promise<ReceivedResponse> {
  const { fetch, timeoutMs, signal } = options;
  const description = `${request.method} ${request.url}`;
  if (signal?.aborted) throw new NetworkError("aborted", `${description} was aborted`);

  const headers: Record<string, string> = { Accept: "application/json" };
  if (request.body) headers["Content-Type"] = "application/json";
  if (request.authorization) headers.Authorization = request.authorization;

  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener("abort", abortRequest);

  let response: Response;
  let text: string;
  try {
    response = await fetch(request.url, {
      method: request.method,
      headers,
      body: request.body,
      credentials: "omit",
      // Following a redirect would send the body, which can hold a refresh token, to another host.
      redirect: "manual",
      signal: controller.signal,
    });
    text = await response.text();
  } catch (cause) {
    if (signal?.aborted) throw new NetworkError("aborted", `${description} was aborted`);
    if (controller.signal.aborted) throw new NetworkError("timeout", `${description} exceeded ${timeoutMs} ms`);
    throw new NetworkError("offline", `${description} could not be sent`, { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abortRequest);
  }

  // A captive portal or a proxy answers in place of the API, typically with HTML.
  if (response.status !== 204 && !response.headers.get("Content-Type")?.includes("application/json")) {
    throw new NetworkError("unexpected_response", `${description} answered ${response.status} without JSON`);
  }
  return { status: response.status, text };
}

function createResponseError({ status, text }: ReceivedResponse): Error {
  const message = `response with status ${status} has no error code`;
  try {
    const { error } = JSON.parse(text) as Partial<Schemas["ErrorResponse"]>;
    return error?.code ? new ApiError(status, error) : new NetworkError("unexpected_response", message);
  } catch (cause) {
    return new NetworkError("unexpected_response", message, { cause });
  }
}

export function createTransport(options: TransportOptions): Transport {
  return async (request) => {
    let response: ReceivedResponse;
    try {
      response = await receiveResponse(request, options);
    } catch (error) {
      if (!options.signal?.aborted) options.onReachabilityChange?.(false);
      throw error;
    }
    options.onReachabilityChange?.(true);
    if (response.status >= 300) throw createResponseError(response);
    return new Response(response.text || null, { status: response.status });
  };
}
