import { defineStoredValue } from "../../../database/storedValue";
import type { SqlConnection, SqlReader } from "../../../platform/sql/SqlDatabase";
import type { DataContext } from "../../../runtime/DataContext";
import { queueProfileChange } from "../../settings/data/profileChanges";

// Stored per owner, so that one person's consent never applies to the next person on the device.
const storedConsent = defineStoredValue<boolean>("analytics.consent");

export async function readAnalyticsConsent(reader: SqlReader, ownerId: string): Promise<boolean> {
  return (await storedConsent.readValue(reader, ownerId)) ?? false;
}

/** A withdrawal also drops the queued events. */
export async function storeAnalyticsConsent(
  transaction: SqlConnection,
  ownerId: string,
  analyticsConsent: boolean,
): Promise<void> {
  await storedConsent.writeValue(transaction, ownerId, analyticsConsent);
  if (!analyticsConsent) await transaction.runStatement("DELETE FROM analytics_events WHERE owner_id = ?", [ownerId]);
}

/** Applies the owner's decision on this device at once, and queues it for the profile. */
export async function updateAnalyticsConsent(context: DataContext, analyticsConsent: boolean): Promise<void> {
  await context.writeData(["account"], async (transaction) => {
    await storeAnalyticsConsent(transaction, context.ownerId, analyticsConsent);
    await queueProfileChange(transaction, context, { analyticsConsent });
  });
  context.requestSync("account");
}
