import type { ProjectTarget } from "../../../navigation/routes";
import type { SqlConnection } from "../../../platform/sql/SqlDatabase";
import type { DataContext } from "../../../runtime/DataContext";
import { mergeItems, resolveRoom } from "../lib/projectItems";
import type { ProjectLine } from "../lib/project";
import { readLineVariants, requireVariant } from "./lineVariants";
import { insertProject } from "./projectEdits";
import type { OwnerContext } from "./projectQueue";
import { requireProject } from "./projectRows";
import { saveProjectEdit, writeProjects } from "./saveProjectEdit";

export interface ProjectAddition extends ProjectTarget {
  lines: ProjectLine[];
}

/**
 * Adds all lines at today's prices within the caller's transaction, or throws a RuleError and adds none.
 * The caller writes the topic "projects" and then requests the sync "projects".
 */
export async function mergeIntoProject(
  transaction: SqlConnection,
  context: OwnerContext,
  addition: ProjectAddition,
): Promise<void> {
  const project = await requireProject(transaction, context.ownerId, addition.projectId);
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
}

export function addProjectItems(context: DataContext, addition: ProjectAddition): Promise<void> {
  return writeProjects(context, (transaction) => mergeIntoProject(transaction, context, addition));
}

/** Creates a project that holds lines and returns its ID. */
export function createProjectWithItems(
  context: DataContext,
  { name, room, lines }: Omit<ProjectAddition, "projectId"> & { name: string },
): Promise<string> {
  return writeProjects(context, async (transaction) => {
    const projectId = await insertProject(transaction, context, { name });
    await mergeIntoProject(transaction, context, { projectId, room, lines });
    return projectId;
  });
}
