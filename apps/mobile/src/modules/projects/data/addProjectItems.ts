import type { SqlConnection } from "../../../platform/sql/SqlDatabase";
import type { DataContext } from "../../../runtime/DataContext";
import { mergeItems, resolveRoom } from "../lib/projectItems";
import type { ProjectLine } from "../lib/project";
import { readLineVariants, requireVariant } from "./lineVariants";
import { insertProject } from "./projectEdits";
import type { OwnerContext } from "./projectQueue";
import { requireProject } from "./projectRows";
import { saveProjectEdit, writeProjects } from "./saveProjectEdit";

/** projectId selects an existing project, and name creates a new one. */
export type ProjectAddition = { room: string | null; lines: ProjectLine[] } & (
  { projectId: string } | { name: string }
);

/**
 * Adds all lines at today's prices within the caller's transaction, or throws a RuleError and adds none.
 * The caller writes the topic "projects" and then requests the sync "projects". Returns the project's ID.
 */
export async function mergeIntoProject(
  transaction: SqlConnection,
  context: OwnerContext,
  addition: ProjectAddition,
): Promise<string> {
  const projectId = "projectId" in addition ? addition.projectId : await insertProject(transaction, context, addition);
  const project = await requireProject(transaction, context.ownerId, projectId);
  const variants = await readLineVariants(transaction, context.ownerId, addition.lines);
  const room = resolveRoom(project.content.items, addition.room);
  const newItems = addition.lines.map(({ variantId, quantity }) => ({
    id: context.services.crypto.createUuid(),
    variantId,
    quantity,
    room,
    unitPriceSnapshot: requireVariant(variants, variantId).price.unitCents,
  }));
  await saveProjectEdit(transaction, context, project, { items: mergeItems(project.content.items, newItems) });
  return projectId;
}

export function addProjectItems(context: DataContext, addition: ProjectAddition): Promise<string> {
  return writeProjects(context, (transaction) => mergeIntoProject(transaction, context, addition));
}
