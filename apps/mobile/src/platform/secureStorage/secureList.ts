import type { SecureStorage } from "./SecureStorage";

/** A short JSON array in the keychain. An empty list leaves no entry behind. */
export interface SecureList<Item> {
  readItems(storage: SecureStorage): Promise<Item[]>;
  writeItems(storage: SecureStorage, items: Item[]): Promise<void>;
}

export function defineSecureList<Item>(key: string): SecureList<Item> {
  return {
    readItems: async (storage) => JSON.parse((await storage.readValue(key)) ?? "[]") as Item[],
    writeItems: (storage, items) =>
      items.length > 0 ? storage.writeValue(key, JSON.stringify(items)) : storage.deleteValue(key),
  };
}
