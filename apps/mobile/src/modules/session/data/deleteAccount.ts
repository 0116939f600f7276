import { type AppRuntime, getCurrentContext } from "../../../runtime/AppRuntime";
import type { DataContext } from "../../../runtime/DataContext";
import { handleRevokedSession } from "../../auth/data/currentUser";
import { storedDeletionRequestTime } from "../../auth/data/deletionRequest";

async function requestDeletion({ api, ownerId, runSync, writeData }: DataContext): Promise<void> {
  // This proves that the session is valid, so that a 401 from now on means that the account is deleted.
  await runSync("account");
  await writeData([], (transaction) => storedDeletionRequestTime.writeValue(transaction, ownerId, Date.now()));
  await api.DELETE("/me");
}

/** Deletes the account on the server and the device. After a lost response, the next request erases the device. */
export async function deleteAccount(runtime: AppRuntime): Promise<void> {
  const context = getCurrentContext(runtime);
  try {
    await requestDeletion(context);
    await handleRevokedSession(runtime, context.ownerId);
  } catch (error) {
    // When another request notices the end of the session first, it aborts this one and reports the outcome itself.
    await runtime.sessionMutex.waitForUnlock();
    if (!getCurrentContext(runtime).user) return;
    context.requestSync("account");
    throw error;
  }
}
