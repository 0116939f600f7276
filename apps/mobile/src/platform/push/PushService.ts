import type { Schemas } from "@luxkontor/api-client";

import type { Unsubscribe } from "../Unsubscribe";

export type PushData = Schemas["PushData"];
export type PushToken = Pick<Schemas["PushTokenRequest"], "platform" | "token">;

/** "requestable": the system still shows its prompt. "denied": only the system settings can change it. */
export type PushPermission = "granted" | "requestable" | "denied";

/** The name of each kind's Android channel in the system settings. */
export type ChannelNames = Record<Schemas["NotificationKind"], string>;

export interface LocalNotification {
  /** A notification replaces the one in the tray that has the same collapseId. */
  collapseId: string;
  title: string;
  body: string;
  data: PushData;
}

export interface PushService {
  getPermission(): Promise<PushPermission>;
  /** Shows the system prompt, if the system still allows it. */
  requestPermission(channelNames: ChannelNames): Promise<PushPermission>;
  /** Creates or renames the Android channels. */
  saveChannels(channelNames: ChannelNames): Promise<void>;

  /** Returns the APNs or FCM device token, or null when the build or the device cannot provide one. */
  register(): Promise<PushToken | null>;
  onTokenChange(listener: () => void): Unsubscribe;
  /** Reports each push that arrives in the foreground, where the system does not show it. */
  onReceive(listener: (data: PushData) => void): Unsubscribe;
  /** Reports each tap, including the last one before this call. data is null for a push without valid data. */
  onOpen(listener: (data: PushData | null) => void): Unsubscribe;

  presentNotification(notification: LocalNotification): Promise<void>;
  /** Returns the collapseId of each notification in the tray. */
  listPresentedNotifications(): Promise<string[]>;
  dismissNotification(collapseId: string): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
}
