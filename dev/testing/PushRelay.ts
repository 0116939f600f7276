import { randomUUID } from "node:crypto";

import type { LocalNotification, PushData } from "../../apps/mobile/src/platform/push/PushService";
import type { TestDevice } from "./createTestDevice";
import type { DevApi } from "./DevApi";
import { waitUntil } from "./waitUntil";

/** Gorush's format for iOS. */
interface GatewayPush {
  title: string;
  message: string;
  collapse_id: string;
  badge: number;
  data: { body: PushData };
}

/** Stands in for APNs: carries the pushes that the fake gateway has accepted for token to a test device. */
export class PushRelay {
  readonly token = randomUUID();
  readonly deliveredPushes: LocalNotification[] = [];
  private readonly server: DevApi;
  private readonly device: TestDevice;

  constructor(server: DevApi, device: TestDevice) {
    this.server = server;
    this.device = device;
  }

  /** Grants the permission and gives the device this relay's token, without telling the app. */
  installToken(): void {
    this.device.services.push.permission = "granted";
    this.device.services.push.token = { platform: "ios", token: this.token };
  }

  async deliverNewPushes(): Promise<void> {
    const { lifecycle, push } = this.device.services;
    const path = `/dev/fakes/push/notifications?token=${this.token}&offset=${this.deliveredPushes.length}`;
    for (const { title, message, collapse_id, badge, data } of await this.server.requestJson<GatewayPush[]>(path)) {
      const notification = { collapseId: collapse_id, title, body: message, data: data.body };
      this.deliveredPushes.push(notification);
      if (lifecycle.isActive()) {
        push.emitPush(data.body);
      } else {
        await push.presentNotification(notification);
        await push.setBadgeCount(badge);
      }
    }
  }

  /** Waits for the worker, then delivers at least one push. */
  async deliverNextPush(): Promise<void> {
    const previousCount = this.deliveredPushes.length;
    await waitUntil(async () => {
      await this.deliverNewPushes();
      return this.deliveredPushes.length > previousCount;
    });
  }
}

/** Returns a relay whose token the device has registered with the server. */
export async function connectPushRelay(server: DevApi, device: TestDevice): Promise<PushRelay> {
  const relay = new PushRelay(server, device);
  relay.installToken();
  await device.context.runSync("pushToken");
  return relay;
}
