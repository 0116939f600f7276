import type { Schemas } from "@luxkontor/api-client";

import { insertRows } from "../../../database/insertRows";
import type { SqlConnection, SqlReader, SqlValue } from "../../../platform/sql/SqlDatabase";
import type { DataContext } from "../../../runtime/DataContext";

export type Notification = Omit<Schemas["NotificationResponse"], "muted">;

/** clauses is the SQL that follows the FROM clause. */
export async function selectNotifications(
  reader: SqlReader,
  clauses: string,
  parameters: SqlValue[],
): Promise<Notification[]> {
  const rows = await reader.selectRows<Omit<Notification, "read"> & { read: number }>(
    `SELECT id, owner_id AS userId, kind, title, body, target_id AS targetId, collapse_id AS collapseId, at,
            is_read AS read
     FROM notifications ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, read: row.read === 1 }));
}

/** Returns the inbox, newest first. */
export function readNotifications({ database, ownerId }: DataContext, limit: number): Promise<Notification[]> {
  return selectNotifications(database, "WHERE owner_id = ? ORDER BY at DESC LIMIT ?", [ownerId, limit]);
}

export async function countUnreadNotifications({ database, ownerId }: DataContext): Promise<number> {
  const sql = "SELECT count(*) AS count FROM notifications WHERE owner_id = ? AND is_read = 0";
  const [row] = await database.selectRows<{ count: number }>(sql, [ownerId]);
  return row?.count ?? 0;
}

/** Stores a page of the feed. isShown applies to new rows, and a row that is read on this device stays read. */
export async function storeNotifications(
  transaction: SqlConnection,
  ownerId: string,
  notifications: Schemas["SyncedNotification"][],
  { isShown }: { isShown: boolean },
): Promise<void> {
  const rows = notifications.map((notification) => ({
    owner_id: ownerId,
    id: notification.id,
    kind: notification.kind,
    title: notification.title,
    body: notification.body,
    target_id: notification.targetId,
    collapse_id: notification.collapseId,
    at: notification.at,
    is_read: notification.read,
    is_muted: notification.muted,
    is_pushed: notification.pushed,
    is_shown: isShown,
  }));
  const onConflict = "DO UPDATE SET is_read = max(is_read, excluded.is_read), is_pushed = excluded.is_pushed";
  await insertRows(transaction, "notifications", rows, onConflict);
  await applyUnsentReads(transaction, ownerId);
}

/** Returns the collapse IDs of the notifications that were unread. */
export async function applyUnsentReads(transaction: SqlConnection, ownerId: string): Promise<Set<string>> {
  const rows = await transaction.selectRows<{ collapse_id: string }>(
    `UPDATE notifications SET is_read = 1
     WHERE is_read = 0 AND (owner_id, id) IN (SELECT owner_id, id FROM unsent_notification_reads WHERE owner_id = ?)
     RETURNING collapse_id`,
    [ownerId],
  );
  return new Set(rows.map((row) => row.collapse_id));
}
