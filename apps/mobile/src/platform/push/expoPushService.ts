import { isRunningInExpoGo } from "expo";
import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";
import * as v from "valibot";

import type { ChannelNames, PushData, PushPermission, PushService } from "./PushService";

const TOKEN_TIMEOUT_MS = 10_000;
// On Android, a push that FCM has put in the tray has this prefix and its tag as the identifier.
const FOREIGN_IDENTIFIER_PATTERN = /^expo-notifications:\/\/foreign_notifications\?tag=([^&]+)/;

const uuidSchema = v.pipe(v.string(), v.uuid());
const pushDataSchema = v.object({
  id: uuidSchema,
  userId: uuidSchema,
  kind: v.picklist(["order_status", "price_update", "news"]),
  targetId: v.nullish(uuidSchema),
});

const isAppActive = (): boolean => AppState.currentState === "active";

function parsePushData({ request }: Notifications.Notification): PushData | null {
  const result = v.safeParse(pushDataSchema, request.content.data);
  return result.success ? result.output : null;
}

function getCollapseId({ request }: Notifications.Notification): string {
  const encodedTag = FOREIGN_IDENTIFIER_PATTERN.exec(request.identifier)?.[1];
  return encodedTag ? decodeURIComponent(encodedTag) : request.identifier;
}

function convertPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return "granted";
  // Android 13 reports the status "denied" before it has ever shown the prompt.
  return canAskAgain && !granted ? "requestable" : "denied";
}

async function saveChannels(channelNames: ChannelNames): Promise<void> {
  if (Platform.OS !== "android") return;
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  for (const [kind, name] of Object.entries(channelNames)) {
    await Notifications.setNotificationChannelAsync(kind, {
      name,
      importance: kind === "order_status" ? HIGH : DEFAULT,
    });
  }
}

/** The request rejects in a build without store credentials, and stays pending while iOS cannot reach APNs. */
function requestDeviceToken(): Promise<string | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), TOKEN_TIMEOUT_MS);
    void Notifications.getDevicePushTokenAsync()
      .then(({ data }) => resolve(data as string))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export function createExpoPushService(): PushService {
  let reportedToken: unknown;

  // The active app shows its own banner. iOS also calls the handler for an inactive one, under the Control Center.
  Notifications.setNotificationHandler({
    async handleNotification() {
      const shouldShow = !isAppActive();
      return {
        shouldShowBanner: shouldShow,
        shouldShowList: shouldShow,
        shouldPlaySound: shouldShow,
        shouldSetBadge: shouldShow,
      };
    },
  });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    async requestPermission(channelNames) {
      // Android 13 shows no prompt until a channel exists.
      await saveChannels(channelNames);
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    saveChannels,

    async register() {
      const token = await requestDeviceToken();
      return token === null ? null : { platform: Platform.OS === "ios" ? "ios" : "android", token };
    },
    onTokenChange(listener) {
      // addPushTokenListener throws in Expo Go on Android.
      if (isRunningInExpoGo()) return () => undefined;
      // Each getDevicePushTokenAsync emits this event too, so a listener that calls register would loop.
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        if (data === reportedToken) return;
        reportedToken = data;
        listener();
      });
      return () => subscription.remove();
    },
    onReceive(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) => {
        const data = parsePushData(notification);
        if (data && isAppActive()) listener(data);
      });
      return () => subscription.remove();
    },
    onOpen(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        listener(parsePushData(notification));
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const lastResponse = Notifications.getLastNotificationResponse();
      if (lastResponse) handleResponse(lastResponse);
      return () => subscription.remove();
    },

    async presentNotification({ collapseId, title, body, data }) {
      await Notifications.scheduleNotificationAsync({
        identifier: collapseId,
        content: { title, body, data, sound: true },
        trigger: { channelId: data.kind },
      });
    },
    listPresentedNotifications: async () => (await Notifications.getPresentedNotificationsAsync()).map(getCollapseId),
    async dismissNotification(collapseId) {
      for (const notification of await Notifications.getPresentedNotificationsAsync()) {
        if (getCollapseId(notification) !== collapseId) continue;
        await Notifications.dismissNotificationAsync(notification.request.identifier);
      }
    },
    async setBadgeCount(count) {
      await Notifications.setBadgeCountAsync(count);
    },
  };
}
