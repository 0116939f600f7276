import type { Schemas } from "@luxkontor/api-client";

import type { SecureStorage } from "../../../platform/secureStorage/SecureStorage";

export type TokenPair = Schemas["TokenPair"];

// One key per user, so that a request of one owner can never carry another owner's token.
const getStorageKey = (userId: string): string => `tokens.${userId}`;

export async function readTokens(storage: SecureStorage, userId: string): Promise<TokenPair | null> {
  const json = await storage.readValue(getStorageKey(userId));
  return json === null ? null : (JSON.parse(json) as TokenPair);
}

export function writeTokens(storage: SecureStorage, userId: string, tokens: TokenPair): Promise<void> {
  return storage.writeValue(getStorageKey(userId), JSON.stringify(tokens));
}

export function deleteTokens(storage: SecureStorage, userId: string): Promise<void> {
  return storage.deleteValue(getStorageKey(userId));
}
