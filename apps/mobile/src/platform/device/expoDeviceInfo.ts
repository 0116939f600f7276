import Constants from "expo-constants";
import { getLocales } from "expo-localization";

import type { DeviceInfo } from "./DeviceInfo";

export function readExpoDeviceInfo(): DeviceInfo {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return {
    appVersion: Constants.expoConfig?.version ?? "",
    language: languageCodes.find((code) => code === "de" || code === "en") ?? "en",
  };
}
