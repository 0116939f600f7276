import { defineChangeQueue } from "../../../database/changeQueue";
import type { SqlConnection, SqlReader } from "../../../platform/sql/SqlDatabase";
import type { DataContext } from "../../../runtime/DataContext";
import type { ProjectContent } from "../lib/project";
import type { ProjectEvent } from "./projectEvents";

export type OwnerContext = Pick<DataContext, "ownerId" | "services">;

/** What one request sends. */
export interface ProjectSnapshot {
  baseRevision: number;
  content: ProjectContent;
  isDeleted: boolean;
  events: ProjectEvent[];
}

/** An unsent change has the payload null. It receives its snapshot when it is first sent, so unsent edits collapse. */
export const projectQueue = defineChangeQueue<ProjectSnapshot | null>("project");

/** Ensures that the project has an unsent change. */
export async function queueProjectChange(
  transaction: SqlConnection,
  { ownerId, services }: OwnerContext,
  projectId: string,
): Promise<void> {
  const changes = await projectQueue.listChanges(transaction, ownerId, projectId);
  if (changes.some((change) => !change.isSent)) return;
  const change = { changeId: services.crypto.createUuid(), recordId: projectId, payload: null };
  await projectQueue.saveChange(transaction, ownerId, change);
}

export async function deleteUnsentChange(
  transaction: SqlConnection,
  ownerId: string,
  projectId: string,
): Promise<void> {
  const changes = await projectQueue.listChanges(transaction, ownerId, projectId);
  const unsentChange = changes.find((change) => !change.isSent);
  if (unsentChange) await projectQueue.deleteChange(transaction, unsentChange.changeId);
}

/** Returns true when the server may have applied a change whose response has not arrived. */
export async function hasSentChange(reader: SqlReader, ownerId: string, projectId: string): Promise<boolean> {
  return (await projectQueue.listChanges(reader, ownerId, projectId)).some((change) => change.isSent);
}
