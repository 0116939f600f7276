import type { BrowserService } from "../../apps/mobile/src/platform/browser/BrowserService";

export class FakeBrowserService implements BrowserService {
  readonly openedUrls: string[] = [];
  /** Acts as the user on the page and returns the redirect URL. By default, the user closes the page. */
  handleAuthSession: (url: string) => Promise<string | null> = async () => null;

  openAuthSession(url: string): Promise<string | null> {
    this.openedUrls.push(url);
    return this.handleAuthSession(url);
  }

  async openPage(url: string): Promise<void> {
    this.openedUrls.push(url);
  }
}
