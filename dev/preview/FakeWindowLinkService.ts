import { FakeLinkService } from "../fakes/FakeLinkService";

/** Uses the preview's origin as the app's scheme, and the clipboard as the share sheet. */
export class FakeWindowLinkService extends FakeLinkService {
  override initialUrl = location.href;

  override createAppUrl(path: string): string {
    return `${location.origin}/${path}`;
  }

  override shareText(text: string): Promise<void> {
    return navigator.clipboard.writeText(text);
  }
}
