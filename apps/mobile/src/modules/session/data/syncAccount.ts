import { readBody } from "@luxkontor/api-client";

import type { AppRuntime } from "../../../runtime/AppRuntime";
import type { DataContext } from "../../../runtime/DataContext";
import { storeProfileConsent } from "../../analytics/data/consent";
import { updateCurrentUser } from "../../auth/data/currentUser";
import { mergeProfileChanges, profileQueue } from "../../settings/data/profileChanges";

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
  });
  await updateCurrentUser({ store }, profile);
}
