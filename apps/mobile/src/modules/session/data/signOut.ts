import { countUnsyncedRecords } from "../../../database/changeQueue";
import { type AppRuntime, getCurrentContext } from "../../../runtime/AppRuntime";
import type { DataContext } from "../../../runtime/DataContext";
import { endUserSession } from "../../auth/data/currentUser";
import { readTokens } from "../../auth/data/tokens";
import { readCheckoutAttempt } from "../../cart/data/checkoutAttempt";
import { PROFILE_CHANGE_KIND, readQueuedProfileFields } from "../../settings/data/profileChanges";
import { queueLogout } from "./pendingLogouts";

/** What the device would lose by signing out now. */
export interface SignOutRisks {
  unsyncedRecordCount: number;
  hasUnresolvedCheckout: boolean;
}

export async function readSignOutRisks(context: DataContext): Promise<SignOutRisks> {
  return {
    unsyncedRecordCount: await countUnsyncedRecords(context.database, context.ownerId, PROFILE_CHANGE_KIND),
    hasUnresolvedCheckout: (await readCheckoutAttempt(context))?.outcome.status === "pending",
  };
}

/** Erases the user from the device at once. The server's login session ends as soon as there is a connection. */
export function signOut(runtime: AppRuntime): Promise<void> {
  return runtime.sessionMutex.runExclusive(async () => {
    const { database, requestSync, services, user } = getCurrentContext(runtime);
    if (!user) return;

    const tokens = await readTokens(services.secureStorage, user.id);
    const isConsentWithdrawn = (await readQueuedProfileFields(database, user.id)).analyticsConsent === false;
    if (tokens) await queueLogout(services, { refreshToken: tokens.refreshToken, isConsentWithdrawn });
    await endUserSession(runtime, "signedOut");
    requestSync("logouts");
  });
}
