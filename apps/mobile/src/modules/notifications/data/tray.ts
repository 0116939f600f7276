import type { DataContext } from "../../../runtime/DataContext";
import { countUnreadNotifications } from "./notifications";

/** The tray can hold a push that the inbox lacks, and on Android a badge count of 0 clears the whole tray. */
async function updateBadge(context: DataContext, trayCount: number): Promise<void> {
  await context.services.push.setBadgeCount(Math.max(await countUnreadNotifications(context), trayCount));
}

async function isNewestEntryRead({ database, ownerId }: DataContext, collapseId: string): Promise<boolean> {
  const [newestRow] = await database.selectRows<{ is_read: number }>(
    "SELECT is_read FROM notifications WHERE owner_id = ? AND collapse_id = ? ORDER BY at DESC LIMIT 1",
    [ownerId, collapseId],
  );
  return newestRow?.is_read === 1;
}

/**
 * Dismisses each system notification whose newest inbox entry is read, and sets the app icon badge.
 * Only changedCollapseIds are checked: under any other, the tray can hold a push that is newer than the inbox.
 */
export async function updateTray(context: DataContext, changedCollapseIds: ReadonlySet<string>): Promise<void> {
  const { push } = context.services;
  let trayCount = 0;
  for (const collapseId of await push.listPresentedNotifications()) {
    const isRead = changedCollapseIds.has(collapseId) && (await isNewestEntryRead(context, collapseId));
    if (isRead) await push.dismissNotification(collapseId);
    else trayCount += 1;
  }
  await updateBadge(context, trayCount);
}

/** Removes what the previous owner left in the tray and on the app icon. context is that of the new owner. */
export async function resetTray(context: DataContext): Promise<void> {
  const { push } = context.services;
  for (const collapseId of await push.listPresentedNotifications()) await push.dismissNotification(collapseId);
  await updateBadge(context, 0);
}
