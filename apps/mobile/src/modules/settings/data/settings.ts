import type { Language } from "@luxkontor/i18n";

import { DEVICE_OWNER_ID } from "../../../database/owners";
import { defineStoredValue } from "../../../database/storedValue";
import type { DataContext } from "../../../runtime/DataContext";

export interface Settings {
  language: Language;
  analyticsConsent: boolean;
  isOnboardingComplete: boolean;
}

const storedSettings = defineStoredValue<Partial<Settings>>("settings");

export async function readSettings({ database, services }: DataContext): Promise<Settings> {
  const defaults = { language: services.device.language, analyticsConsent: false, isOnboardingComplete: false };
  return { ...defaults, ...(await storedSettings.readValue(database, DEVICE_OWNER_ID)) };
}

export async function updateSettings(context: DataContext, changes: Partial<Settings>): Promise<void> {
  await context.writeData(["settings"], async (transaction) => {
    const settings = await storedSettings.readValue(transaction, DEVICE_OWNER_ID);
    await storedSettings.writeValue(transaction, DEVICE_OWNER_ID, { ...settings, ...changes });
  });
}
