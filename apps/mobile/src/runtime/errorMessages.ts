import { isApiError, isNetworkError } from "@luxkontor/api-client";
import { isMessageKey, type MessageKey } from "@luxkontor/i18n";

import { RuleError } from "./RuleError";

// Native modules report these conditions only in the message text.
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|out of space|enough space/i;

export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_PATTERN.test(String(error));
}

export function getErrorMessageKey(error: unknown): MessageKey {
  if (isApiError(error) || isNetworkError(error) || error instanceof RuleError) {
    const key = `errors.${error.code}`;
    return isMessageKey(key) ? key : "errors.unknown";
  }
  return isStorageFullError(error) ? "errors.storage_full" : "errors.unknown";
}
