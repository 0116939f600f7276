import type { SqlConnection } from "../../../platform/sql/SqlDatabase";
import type { DataContext } from "../../../runtime/DataContext";
import type { Project, ProjectCopy } from "../lib/project";
import { rebaseProject } from "../lib/reconcileProject";
import { insertDuplicate } from "./projectEdits";
import { deleteUnsentChange } from "./projectQueue";
import { findProject, requireProject, storeProject } from "./projectRows";
import { saveProjectEdit, writeProjects } from "./saveProjectEdit";
import { adoptServerCopy } from "./storeServerCopy";

/** both keeps the server's copy, and the local one as a new project. */
export type ConflictResolution = "local" | "server" | "both";

async function keepLocalCopy(
  transaction: SqlConnection,
  context: DataContext,
  project: Project,
  serverCopy: ProjectCopy,
): Promise<void> {
  if (serverCopy.isDeleted) {
    // The deletion erased the server's history, so all events are sent again.
    const sql = "UPDATE project_events SET is_synced = 0 WHERE owner_id = ? AND project_id = ?";
    await transaction.runStatement(sql, [context.ownerId, project.id]);
  }
  const action = { kind: "conflictResolved" } as const;
  await saveProjectEdit(transaction, context, rebaseProject(project, serverCopy), { action });
}

async function keepServerCopy(transaction: SqlConnection, ownerId: string, serverCopy: ProjectCopy): Promise<void> {
  const sql = "DELETE FROM project_events WHERE owner_id = ? AND project_id = ? AND is_synced = 0";
  await transaction.runStatement(sql, [ownerId, serverCopy.id]);
  await deleteUnsentChange(transaction, ownerId, serverCopy.id);
  await adoptServerCopy(transaction, ownerId, serverCopy);
}

export function resolveConflict(
  context: DataContext,
  { projectId, resolution }: { projectId: string; resolution: ConflictResolution },
): Promise<void> {
  return writeProjects(context, async (transaction) => {
    const project = await findProject(transaction, context.ownerId, projectId);
    // A sync can end the conflict while the user decides.
    if (project?.syncState !== "conflict" || !project.serverCopy) return;

    if (resolution === "local") return keepLocalCopy(transaction, context, project, project.serverCopy);
    await keepServerCopy(transaction, context.ownerId, project.serverCopy);
    if (resolution === "both" && !project.isDeleted) await insertDuplicate(transaction, context, project.content);
  });
}

export function retryRejectedProject(context: DataContext, projectId: string): Promise<void> {
  return writeProjects(context, async (transaction) => {
    const project = await requireProject(transaction, context.ownerId, projectId);
    if (project.syncState !== "rejected") return;
    await storeProject(transaction, context.ownerId, { ...project, syncState: "local" });
  });
}
