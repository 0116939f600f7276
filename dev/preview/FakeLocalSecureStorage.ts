import type { SecureStorage } from "../../apps/mobile/src/platform/secureStorage/SecureStorage";

export class FakeLocalSecureStorage implements SecureStorage {
  async readValue(key: string): Promise<string | null> {
    return localStorage.getItem(key);
  }

  async writeValue(key: string, value: string): Promise<void> {
    localStorage.setItem(key, value);
  }

  async deleteValue(key: string): Promise<void> {
    localStorage.removeItem(key);
  }
}
