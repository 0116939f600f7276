import type { DataContext } from "../../../runtime/DataContext";
import { countUnreadNotifications } from "./notifications";

async function updateBadge(context: DataContext): Promise<void> {
  await context.services.push.setBadgeCount(await countUnreadNotifications(context));
}

/**
 * Dismisses each system notification whose newest inbox entry is read, and sets the app icon badge.
 * Call it only after the inbox has changed: the tray can hold a push that is newer than an unsynced inbox.
 */
export async function updateTray(context: DataContext): Promise<void> {
  const { database, ownerId, services } = context;
  for (const collapseId of await services.push.listPresentedNotifications()) {
    const [newestRow] = await database.selectRows<{ is_read: number }>(
      "SELECT is_read FROM notifications WHERE owner_id = ? AND collapse_id = ? ORDER BY at DESC LIMIT 1",
      [ownerId, collapseId],
    );
    if (newestRow?.is_read) await services.push.dismissNotification(collapseId);
  }
  await updateBadge(context);
}

/** Removes what the previous owner left in the tray and on the app icon. context is that of the new owner. */
export async function resetTray(context: DataContext): Promise<void> {
  const { push } = context.services;
  for (const collapseId of await push.listPresentedNotifications()) await push.dismissNotification(collapseId);
  await updateBadge(context);
}
