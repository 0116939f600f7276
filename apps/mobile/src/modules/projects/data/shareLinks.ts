import { readBody } from "@luxkontor/api-client";

import type { DataContext } from "../../../runtime/DataContext";
import { RuleError } from "../../../runtime/RuleError";
import { requireProject, storeProject } from "./projectRows";
import { writeProjects } from "./saveProjectEdit";

function storeIsShared(context: DataContext, projectId: string, isShared: boolean): Promise<void> {
  return writeProjects(context, async (transaction) => {
    const project = await requireProject(transaction, context.ownerId, projectId);
    await storeProject(transaction, context.ownerId, { ...project, isShared });
  });
}

/** Hands the project's link to the share sheet. It syncs first, so that the link shows what the user sees. */
export async function shareProjectLink(context: DataContext, projectId: string): Promise<void> {
  await context.runSync("projects");
  const { syncState } = await requireProject(context.database, context.ownerId, projectId);
  if (syncState === "conflict" || syncState === "rejected") {
    throw new RuleError("project_not_synced", `syncState must be synced, got ${syncState}`);
  }
  const { url } = await readBody(context.api.POST("/projects/{id}/share", { params: { path: { id: projectId } } }));
  await storeIsShared(context, projectId, true);
  await context.services.links.shareText(url);
}

export async function revokeProjectLink(context: DataContext, projectId: string): Promise<void> {
  await context.api.DELETE("/projects/{id}/share", { params: { path: { id: projectId } } });
  await storeIsShared(context, projectId, false);
}
