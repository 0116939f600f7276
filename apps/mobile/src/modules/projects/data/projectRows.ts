import { insertRows } from "../../../database/insertRows";
import type { SqlConnection, SqlReader } from "../../../platform/sql/SqlDatabase";
import { RuleError } from "../../../runtime/RuleError";
import { calculateNetCents, isProjectVisible, type Project, type ProjectStatus, type SyncState } from "../lib/project";
import { deleteUnsentChange } from "./projectQueue";

export interface ProjectSummary {
  id: string;
  name: string;
  clientName: string;
  status: ProjectStatus;
  itemCount: number;
  netCents: number;
  updatedAt: string;
  syncState: SyncState;
}

/** Returns the most recently changed project first, and archived projects last. */
export function readProjectSummaries(reader: SqlReader, ownerId: string, limit = -1): Promise<ProjectSummary[]> {
  return reader.selectRows(
    `SELECT id, name, client_name AS clientName, status, item_count AS itemCount, net_cents AS netCents,
            updated_at AS updatedAt, sync_state AS syncState
     FROM projects WHERE owner_id = ? AND is_visible ORDER BY status = 'archived', updated_at DESC, name LIMIT ?`,
    [ownerId, limit],
  );
}

export async function readProjectNames(reader: SqlReader, ownerId: string): Promise<string[]> {
  return (await readProjectSummaries(reader, ownerId)).map((project) => project.name);
}

export async function countProjects(reader: SqlReader, ownerId: string): Promise<number> {
  const sql = "SELECT count(*) AS projectCount FROM projects WHERE owner_id = ? AND is_visible";
  const [row] = await reader.selectRows<{ projectCount: number }>(sql, [ownerId]);
  return row?.projectCount ?? 0;
}

/** Also returns a deleted project whose deletion the server has not acknowledged. */
export async function findProject(reader: SqlReader, ownerId: string, projectId: string): Promise<Project | null> {
  const sql = "SELECT json FROM projects WHERE owner_id = ? AND id = ?";
  const [row] = await reader.selectRows<{ json: string }>(sql, [ownerId, projectId]);
  return row ? (JSON.parse(row.json) as Project) : null;
}

export async function requireProject(reader: SqlReader, ownerId: string, projectId: string): Promise<Project> {
  const project = await findProject(reader, ownerId, projectId);
  if (!project || project.isDeleted) throw new RuleError("not_found", `projectId ${projectId} does not exist`);
  return project;
}

export async function storeProject(transaction: SqlConnection, ownerId: string, project: Project): Promise<void> {
  const { name, clientName, status, items } = project.content;
  const columns = {
    name,
    client_name: clientName,
    status,
    item_count: items.length,
    net_cents: calculateNetCents(items),
    updated_at: project.updatedAt,
    sync_state: project.syncState,
    is_visible: isProjectVisible(project),
    json: JSON.stringify(project),
  };
  const assignments = Object.keys(columns).map((column) => `${column} = excluded.${column}`);
  const row = { owner_id: ownerId, id: project.id, ...columns };
  await insertRows(transaction, "projects", [row], `DO UPDATE SET ${assignments.join()}`);
}

/** Removes the project from this device only. */
export async function deleteProjectRows(transaction: SqlConnection, ownerId: string, projectId: string): Promise<void> {
  const key = [ownerId, projectId];
  await transaction.runStatement("DELETE FROM projects WHERE owner_id = ? AND id = ?", key);
  await transaction.runStatement("DELETE FROM project_events WHERE owner_id = ? AND project_id = ?", key);
  await deleteUnsentChange(transaction, ownerId, projectId);
}
