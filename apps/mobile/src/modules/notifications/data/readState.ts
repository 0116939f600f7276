import type { PushData } from "../../../platform/push/PushService";
import type { SqlValue } from "../../../platform/sql/SqlDatabase";
import type { DataContext } from "../../../runtime/DataContext";
import { applyUnsentReads } from "./notifications";
import { updateTray } from "./tray";

/** The limit of POST /notifications/read. */
const MAX_READ_ID_COUNT = 500;

/** idQuery selects the owner_id and the id of each notification. */
async function markSelectionRead(context: DataContext, idQuery: string, parameters: SqlValue[]): Promise<void> {
  const collapseIds = await context.writeData(["notifications"], async (transaction) => {
    await transaction.runStatement(`INSERT OR IGNORE INTO unsent_notification_reads ${idQuery}`, parameters);
    return applyUnsentReads(transaction, context.ownerId);
  });
  context.requestSync("notifications");
  await updateTray(context, collapseIds);
}

/** Marks a notification, stored or not, as read, together with the other statuses of its order. */
export function markNotificationRead(context: DataContext, { id, userId, targetId }: PushData): Promise<void> {
  return markSelectionRead(
    context,
    "SELECT ?, ? UNION SELECT owner_id, id FROM notifications WHERE owner_id = ? AND is_read = 0 AND target_id = ?",
    [userId, id, userId, targetId ?? null],
  );
}

export function markAllNotificationsRead(context: DataContext): Promise<void> {
  const idQuery = "SELECT owner_id, id FROM notifications WHERE owner_id = ? AND is_read = 0";
  return markSelectionRead(context, idQuery, [context.ownerId]);
}

export async function sendUnsentReads({ api, database, ownerId, writeData }: DataContext): Promise<void> {
  const sql = "SELECT id FROM unsent_notification_reads WHERE owner_id = ?";
  const rows = await database.selectRows<{ id: string }>(sql, [ownerId]);
  for (let startIndex = 0; startIndex < rows.length; startIndex += MAX_READ_ID_COUNT) {
    const ids = rows.slice(startIndex, startIndex + MAX_READ_ID_COUNT).map((row) => row.id);
    await api.POST("/notifications/read", { body: { ids } });
    await writeData([], (transaction) =>
      transaction.runStatement(
        "DELETE FROM unsent_notification_reads WHERE owner_id = ? AND id IN (SELECT value FROM json_each(?))",
        [ownerId, JSON.stringify(ids)],
      ),
    );
  }
}
