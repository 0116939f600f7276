import { createHash, randomUUID } from "node:crypto";

import type { Language } from "@luxkontor/i18n";

import type { AppServices } from "../../apps/mobile/src/platform/AppServices";
import { FakeBrowserService } from "./FakeBrowserService";
import { FakeCameraService } from "./FakeCameraService";
import { FakeFileService } from "./FakeFileService";
import { FakeHapticsService } from "./FakeHapticsService";
import { FakeLifecycleService } from "./FakeLifecycleService";
import { FakeLinkService } from "./FakeLinkService";
import { FakeNetworkService } from "./FakeNetworkService";
import { FakePushService } from "./FakePushService";
import { FakeSecureStorage } from "./FakeSecureStorage";
import { openNodeDatabase } from "./nodeSqlDatabase";

export type FakeServices = ReturnType<typeof createFakeServices>;

/** The services of one device in Node. Its database and keychain outlive an app that runs on it. */
export function createFakeServices(apiUrl: string, language: Language = "en") {
  const database = openNodeDatabase();
  const network = new FakeNetworkService();
  return {
    apiUrl,
    openDatabase: async () => database,
    browser: new FakeBrowserService(),
    camera: new FakeCameraService(),
    crypto: {
      createUuid: (): string => randomUUID(),
      computeSha256: async (text: string) => createHash("sha256").update(text).digest("base64"),
    },
    device: { appVersion: "1.0.0", language },
    files: new FakeFileService(network.fetch),
    haptics: new FakeHapticsService(),
    lifecycle: new FakeLifecycleService(),
    links: new FakeLinkService(),
    network,
    push: new FakePushService(),
    secureStorage: new FakeSecureStorage(),
  } satisfies AppServices;
}
