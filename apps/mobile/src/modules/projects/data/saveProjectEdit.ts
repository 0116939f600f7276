import type { SqlConnection } from "../../../platform/sql/SqlDatabase";
import type { DataContext } from "../../../runtime/DataContext";
import { RuleError } from "../../../runtime/RuleError";
import { MAX_LINE_COUNT } from "../../pricing/lib/limits";
import type { Project, ProjectContent } from "../lib/project";
import { listLoggedChanges, type ProjectChange } from "../lib/projectChanges";
import { createEvents, storeEvents } from "./projectEvents";
import { type OwnerContext, queueProjectChange } from "./projectQueue";
import { requireProject, storeProject } from "./projectRows";

export interface ProjectEdit extends Partial<ProjectContent> {
  /** An event that the changed values do not imply, such as an export. */
  action?: ProjectChange;
}

/** Stores edit, writes an event for each value that it changes, and queues the project for the server. */
export async function saveProjectEdit(
  transaction: SqlConnection,
  context: OwnerContext,
  project: Project,
  { action, ...fields }: ProjectEdit,
): Promise<void> {
  const { ownerId } = context;
  const content = { ...project.content, ...fields };
  if (content.items.length > MAX_LINE_COUNT) {
    const message = `items must have at most ${MAX_LINE_COUNT} entries, got ${content.items.length}`;
    throw new RuleError("project_item_limit", message);
  }
  const changes = [...(action ? [action] : []), ...listLoggedChanges(project.content, content)];
  if (changes.length === 0) return;

  await storeProject(transaction, ownerId, { ...markAsEdited(project), content });
  await storeEvents(transaction, { ownerId, projectId: project.id, isSynced: false }, createEvents(context, changes));
  await queueProjectChange(transaction, context, project.id);
}

export function markAsEdited(project: Project): Project {
  return {
    ...project,
    baseContent: project.syncState === "synced" ? project.content : project.baseContent,
    syncState: project.syncState === "conflict" ? "conflict" : "local",
    updatedAt: new Date().toISOString(),
  };
}

/** Runs task in one transaction, then starts sending what it queued. */
export async function writeProjects<Result>(
  context: DataContext,
  task: (transaction: SqlConnection) => Promise<Result>,
): Promise<Result> {
  const result = await context.writeData(["projects"], task);
  context.requestSync("projects");
  return result;
}

/** Saves the edit that createEdit derives from the stored content. */
export function editProject(
  context: DataContext,
  projectId: string,
  createEdit: (content: ProjectContent, transaction: SqlConnection) => ProjectEdit | Promise<ProjectEdit>,
): Promise<void> {
  return writeProjects(context, async (transaction) => {
    const project = await requireProject(transaction, context.ownerId, projectId);
    await saveProjectEdit(transaction, context, project, await createEdit(project.content, transaction));
  });
}
