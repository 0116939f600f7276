import type { PushData } from "../../../platform/push/PushService";
import type { DataContext } from "../../../runtime/DataContext";
import { type Notification, selectNotifications } from "./notifications";

// The system shows a pushed notification, except in the foreground, where the app has recorded its ID as live.
const DUE_CONDITION = `
  owner_id = ? AND is_read = 0 AND NOT is_shown AND NOT is_muted
  AND (NOT is_pushed OR (owner_id, id) IN live_notification_ids)`;
const NEWEST_CONDITION = `
  NOT EXISTS (
    SELECT 1 FROM notifications AS newer
    WHERE newer.owner_id = notifications.owner_id AND newer.collapse_id = notifications.collapse_id
      AND newer.at > notifications.at
  )`;

/** Records a notification that the socket or the gateway has announced in the foreground, and fetches it. */
export async function receiveLiveNotification(context: DataContext, { id, userId }: PushData): Promise<void> {
  if (userId !== context.ownerId) return;
  await context.writeData([], (transaction) =>
    transaction.runStatement("INSERT OR IGNORE INTO live_notification_ids VALUES (?, ?)", [userId, id]),
  );
  context.requestSync("notifications");
}

/**
 * Passes the notifications that no channel has shown to showNotifications, oldest first, and omits a status that a
 * newer one has replaced. The transaction keeps two callers from showing one twice, and rolls back if showing fails.
 */
export function showDueNotifications(
  { ownerId, writeData }: DataContext,
  showNotifications: (notifications: Notification[]) => void | Promise<void>,
): Promise<void> {
  return writeData([], async (transaction) => {
    const clauses = `WHERE ${DUE_CONDITION} AND ${NEWEST_CONDITION} ORDER BY at`;
    const notifications = await selectNotifications(transaction, clauses, [ownerId]);
    await transaction.runStatement(`UPDATE notifications SET is_shown = 1 WHERE ${DUE_CONDITION}`, [ownerId]);
    await transaction.runStatement(
      "DELETE FROM live_notification_ids WHERE owner_id = ? AND (owner_id, id) IN (SELECT owner_id, id FROM notifications)",
      [ownerId],
    );
    if (notifications.length > 0) await showNotifications(notifications);
  });
}

/** Without the permission, the notifications stay due and appear as a banner when the app opens. */
export async function showDueNotificationsInTray(context: DataContext): Promise<void> {
  const { push } = context.services;
  if ((await push.getPermission()) !== "granted") return;
  await showDueNotifications(context, async (notifications) => {
    for (const { id, userId, kind, targetId, collapseId, title, body } of notifications) {
      // Like a gateway push, it has no targetId when that is null: iOS stores the data as a property list.
      const data = { id, userId, kind, ...(targetId !== null && { targetId }) };
      await push.presentNotification({ collapseId, title, body, data });
    }
  });
}
