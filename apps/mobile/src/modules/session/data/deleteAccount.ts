import { type AppRuntime, getCurrentContext } from "../../../runtime/AppRuntime";
import { handleRevokedSession } from "../../auth/data/currentUser";

/** Deletes the account on the server and the device. After a lost response, the next request erases the device. */
export async function deleteAccount(runtime: AppRuntime): Promise<void> {
  const { api, ownerId, requestSync } = getCurrentContext(runtime);
  try {
    await api.DELETE("/me");
  } catch (error) {
    // The request that notices the end of the session first reports the outcome, and aborts the other requests.
    await runtime.sessionMutex.waitForUnlock();
    if (!getCurrentContext(runtime).user) return;
    requestSync("account");
    throw error;
  }
  await handleRevokedSession(runtime, ownerId, "deleted");
}
