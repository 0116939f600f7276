import type { Schemas } from "@luxkontor/api-client";

import { defineChangeQueue, type QueuedChange } from "../../../database/changeQueue";
import type { SqlConnection, SqlReader } from "../../../platform/sql/SqlDatabase";
import type { DataContext } from "../../../runtime/DataContext";

type ProfileFields = Partial<Pick<Schemas["UserResponse"], "analyticsConsent" | "language">>;

export const PROFILE_CHANGE_KIND = "profile";
export const profileQueue = defineChangeQueue<ProfileFields>(PROFILE_CHANGE_KIND);

/** Queues fields for the server's profile. A guest has no profile, so nothing is queued. */
export async function queueProfileChange(
  transaction: SqlConnection,
  { services, user }: Pick<DataContext, "services" | "user">,
  fields: ProfileFields,
): Promise<void> {
  if (!user) return;
  const change = { changeId: services.crypto.createUuid(), recordId: user.id, payload: fields };
  await profileQueue.saveChange(transaction, user.id, change);
}

/** Returns the newest value of each field, so that a consent that was withdrawn again is never sent. */
export function mergeProfileChanges(changes: QueuedChange<ProfileFields>[]): ProfileFields {
  return changes.reduce<ProfileFields>((fields, change) => ({ ...fields, ...change.payload }), {});
}

export async function readQueuedProfileFields(reader: SqlReader, userId: string): Promise<ProfileFields> {
  return mergeProfileChanges(await profileQueue.listChanges(reader, userId));
}
