import type { SqlConnection, SqlReader } from "../../../platform/sql/SqlDatabase";
import type { DataContext } from "../../../runtime/DataContext";
import { RuleError } from "../../../runtime/RuleError";
import {
  MAX_PROJECT_COUNT,
  type Project,
  type ProjectContent,
  type ProjectDetails,
  type ProjectStatus,
} from "../lib/project";
import type { ProjectChange } from "../lib/projectChanges";
import { findUnusedName, getNameKey, normalizeText } from "../lib/projectTexts";
import { deleteUnsentChange, hasSentChange, type OwnerContext, queueProjectChange } from "./projectQueue";
import { countProjects, deleteProjectRows, readProjectNames, requireProject, storeProject } from "./projectRows";
import { editProject, markAsEdited, saveProjectEdit, writeProjects } from "./saveProjectEdit";

export type NewProject = Pick<ProjectDetails, "name"> & Partial<Pick<ProjectDetails, "clientName">>;

async function validateNewName(reader: SqlReader, ownerId: string, name: string): Promise<void> {
  if (name === "") throw new RuleError("project_name_required", "name must not be blank");
  const usedKeys = (await readProjectNames(reader, ownerId)).map(getNameKey);
  if (usedKeys.includes(getNameKey(name))) throw new RuleError("project_name_taken", `name "${name}" is in use`);
}

async function validateProjectCount(reader: SqlReader, ownerId: string): Promise<void> {
  if ((await countProjects(reader, ownerId)) >= MAX_PROJECT_COUNT) {
    throw new RuleError("project_limit_reached", `ownerId ${ownerId} can have at most ${MAX_PROJECT_COUNT} projects`);
  }
}

async function insertContent(
  transaction: SqlConnection,
  context: OwnerContext,
  content: ProjectContent,
  action: ProjectChange,
): Promise<string> {
  const project: Project = {
    id: context.services.crypto.createUuid(),
    content,
    isDeleted: false,
    revision: 0,
    isShared: false,
    updatedAt: new Date().toISOString(),
    syncState: "local",
    baseContent: null,
    serverCopy: null,
  };
  await saveProjectEdit(transaction, context, project, { action });
  return project.id;
}

/** Creates an empty draft within the caller's transaction and returns its ID. */
export async function insertProject(
  transaction: SqlConnection,
  context: OwnerContext,
  fields: NewProject,
): Promise<string> {
  const name = normalizeText("name", fields.name);
  const clientName = normalizeText("clientName", fields.clientName ?? "");
  await validateProjectCount(transaction, context.ownerId);
  await validateNewName(transaction, context.ownerId, name);
  const content: ProjectContent = { name, clientName, site: "", notes: "", status: "draft", items: [] };
  return insertContent(transaction, context, content, { kind: "created" });
}

export function createProject(context: DataContext, fields: NewProject): Promise<string> {
  return writeProjects(context, (transaction) => insertProject(transaction, context, fields));
}

/** Stores source as a new project under an unused name and returns its ID. */
export async function insertDuplicate(
  transaction: SqlConnection,
  context: OwnerContext,
  source: ProjectContent,
): Promise<string> {
  const name = findUnusedName(source.name, await readProjectNames(transaction, context.ownerId));
  const items = source.items.map((item) => ({ ...item, id: context.services.crypto.createUuid() }));
  const action = { kind: "duplicated", sourceName: source.name } as const;
  return insertContent(transaction, context, { ...source, name, items }, action);
}

export function duplicateProject(context: DataContext, projectId: string): Promise<string> {
  return writeProjects(context, async (transaction) => {
    await validateProjectCount(transaction, context.ownerId);
    const { content } = await requireProject(transaction, context.ownerId, projectId);
    return insertDuplicate(transaction, context, { ...content, status: "draft" });
  });
}

export function setProjectDetail(
  context: DataContext,
  { projectId, field, text }: { projectId: string; field: keyof ProjectDetails; text: string },
): Promise<void> {
  const value = normalizeText(field, text);
  return editProject(context, projectId, async (content, transaction) => {
    if (field === "name" && getNameKey(value) !== getNameKey(content.name)) {
      await validateNewName(transaction, context.ownerId, value);
      // The project moves to the end of the queue, behind the change that may have released this name.
      await deleteUnsentChange(transaction, context.ownerId, projectId);
    }
    return { [field]: value };
  });
}

export function setProjectStatus(
  context: DataContext,
  { projectId, status }: { projectId: string; status: ProjectStatus },
): Promise<void> {
  return editProject(context, projectId, () => ({ status }));
}

export function deleteProject(context: DataContext, projectId: string): Promise<void> {
  const { ownerId } = context;
  return writeProjects(context, async (transaction) => {
    const project = await requireProject(transaction, ownerId, projectId);
    const isUnknownToServer = project.revision === 0 && !(await hasSentChange(transaction, ownerId, projectId));
    if (isUnknownToServer && !project.serverCopy) return deleteProjectRows(transaction, ownerId, projectId);

    await storeProject(transaction, ownerId, { ...markAsEdited(project), isDeleted: true, syncState: "local" });
    await queueProjectChange(transaction, context, projectId);
  });
}
