import { type ApiError, isRefusal, type Schemas } from "@luxkontor/api-client";

import type { SqlConnection } from "../../../platform/sql/SqlDatabase";
import type { DataContext } from "../../../runtime/DataContext";
import type { Project, ProjectCopy } from "../lib/project";
import { rebaseProject } from "../lib/reconcileProject";
import { convertProjectResponse, type ProjectRequest, sendProjectRequest } from "./projectApi";
import { readUnsyncedEvents, storeEvents } from "./projectEvents";
import { type OwnerContext, projectQueue, queueProjectChange } from "./projectQueue";
import { deleteProjectRows, findProject, storeProject } from "./projectRows";
import { adoptServerCopy, storeServerCopy } from "./storeServerCopy";

const MAX_EVENTS_PER_REQUEST = 1000;

/** Returns the project's oldest change. Its snapshot is stored first, so that a repeated request is identical. */
async function claimRequest(
  transaction: SqlConnection,
  ownerId: string,
  projectId: string,
): Promise<ProjectRequest | null> {
  const [change] = await projectQueue.listChanges(transaction, ownerId, projectId);
  const project = change && (await findProject(transaction, ownerId, projectId));
  if (!change || project?.syncState !== "local") return null;
  if (change.payload) return { changeId: change.changeId, projectId, ...change.payload };

  const { revision: baseRevision, content, isDeleted } = project;
  const events = await readUnsyncedEvents(transaction, ownerId, projectId, MAX_EVENTS_PER_REQUEST);
  const payload = { baseRevision, content, isDeleted, events };
  await projectQueue.saveChange(transaction, ownerId, { ...change, payload });
  await projectQueue.claimNextChange(transaction, ownerId, projectId);
  return { changeId: change.changeId, projectId, ...payload };
}

async function hasLaterEdit(transaction: SqlConnection, ownerId: string, projectId: string): Promise<boolean> {
  return (await projectQueue.listChanges(transaction, ownerId, projectId)).length > 0;
}

async function storeAcceptance(
  transaction: SqlConnection,
  context: OwnerContext,
  { project, request, result }: { project: Project; request: ProjectRequest; result: ProjectCopy },
): Promise<void> {
  const { ownerId } = context;
  await storeEvents(transaction, { ownerId, projectId: project.id, isSynced: true }, request.events);
  const remainingEvents = await readUnsyncedEvents(transaction, ownerId, project.id, 1);
  if (remainingEvents.length > 0) await queueProjectChange(transaction, context, project.id);

  if (result.isDeleted || !(await hasLaterEdit(transaction, ownerId, project.id))) {
    await adoptServerCopy(transaction, ownerId, result);
  } else {
    // The server may have added a suffix to the name.
    const { name } = project.content.name === request.content.name ? result.content : project.content;
    const localCopy = { ...project, content: { ...project.content, name } };
    await storeProject(transaction, ownerId, rebaseProject(localCopy, result));
  }

  const { serverCopy } = project;
  if (serverCopy && serverCopy.revision > result.revision) await storeServerCopy(transaction, ownerId, serverCopy);
}

async function storeRefusal(
  transaction: SqlConnection,
  context: OwnerContext,
  project: Project,
  error: ApiError,
): Promise<void> {
  const { ownerId } = context;
  const isSuperseded = await hasLaterEdit(transaction, ownerId, project.id);
  // The refused edit stays in the queue, so that it still counts as unsynced.
  await queueProjectChange(transaction, context, project.id);
  if (error.code === "project_conflict") {
    await storeServerCopy(transaction, ownerId, convertProjectResponse(error.details as Schemas["ProjectResponse"]));
  } else if (project.isDeleted && error.code === "not_found") {
    await deleteProjectRows(transaction, ownerId, project.id);
  } else if (!isSuperseded) {
    const rejectedProject: Project = { ...project, isDeleted: false, syncState: "rejected", rejectionCode: error.code };
    await storeProject(transaction, ownerId, rejectedProject);
  }
}

/** Sends the queued changes of one project, until it is synced, in conflict or rejected. */
export async function pushProject(context: DataContext, projectId: string): Promise<void> {
  const { api, ownerId, writeData } = context;
  const claimNextRequest = () => writeData([], (transaction) => claimRequest(transaction, ownerId, projectId));

  async function sendRequest(request: ProjectRequest): Promise<void> {
    const result = await sendProjectRequest(api, request).catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
      return error;
    });
    await writeData(["projects"], async (transaction) => {
      await projectQueue.deleteChange(transaction, request.changeId);
      const project = await findProject(transaction, ownerId, projectId);
      if (!project) return;
      if (isRefusal(result)) await storeRefusal(transaction, context, project, result);
      else await storeAcceptance(transaction, context, { project, request, result });
    });
  }

  for (let request = await claimNextRequest(); request; request = await claimNextRequest()) await sendRequest(request);
}
