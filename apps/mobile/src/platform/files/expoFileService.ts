import type { Asset } from "expo-asset";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { embedFonts } from "./embedFonts";
import type { FileLocation, FileService } from "./FileService";

const A4_POINTS = { width: 595, height: 842 };

function getFile({ directory, name }: FileLocation): File {
  const parent = new Directory(Paths.cache, directory);
  parent.create({ idempotent: true });
  return new File(parent, name);
}

/** The web view that prints a document cannot read the app's assets. */
async function createFontDataUrl(asset: Asset): Promise<string> {
  const { localUri, uri } = await asset.downloadAsync();
  return `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
}

export const expoFileService: FileService = {
  async hasFile(location) {
    return getFile(location).exists;
  },
  async readFileHeader(location, byteCount) {
    const handle = getFile(location).open(FileMode.ReadOnly);
    try {
      return await handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },
  async downloadFile(url, location) {
    // Android writes directly to the destination, so an interrupted download would leave a partial file there.
    const partialFile = getFile({ ...location, name: `${location.name}.partial` });
    await File.downloadFileAsync(url, partialFile, { idempotent: true });
    await partialFile.move(getFile(location), { overwrite: true });
  },
  async writeTextFile(location, text) {
    await getFile(location).write(text);
  },
  async writePdfFile(location, html) {
    const printedHtml = await embedFonts(html, createFontDataUrl);
    // Without textZoom, Android applies the system font size, which would change the page breaks.
    const { uri } = await printToFileAsync({ html: printedHtml, ...A4_POINTS, textZoom: 100 });
    await new File(uri).move(getFile(location), { overwrite: true });
  },
  async viewFile(location, title) {
    const file = getFile(location);
    // Android has no viewer of its own, and a managed device can lack an app that provides one.
    if (await file.canPreview()) await file.preview({ title });
    else await expoFileService.shareFile(location);
  },
  async shareFile(location) {
    const file = getFile(location);
    await shareAsync(file.uri, { mimeType: file.type });
  },
  async deleteDirectory(name) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  },
};
