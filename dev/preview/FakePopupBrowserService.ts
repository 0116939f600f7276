import type { BrowserService } from "../../apps/mobile/src/platform/browser/BrowserService";

export const AUTH_WINDOW_NAME = "luxkontor-auth-session";
const POLL_INTERVAL_MS = 50;

function readPopupUrl(popup: Window): string {
  try {
    return popup.location.href;
  } catch {
    // The URL is unreadable while the popup shows another origin.
    return "";
  }
}

export class FakePopupBrowserService implements BrowserService {
  async openAuthSession(url: string, redirectUri: string): Promise<string | null> {
    const popup = window.open(url, AUTH_WINDOW_NAME, "width=420,height=780");
    if (!popup) throw new Error("the browser blocked the popup");
    while (!popup.closed) {
      const popupUrl = readPopupUrl(popup);
      if (popupUrl.startsWith(redirectUri)) {
        popup.close();
        return popupUrl;
      }
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    return null;
  }

  async openPage(url: string): Promise<void> {
    window.open(url, "_blank", "noopener");
  }
}
