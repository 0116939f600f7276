import type { SecureStorage } from "../../apps/mobile/src/platform/secureStorage/SecureStorage";

export class FakeSecureStorage implements SecureStorage {
  readonly values = new Map<string, string>();

  async readValue(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async writeValue(key: string, value: string): Promise<void> {
    this.values.set(key, value);
  }

  async deleteValue(key: string): Promise<void> {
    this.values.delete(key);
  }
}
