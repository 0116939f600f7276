import * as Linking from "expo-linking";
import { Share } from "react-native";

import type { LinkService } from "./LinkService";

export const expoLinkService: LinkService = {
  createAppUrl: (path) => Linking.createURL(path),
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
