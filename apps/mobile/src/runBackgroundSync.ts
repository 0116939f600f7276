import { createRuntime } from "./createRuntime";
import { showDueNotificationsInTray } from "./modules/notifications/data/dueNotifications";
import { resetTray } from "./modules/notifications/data/tray";
import type { AppServices } from "./platform/AppServices";
import { getCurrentContext } from "./runtime/AppRuntime";

/**
 * Syncs the notifications with their orders and shows the due ones in the tray.
 * The app's own runtime may be alive in the same process. This one works only while the app is in the background,
 * so it cannot write for a user who is signing out.
 */
export async function runBackgroundSync(services: AppServices): Promise<void> {
  const runtime = await createRuntime(services);
  if (services.lifecycle.isActive()) return;

  const context = getCurrentContext(runtime);
  const unsubscribe = services.lifecycle.onActiveChange((isActive) => {
    if (isActive) context.closeContext();
  });
  try {
    await context.runSync("notifications");
    await showDueNotificationsInTray(context);
    await context.runSync("pushToken");
    // After an offline sign-out, the gateway keeps pushing until the server has ended the login session.
    await context.runSync("logouts");
  } finally {
    unsubscribe();
    // The sync may have found that the session has expired.
    const finalContext = getCurrentContext(runtime);
    if (!finalContext.user) await resetTray(finalContext);
  }
}
