import type { Language } from "@luxkontor/i18n";

import { DEVICE_OWNER_ID } from "../../../database/owners";
import { defineStoredValue } from "../../../database/storedValue";
import type { SqlConnection } from "../../../platform/sql/SqlDatabase";
import type { DataContext } from "../../../runtime/DataContext";
import { queueProfileChange } from "./profileChanges";

/** The settings of the device. They stay across sign-in and sign-out. */
export interface Settings {
  language: Language;
  isOnboardingComplete: boolean;
}

const storedSettings = defineStoredValue<Partial<Settings>>("settings");

export async function readSettings(context: Pick<DataContext, "database" | "services">): Promise<Settings> {
  const defaults = { language: context.services.device.language, isOnboardingComplete: false };
  return { ...defaults, ...(await storedSettings.readValue(context.database, DEVICE_OWNER_ID)) };
}

export async function storeSettings(transaction: SqlConnection, changes: Partial<Settings>): Promise<void> {
  const settings = await storedSettings.readValue(transaction, DEVICE_OWNER_ID);
  await storedSettings.writeValue(transaction, DEVICE_OWNER_ID, { ...settings, ...changes });
}

/** A language also goes to the user's profile, where it selects the language of mails and pushes. */
export async function updateSettings(context: DataContext, changes: Partial<Settings>): Promise<void> {
  const { language } = changes;
  await context.writeData(["settings"], async (transaction) => {
    await storeSettings(transaction, changes);
    if (language) await queueProfileChange(transaction, context, { language });
  });
  if (language) context.requestSync("account");
}
