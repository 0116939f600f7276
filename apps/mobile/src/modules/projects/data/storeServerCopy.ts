import type { SqlConnection } from "../../../platform/sql/SqlDatabase";
import type { ProjectCopy } from "../lib/project";
import { createSyncedProject, reconcileProject } from "../lib/reconcileProject";
import { hasSentChange } from "./projectQueue";
import { deleteProjectRows, findProject, storeProject } from "./projectRows";

/** Overwrites the local copy. */
export function adoptServerCopy(transaction: SqlConnection, ownerId: string, serverCopy: ProjectCopy): Promise<void> {
  if (serverCopy.isDeleted) return deleteProjectRows(transaction, ownerId, serverCopy.id);
  return storeProject(transaction, ownerId, createSyncedProject(serverCopy));
}

/** Stores a copy that the server sent, without overwriting an unsynced change. */
export async function storeServerCopy(
  transaction: SqlConnection,
  ownerId: string,
  serverCopy: ProjectCopy,
): Promise<void> {
  const storedProject = await findProject(transaction, ownerId, serverCopy.id);
  if (!storedProject || storedProject.syncState === "synced") return adoptServerCopy(transaction, ownerId, serverCopy);

  let project = { ...storedProject, isShared: serverCopy.isShared };
  if (serverCopy.revision !== project.revision) {
    // serverCopy may be the result of the sent change, so it is reconciled only after that has been answered.
    const isAwaitingResponse = await hasSentChange(transaction, ownerId, project.id);
    project = isAwaitingResponse ? { ...project, serverCopy } : reconcileProject(project, serverCopy);
  }
  await storeProject(transaction, ownerId, project);
}
