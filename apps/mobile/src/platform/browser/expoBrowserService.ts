import { openAuthSessionAsync, openBrowserAsync } from "expo-web-browser";

import type { BrowserService } from "./BrowserService";

export const expoBrowserService: BrowserService = {
  async openAuthSession(url, redirectUri) {
    // The pages need no cookie of an earlier session, and iOS asks for consent before it shares cookies.
    const result = await openAuthSessionAsync(url, redirectUri, { preferEphemeralSession: true });
    return result.type === "success" ? result.url : null;
  },
  async openPage(url) {
    await openBrowserAsync(url);
  },
};
