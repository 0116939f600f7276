import type { ExpoConfig } from "expo/config";

import germanTexts from "./locales/de.json";
import englishTexts from "./locales/en.json";
import packageJson from "./package.json";

const APPLICATION_ID = "com.luxkontor.app";
const GRAPHITE = "#171A20";
const AMBER = "#FFB224";
/** The server's product and shared project pages, which open in the app when it is installed. */
const APP_LINK_PATHS = ["/p/", "/s/"];

const env: Record<string, string | undefined> = process.env;
const buildNumber = env.BUILD_NUMBER ?? "1";
const apiUrl = env.EXPO_PUBLIC_API_URL;
const httpsHosts = apiUrl?.startsWith("https://") ? [new URL(apiUrl).hostname] : [];
if (env.NODE_ENV === "production" && httpsHosts.length === 0 && apiUrl) {
  throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a production build, got "${apiUrl}"`);
}

const config: ExpoConfig = {
  name: "Luxkontor",
  slug: "luxkontor",
  scheme: "luxkontor",
  version: packageJson.version,
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { de: germanTexts, en: englishTexts },
  extra: { apiUrl },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber,
    supportsTablet: true,
    associatedDomains: httpsHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // On an iPhone in landscape, the keyboard leaves no room for a form. An iPad keeps all orientations.
      UISupportedInterfaceOrientations: ["UIInterfaceOrientationPortrait"],
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: Number(buildNumber),
    allowBackup: false,
    // Required only for a device push token.
    googleServicesFile: env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: GRAPHITE,
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
    intentFilters: httpsHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: APP_LINK_PATHS.map((pathPrefix) => ({ scheme: "https", host, pathPrefix })),
    })),
  },
  plugins: [
    "expo-background-task",
    [
      "expo-camera",
      {
        cameraPermission: englishTexts.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ["expo-localization", { supportedLocales: ["de", "en"] }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: AMBER }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-splash-screen", { image: "./assets/splash-icon.png", imageWidth: 200, backgroundColor: GRAPHITE }],
    ["expo-sqlite", { enableFTS: true }],
    "expo-web-browser",
    "./plugins/withDatabaseBackupExclusion.js",
  ],
};

export default config;
