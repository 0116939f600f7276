import { isApiError, isNetworkError } from "@luxkontor/api-client";

import { isStorageFullError } from "./errorMessages";

/** Handles the failure of work that nobody awaits. A failed request and full storage are expected and not logged. */
export function logUnexpectedError(error: unknown): void {
  const isExpected = isNetworkError(error) || isApiError(error) || isStorageFullError(error);
  if (!isExpected) console.warn(error);
}
