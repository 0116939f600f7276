export interface BrowserService {
  /** Shows url until it redirects to redirectUri. Resolves with the full redirect URL, or null when the user closes it. */
  openAuthSession(url: string, redirectUri: string): Promise<string | null>;
  /** Shows a page in the in-app browser. */
  openPage(url: string): Promise<void>;
}
