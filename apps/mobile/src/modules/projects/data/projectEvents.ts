import type { Schemas } from "@luxkontor/api-client";

import { insertRows } from "../../../database/insertRows";
import type { SqlConnection, SqlReader } from "../../../platform/sql/SqlDatabase";
import type { DataContext } from "../../../runtime/DataContext";
import type { ProjectChange } from "../lib/projectChanges";

export type ProjectEvent = Omit<Schemas["ProjectEventResponse"], "projectId">;

const EVENT_TYPES: Record<ProjectChange["kind"], ProjectEvent["type"]> = {
  created: "created",
  duplicated: "created",
  name: "details_changed",
  clientName: "details_changed",
  site: "details_changed",
  notes: "details_changed",
  notesChanged: "details_changed",
  conflictResolved: "details_changed",
  status: "status_changed",
  itemAdded: "item_added",
  itemRemoved: "item_removed",
  quantity: "item_changed",
  room: "item_changed",
  variant: "item_changed",
  price: "prices_updated",
  pricesUpdated: "prices_updated",
  pdfExported: "exported",
  csvExported: "exported",
  linkCreated: "shared",
  linkRevoked: "shared",
  movedToCart: "moved_to_cart",
};

export function createEvents({ services }: Pick<DataContext, "services">, changes: ProjectChange[]): ProjectEvent[] {
  const at = new Date().toISOString();
  return changes.map((change) => ({
    id: services.crypto.createUuid(),
    type: EVENT_TYPES[change.kind],
    detail: JSON.stringify(change),
    at,
  }));
}

/** Appends events. A known event moves to the end, so pulled events end up in the server's order. */
export function storeEvents(
  transaction: SqlConnection,
  { ownerId, projectId, isSynced }: { ownerId: string; projectId: string; isSynced: boolean },
  events: ProjectEvent[],
): Promise<void> {
  const columns = { owner_id: ownerId, project_id: projectId, is_synced: isSynced };
  const rows = events.map(({ id, type, detail, at }) => ({ ...columns, id, type, detail, at }));
  return insertRows(transaction, "project_events", rows);
}

const SELECT_EVENTS = "SELECT id, type, detail, at FROM project_events WHERE owner_id = ? AND project_id = ?";

/** Returns the latest events, newest first. The order does not depend on any device's clock. */
export function readLatestEvents(
  reader: SqlReader,
  ownerId: string,
  projectId: string,
  limit: number,
): Promise<ProjectEvent[]> {
  return reader.selectRows(`${SELECT_EVENTS} ORDER BY is_synced, sequence DESC LIMIT ?`, [ownerId, projectId, limit]);
}

/** Returns the oldest events that the server does not have. */
export function readUnsyncedEvents(
  reader: SqlReader,
  ownerId: string,
  projectId: string,
  limit: number,
): Promise<ProjectEvent[]> {
  return reader.selectRows(`${SELECT_EVENTS} AND is_synced = 0 ORDER BY sequence LIMIT ?`, [ownerId, projectId, limit]);
}
