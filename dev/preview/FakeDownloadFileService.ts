import { embedFonts } from "../../apps/mobile/src/platform/files/embedFonts";
import type { FileLocation } from "../../apps/mobile/src/platform/files/FileService";
import { FakeFileService } from "../fakes/FakeFileService";

/** Views a file in a new tab and shares it as a download. A quote opens as the HTML page that a phone would print. */
export class FakeDownloadFileService extends FakeFileService {
  override async writePdfFile(location: FileLocation, html: string): Promise<void> {
    await super.writePdfFile(location, await embedFonts(html, async ({ uri }) => new URL(uri, window.origin).href));
  }

  override async viewFile(location: FileLocation): Promise<void> {
    window.open(URL.createObjectURL(this.getFile(location).content));
  }

  override async shareFile(location: FileLocation): Promise<void> {
    const { content, name } = this.getFile(location);
    if (content.type === "text/html") return this.viewFile(location);
    Object.assign(document.createElement("a"), { href: URL.createObjectURL(content), download: name }).click();
  }
}
