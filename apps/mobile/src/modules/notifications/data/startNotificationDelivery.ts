import type { Unsubscribe } from "../../../platform/Unsubscribe";
import { type AppRuntime, getCurrentContext, type RuntimeState, selectContext } from "../../../runtime/AppRuntime";
import { logUnexpectedError } from "../../../runtime/logUnexpectedError";
import { invalidateTopics } from "../../../runtime/queryClient";
import { receiveLiveNotification, showDueNotifications, showDueNotificationsInTray } from "./dueNotifications";
import type { Notification } from "./notifications";
import { resetTray } from "./tray";

const selectIsSyncing = (state: RuntimeState): boolean => state.syncStatuses.notifications?.isRunning ?? false;

/** Shows each new notification once while the app runs, and clears the tray when its user is no longer signed in. */
export function startNotificationDelivery(
  runtime: AppRuntime,
  showBanner: (notifications: Notification[]) => void,
): Unsubscribe {
  const { queryClient, scheduler, services, store } = runtime;

  async function handleStateChange(state: RuntimeState, previousState: RuntimeState): Promise<void> {
    const context = selectContext(state);
    if (context.ownerId !== previousState.context?.ownerId) await resetTray(context);
    if (selectIsSyncing(state) || !selectIsSyncing(previousState)) return;

    if (services.lifecycle.isActive()) await showDueNotifications(context, showBanner);
    else await showDueNotificationsInTray(context);
  }

  const subscriptions = [
    store.subscribe((state, previousState) => void handleStateChange(state, previousState).catch(logUnexpectedError)),
    services.push.onReceive((data) => {
      receiveLiveNotification(getCurrentContext(runtime), data).catch(logUnexpectedError);
    }),
    services.push.onTokenChange(() => scheduler.requestSync("pushToken")),
    services.lifecycle.onActiveChange((isActive) => {
      // The background task writes through a runtime of its own, which cannot invalidate these queries.
      if (isActive) void invalidateTopics(queryClient, ["notifications", "orders"]);
    }),
  ];

  // Pushes keep arriving after an offline sign-out, until the server learns of it.
  const initialContext = getCurrentContext(runtime);
  if (!initialContext.user) resetTray(initialContext).catch(logUnexpectedError);

  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
