import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

import type { SecureStorage } from "./SecureStorage";

// The default accessibility makes a value unreadable for a background task on a locked iPhone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const expoSecureStorage: SecureStorage = {
  readValue: (key) => getItemAsync(key, OPTIONS),
  writeValue: (key, value) => setItemAsync(key, value, OPTIONS),
  deleteValue: (key) => deleteItemAsync(key, OPTIONS),
};
