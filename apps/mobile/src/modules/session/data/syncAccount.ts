import { readBody } from "@luxkontor/api-client";

import type { SqlConnection } from "../../../platform/sql/SqlDatabase";
import type { AppRuntime } from "../../../runtime/AppRuntime";
import type { DataContext, User } from "../../../runtime/DataContext";
import { storeAnalyticsConsent } from "../../analytics/data/consent";
import { updateCurrentUser } from "../../auth/data/currentUser";
import { mergeProfileChanges, profileQueue } from "../../settings/data/profileChanges";

/** Applies the consent of the server's profile, unless a newer decision is queued. */
export async function storeProfileConsent(transaction: SqlConnection, profile: User): Promise<void> {
  const queuedFields = mergeProfileChanges(await profileQueue.listChanges(transaction, profile.id));
  await storeAnalyticsConsent(transaction, profile.id, queuedFields.analyticsConsent ?? profile.analyticsConsent);
}

export async function syncAccount(context: DataContext, store: AppRuntime["store"]): Promise<void> {
  const { api, database, ownerId, user, writeData } = context;
  if (!user) return;

  const changes = await profileQueue.listChanges(database, ownerId);
  const profile = await readBody(
    changes.length > 0 ? api.PATCH("/me", { body: mergeProfileChanges(changes) }) : api.GET("/me"),
  );
  await writeData(["account"], async (transaction) => {
    for (const { changeId } of changes) await profileQueue.deleteChange(transaction, changeId);
    await storeProfileConsent(transaction, profile);
  });
  await updateCurrentUser({ store }, profile);
}
