import { readBody, type Schemas } from "@luxkontor/api-client";

import { defineStoredValue } from "../../../database/storedValue";
import type { DataContext } from "../../../runtime/DataContext";

export type NotificationSettings = Schemas["NotificationSettingsFields"];

const storedSettings = defineStoredValue<NotificationSettings>("notifications.settings");

function storeSettings({ ownerId, writeData }: DataContext, settings: NotificationSettings): Promise<void> {
  return writeData(["notificationSettings"], (transaction) =>
    storedSettings.writeValue(transaction, ownerId, settings),
  );
}

/** Resolves with null before the first sync. */
export function readNotificationSettings({ database, ownerId }: DataContext): Promise<NotificationSettings | null> {
  return storedSettings.readValue(database, ownerId);
}

export async function syncNotificationSettings(context: DataContext): Promise<void> {
  if (context.user) await storeSettings(context, await readBody(context.api.GET("/me/notification-settings")));
}

export async function saveNotificationSettings(context: DataContext, body: NotificationSettings): Promise<void> {
  await storeSettings(context, await readBody(context.api.PUT("/me/notification-settings", { body })));
  // A sync that started before the request can still store the previous values.
  context.requestSync("notificationSettings");
}

export async function sendTestNotification(context: DataContext): Promise<void> {
  await context.api.POST("/notifications/test");
  context.requestSync("notifications");
}
