import { isApiError, readBody } from "@luxkontor/api-client";

import type { DataContext } from "../../../runtime/DataContext";
import { pullChangeFeed } from "../../../runtime/pullChangeFeed";
import { convertProjectResponse } from "./projectApi";
import { storeEvents } from "./projectEvents";
import { projectQueue } from "./projectQueue";
import { pushProject } from "./pushProject";
import { storeServerCopy } from "./storeServerCopy";

/** Keeps a page of the largest projects within the request timeout. */
const PAGE_SIZE = 5;

function pullProjects(context: DataContext): Promise<void> {
  const { api, ownerId } = context;
  return pullChangeFeed(context, {
    topic: "projects",
    fetchPage: (cursor) => readBody(api.GET("/projects", { params: { query: { cursor, limit: PAGE_SIZE } } })),
    async storeItems(transaction, responses) {
      for (const response of responses) {
        await storeServerCopy(transaction, ownerId, convertProjectResponse(response));
        const sql = "UPDATE projects SET has_new_events = 1 WHERE owner_id = ? AND id = ?";
        await transaction.runStatement(sql, [ownerId, response.id]);
      }
    },
  });
}

async function pullEvents(context: DataContext, projectId: string, cursor: string | null): Promise<void> {
  const { api, ownerId, writeData } = context;
  const params = { path: { id: projectId }, query: { cursor } };
  const page = await readBody(api.GET("/projects/{id}/events", { params })).catch((error: unknown) => {
    // A project that another device has deleted has no history.
    if (isApiError(error) && error.code === "not_found") return { items: [], nextCursor: null, syncCursor: cursor };
    throw error;
  });
  await writeData(["projectEvents"], async (transaction) => {
    await storeEvents(transaction, { ownerId, projectId, isSynced: true }, page.items);
    const sql = "UPDATE projects SET events_cursor = ?, has_new_events = ? WHERE owner_id = ? AND id = ?";
    await transaction.runStatement(sql, [page.syncCursor, Number(page.nextCursor !== null), ownerId, projectId]);
  });
  if (page.nextCursor !== null) await pullEvents(context, projectId, page.nextCursor);
}

/** Sends the queued changes, then pulls the changed projects and their histories. */
export async function syncProjects(context: DataContext): Promise<void> {
  const { database, ownerId, user } = context;
  if (!user) return;

  // One project's failure must not hold back the others, so it is thrown last.
  const pushErrors: unknown[] = [];
  const changes = await projectQueue.listChanges(database, ownerId);
  for (const projectId of new Set(changes.map((change) => change.recordId))) {
    await pushProject(context, projectId).catch((error: unknown) => pushErrors.push(error));
  }

  await pullProjects(context);
  const outdatedHistories = await database.selectRows<{ id: string; cursor: string | null }>(
    "SELECT id, events_cursor AS cursor FROM projects WHERE owner_id = ? AND has_new_events ORDER BY updated_at DESC",
    [ownerId],
  );
  for (const { id, cursor } of outdatedHistories) await pullEvents(context, id, cursor);

  if (pushErrors.length > 0) throw pushErrors[0];
}
