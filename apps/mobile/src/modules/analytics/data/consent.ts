import { defineStoredValue } from "../../../database/storedValue";
import type { SqlConnection, SqlReader } from "../../../platform/sql/SqlDatabase";
import type { DataContext, User } from "../../../runtime/DataContext";
import { queueProfileChange, readQueuedProfileFields } from "../../settings/data/profileChanges";

// Stored per owner, so that one person's consent never applies to the next person on the device.
const storedConsent = defineStoredValue<boolean>("analytics.consent");

export async function readAnalyticsConsent(reader: SqlReader, ownerId: string): Promise<boolean> {
  return (await storedConsent.readValue(reader, ownerId)) ?? false;
}

/** A withdrawal also drops the queued events. */
async function storeAnalyticsConsent(
  transaction: SqlConnection,
  ownerId: string,
  analyticsConsent: boolean,
): Promise<void> {
  await storedConsent.writeValue(transaction, ownerId, analyticsConsent);
  if (!analyticsConsent) await transaction.runStatement("DELETE FROM analytics_events WHERE owner_id = ?", [ownerId]);
}

/** Applies the consent of the server's profile, unless a newer decision is queued. */
export async function storeProfileConsent(transaction: SqlConnection, profile: User): Promise<void> {
  const queuedFields = await readQueuedProfileFields(transaction, profile.id);
  await storeAnalyticsConsent(transaction, profile.id, queuedFields.analyticsConsent ?? profile.analyticsConsent);
}

/** Applies the owner's decision on this device at once, and queues it for the profile. */
export async function updateAnalyticsConsent(context: DataContext, analyticsConsent: boolean): Promise<void> {
  await context.writeData(["analytics"], async (transaction) => {
    await storeAnalyticsConsent(transaction, context.ownerId, analyticsConsent);
    await queueProfileChange(transaction, context, { analyticsConsent });
  });
  context.requestSync("account");
}
