/** The keychain. A key consists of letters, digits, ".", "-" and "_". */
export interface SecureStorage {
  /** Resolves with null when key is absent, and rejects when the keychain cannot be read. */
  readValue(key: string): Promise<string | null>;
  writeValue(key: string, value: string): Promise<void>;
  deleteValue(key: string): Promise<void>;
}
