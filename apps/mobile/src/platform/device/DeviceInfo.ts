import type { Language } from "@luxkontor/i18n";

export interface DeviceInfo {
  appVersion: string;
  /** The device's most preferred language that the app supports. */
  language: Language;
}
