import { GUEST_OWNER_ID } from "../../../database/owners";
import type { AppServices } from "../../../platform/AppServices";
import type { SqlConnection } from "../../../platform/sql/SqlDatabase";
import type { User } from "../../../runtime/DataContext";
import { readAnalyticsConsent, storeProfileConsent } from "../../analytics/data/consent";
import { queueProfileChange } from "../../settings/data/profileChanges";
import { readSettings, storeSettings } from "../../settings/data/settings";

/**
 * Gives the profile the language in which user has just signed in, and completes onboarding. The analytics switch of
 * onboarding is this user's decision. A later guest may be another person, so the profile's consent applies instead.
 */
export async function mergeDeviceSettings(
  transaction: SqlConnection,
  services: AppServices,
  user: User,
): Promise<void> {
  const { language, isOnboardingComplete } = await readSettings({ database: transaction, services });
  if (language !== user.language) await queueProfileChange(transaction, { services, user }, { language });

  if (!isOnboardingComplete) {
    const analyticsConsent = await readAnalyticsConsent(transaction, GUEST_OWNER_ID);
    await queueProfileChange(transaction, { services, user }, { analyticsConsent });
    await storeSettings(transaction, { isOnboardingComplete: true });
  }
  await storeProfileConsent(transaction, user);
}
