import * as Linking from "expo-linking";
import { Share } from "react-native";

import type { LinkService } from "./LinkService";

export const expoLinkService: LinkService = {
  // For an empty path, Expo Go omits the "/--/" that precedes every other path, so the URL would not be their prefix.
  createAppUrl: (path) => Linking.createURL(path || "/"),
  getInitialUrl: () => Linking.getInitialURL(),
  onUrl(listener) {
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openSystemSettings: () => Linking.openSettings(),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
