import type { LinkService } from "../../apps/mobile/src/platform/links/LinkService";
import { Listeners } from "./Listeners";

export class FakeLinkService implements LinkService {
  initialUrl: string | null = null;
  settingsOpenCount = 0;
  readonly sharedTexts: string[] = [];
  private readonly listeners = new Listeners<string>();

  onUrl = this.listeners.addListener;

  createAppUrl(path: string): string {
    return `luxkontor://${path}`;
  }

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  /** Delivers a deep link to the running app. */
  emitUrl(url: string): void {
    this.listeners.emitValue(url);
  }
}
