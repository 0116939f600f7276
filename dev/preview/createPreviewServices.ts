import type { AppServices } from "../../apps/mobile/src/platform/AppServices";
import { expoCameraService } from "../../apps/mobile/src/platform/camera/expoCameraService";
import { expoCryptoService } from "../../apps/mobile/src/platform/crypto/expoCryptoService";
import { readExpoDeviceInfo } from "../../apps/mobile/src/platform/device/expoDeviceInfo";
import { createExpoLifecycleService } from "../../apps/mobile/src/platform/lifecycle/expoLifecycleService";
import { FakeHapticsService } from "../fakes/FakeHapticsService";
import { FakePushService } from "../fakes/FakePushService";
import { FakeDownloadFileService } from "./FakeDownloadFileService";
import { FakeLocalSecureStorage } from "./FakeLocalSecureStorage";
import { FakePopupBrowserService } from "./FakePopupBrowserService";
import { FakeWindowLinkService } from "./FakeWindowLinkService";
import { FakeWindowNetworkService } from "./FakeWindowNetworkService";
import { openWasmDatabase } from "./wasmSqlDatabase";

export function createPreviewServices(): AppServices {
  const network = new FakeWindowNetworkService();
  const push = new FakePushService();
  // Playwright stores the answer to the permission prompt.
  if (localStorage.getItem("pushPromptResult") === "denied") push.promptResult = "denied";
  return {
    // Playwright stores the address of its own server, so that one build serves every test.
    apiUrl: localStorage.getItem("apiUrl") ?? "http://127.0.0.1:8000",
    openDatabase: openWasmDatabase,
    browser: new FakePopupBrowserService(),
    camera: expoCameraService,
    crypto: expoCryptoService,
    device: readExpoDeviceInfo(),
    files: new FakeDownloadFileService(network.fetch),
    haptics: new FakeHapticsService(),
    lifecycle: createExpoLifecycleService(),
    links: new FakeWindowLinkService(),
    network,
    push,
    secureStorage: new FakeLocalSecureStorage(),
  };
}
