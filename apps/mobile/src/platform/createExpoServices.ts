import Constants from "expo-constants";

import { parseApiUrl } from "./apiUrl";
import type { AppServices } from "./AppServices";
import { expoBrowserService } from "./browser/expoBrowserService";
import { expoCameraService } from "./camera/expoCameraService";
import { expoCryptoService } from "./crypto/expoCryptoService";
import { readExpoDeviceInfo } from "./device/expoDeviceInfo";
import { expoFileService } from "./files/expoFileService";
import { expoHapticsService } from "./haptics/expoHapticsService";
import { createExpoLifecycleService } from "./lifecycle/expoLifecycleService";
import { expoLinkService } from "./links/expoLinkService";
import { expoNetworkService } from "./network/expoNetworkService";
import { createExpoPushService } from "./push/expoPushService";
import { expoSecureStorage } from "./secureStorage/expoSecureStorage";
import { openExpoDatabase } from "./sql/expoSqlDatabase";
import { addStorageErrorDetection } from "./storage/expoStorageErrors";

export function createExpoServices(): AppServices {
  return {
    apiUrl: parseApiUrl(Constants.expoConfig?.extra?.apiUrl, { requireHttps: !__DEV__ }),
    openDatabase: openExpoDatabase,
    browser: expoBrowserService,
    camera: expoCameraService,
    crypto: expoCryptoService,
    device: readExpoDeviceInfo(),
    files: addStorageErrorDetection(expoFileService),
    haptics: expoHapticsService,
    lifecycle: createExpoLifecycleService(),
    links: expoLinkService,
    network: expoNetworkService,
    push: createExpoPushService(),
    secureStorage: expoSecureStorage,
  };
}
