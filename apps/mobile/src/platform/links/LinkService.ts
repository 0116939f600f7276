import type { Unsubscribe } from "../Unsubscribe";

export interface LinkService {
  /** Returns the URL that opens path in this app, such as luxkontor://auth for "auth". */
  createAppUrl(path: string): string;
  /** Returns the URL that launched the app. */
  getInitialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
  /** Hands text, such as a link, to the system share sheet. */
  shareText(text: string): Promise<void>;
}
