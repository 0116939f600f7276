import type { ExpoConfig } from "expo/config";

import packageJson from "./package.json";

const APPLICATION_ID = "com.luxkontor.app";
const GRAPHITE = "#171A20";
const AMBER = "#FFB224";

const config: ExpoConfig = {
  name: "Luxkontor",
  slug: "luxkontor",
  scheme: "luxkontor",
  version: packageJson.version,
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  extra: { apiUrl: process.env.EXPO_PUBLIC_API_URL },
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: GRAPHITE,
    },
  },
  plugins: [
    ["expo-camera", { microphonePermission: false, recordAudioAndroid: false }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: AMBER }],
    ["expo-splash-screen", { image: "./assets/splash-icon.png", imageWidth: 200, backgroundColor: GRAPHITE }],
  ],
};

export default config;
