import type { BrowserService } from "./browser/BrowserService";
import type { CameraService } from "./camera/CameraService";
import type { CryptoService } from "./crypto/CryptoService";
import type { DeviceInfo } from "./device/DeviceInfo";
import type { FileService } from "./files/FileService";
import type { HapticsService } from "./haptics/HapticsService";
import type { LifecycleService } from "./lifecycle/LifecycleService";
import type { LinkService } from "./links/LinkService";
import type { NetworkService } from "./network/NetworkService";
import type { PushService } from "./push/PushService";
import type { SecureStorage } from "./secureStorage/SecureStorage";
import type { SqlDatabase } from "./sql/SqlDatabase";

/** The device capabilities that an entry point hands to the app. */
export interface AppServices {
  /** Without a trailing slash. */
  apiUrl: string;
  openDatabase(): Promise<SqlDatabase>;
  browser: BrowserService;
  camera: CameraService;
  crypto: CryptoService;
  device: DeviceInfo;
  files: FileService;
  haptics: HapticsService;
  lifecycle: LifecycleService;
  links: LinkService;
  network: NetworkService;
  push: PushService;
  secureStorage: SecureStorage;
}
