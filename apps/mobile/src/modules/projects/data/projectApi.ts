import { type ApiClient, readBody, type Schemas } from "@luxkontor/api-client";

import { parseMoney, serializeMoney } from "../../pricing/lib/money";
import type { ProjectCopy } from "../lib/project";
import type { ProjectSnapshot } from "./projectQueue";

export interface ProjectRequest extends ProjectSnapshot {
  changeId: string;
  projectId: string;
}

export function convertProjectResponse(response: Schemas["ProjectResponse"]): ProjectCopy {
  const { id, name, clientName, site, notes, status, revision, updatedAt } = response;
  const items = response.items.map((item) => ({
    id: item.id,
    variantId: item.variantId,
    quantity: item.quantity,
    room: item.room ?? null,
    unitPriceSnapshot: parseMoney(item.unitPriceSnapshot),
  }));
  return {
    id,
    content: { name, clientName, site, notes, status, items },
    isDeleted: response.deletedAt !== null,
    isShared: response.shareToken !== null,
    revision,
    updatedAt,
  };
}

/** Returns the server's copy as of this request. */
export async function sendProjectRequest(api: ApiClient, request: ProjectRequest): Promise<ProjectCopy> {
  const { changeId, projectId: id, baseRevision, content, events } = request;
  if (request.isDeleted) {
    const params = { path: { id }, query: { baseRevision, changeId } };
    return convertProjectResponse(await readBody(api.DELETE("/projects/{id}", { params })));
  }
  const items = content.items.map((item) => ({ ...item, unitPriceSnapshot: serializeMoney(item.unitPriceSnapshot) }));
  const body = { changeId, baseRevision, project: { id, ...content, items }, events };
  return convertProjectResponse(await readBody(api.PUT("/projects", { body })));
}
