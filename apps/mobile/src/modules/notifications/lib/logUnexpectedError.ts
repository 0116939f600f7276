import { isApiError, isNetworkError } from "@luxkontor/api-client";

/** Handles the failure of work that nobody waits for. A failed request is expected, and a later sync repeats it. */
export function logUnexpectedError(error: unknown): void {
  if (!isNetworkError(error) && !isApiError(error)) console.warn(error);
}
