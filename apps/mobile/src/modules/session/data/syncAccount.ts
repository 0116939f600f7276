import { readBody } from "@luxkontor/api-client";

import type { SqlConnection } from "../../../platform/sql/SqlDatabase";
import type { AppRuntime } from "../../../runtime/AppRuntime";
import type { DataContext } from "../../../runtime/DataContext";
import { storeProfileConsent } from "../../analytics/data/consent";
import { updateCurrentUser } from "../../auth/data/currentUser";
import { storedDeletionRequestTime } from "../../auth/data/deletionRequest";
import { mergeProfileChanges, profileQueue } from "../../settings/data/profileChanges";

const MAX_DELETION_DURATION_MS = 60_000;

/** The profile still exists, so a deletion request that the server can no longer be processing has failed. */
async function discardFailedDeletionRequest(transaction: SqlConnection, ownerId: string): Promise<void> {
  const requestTime = await storedDeletionRequestTime.readValue(transaction, ownerId);
  if (requestTime !== null && Date.now() - requestTime > MAX_DELETION_DURATION_MS) {
    await storedDeletionRequestTime.deleteValue(transaction, ownerId);
  }
}

export async function syncAccount(context: DataContext, store: AppRuntime["store"]): Promise<void> {
  const { api, database, ownerId, user, writeData } = context;
  if (!user) return;

  const changes = await profileQueue.listChanges(database, ownerId);
  const profile = await readBody(
    changes.length > 0 ? api.PATCH("/me", { body: mergeProfileChanges(changes) }) : api.GET("/me"),
  );
  await writeData(["analytics"], async (transaction) => {
    for (const { changeId } of changes) await profileQueue.deleteChange(transaction, changeId);
    await storeProfileConsent(transaction, profile);
    await discardFailedDeletionRequest(transaction, ownerId);
  });
  await updateCurrentUser({ store }, profile);
}
