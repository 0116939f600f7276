import type { Schemas } from "./schemas";

/** The API answered with its error body. Translate `code`; `message` is for developers. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly status: number;
  readonly code: string;
  readonly details: unknown;

  constructor(status: number, detail: Schemas["ErrorDetail"]) {
    super(detail.message);
    this.status = status;
    this.code = detail.code;
    this.details = detail.details;
  }
}

/** No answer from the API arrived, so the request may or may not have been processed. */
export class NetworkError extends Error {
  override readonly name = "NetworkError";
  readonly code: "offline" | "timeout" | "aborted" | "unexpected_response";

  constructor(code: NetworkError["code"], message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function isApiError(error: unknown): error is ApiError {
  return error instanceof ApiError;
}

export function isNetworkError(error: unknown): error is NetworkError {
  return error instanceof NetworkError;
}

/** Returns true when the API refused the request itself, so that sending it again cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  return isApiError(error) && error.status < 500 && error.status !== 401 && error.status !== 429;
}
