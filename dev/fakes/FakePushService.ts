import type {
  ChannelNames,
  LocalNotification,
  PushData,
  PushPermission,
  PushService,
  PushToken,
} from "../../apps/mobile/src/platform/push/PushService";
import type { Unsubscribe } from "../../apps/mobile/src/platform/Unsubscribe";
import { Listeners } from "./Listeners";

/** The system's notification center, scripted by a test. */
export class FakePushService implements PushService {
  permission: PushPermission = "requestable";
  /** The permission after the user has answered the system prompt. */
  promptResult: PushPermission = "granted";
  promptCount = 0;
  /** null behaves like a build without store credentials. */
  token: PushToken | null = null;
  channelNames: ChannelNames | null = null;
  badgeCount = 0;
  /** The notifications in the tray, by collapseId. */
  readonly tray = new Map<string, LocalNotification>();
  /** Every notification that has entered the tray, oldest first. */
  readonly presentedNotifications: LocalNotification[] = [];

  private readonly tokenListeners = new Listeners<void>();
  private readonly receiveListeners = new Listeners<PushData>();
  private readonly openListeners = new Listeners<PushData | null>();
  private unhandledTap: { data: PushData | null } | null = null;

  onTokenChange = this.tokenListeners.addListener;
  onReceive = this.receiveListeners.addListener;

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async requestPermission(channelNames: ChannelNames): Promise<PushPermission> {
    await this.saveChannels(channelNames);
    if (this.permission === "requestable") {
      this.promptCount += 1;
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  async saveChannels(channelNames: ChannelNames): Promise<void> {
    this.channelNames = channelNames;
  }

  async register(): Promise<PushToken | null> {
    return this.token;
  }

  onOpen(listener: (data: PushData | null) => void): Unsubscribe {
    const handleTap = (data: PushData | null): void => {
      this.unhandledTap = null;
      listener(data);
    };
    if (this.unhandledTap) handleTap(this.unhandledTap.data);
    return this.openListeners.addListener(handleTap);
  }

  async presentNotification(notification: LocalNotification): Promise<void> {
    if (this.permission !== "granted") return;
    this.tray.set(notification.collapseId, notification);
    this.presentedNotifications.push(notification);
  }

  async listPresentedNotifications(): Promise<string[]> {
    return [...this.tray.keys()];
  }

  async dismissNotification(collapseId: string): Promise<void> {
    this.tray.delete(collapseId);
  }

  /** As on Android, a count of 0 clears the tray. */
  async setBadgeCount(count: number): Promise<void> {
    if (count === 0) this.tray.clear();
    this.badgeCount = count;
  }

  rotateToken(token: PushToken): void {
    this.token = token;
    this.tokenListeners.emitValue();
  }

  /** Delivers a push to the app in the foreground. */
  emitPush(data: PushData): void {
    this.receiveListeners.emitValue(data);
  }

  /** Taps a notification. A tap before the app has subscribed is one that launches the app. */
  emitTap(data: PushData | null): void {
    this.unhandledTap = { data };
    this.openListeners.emitValue(data);
  }
}
