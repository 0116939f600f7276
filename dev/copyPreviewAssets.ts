import { cpSync } from "node:fs";
import path from "node:path";

import { PREVIEW_DIRECTORY, REPOSITORY_DIRECTORY } from "./paths";

const SOURCES_BY_FILE_NAME = {
  "sqlite3.mjs": "@sqlite.org/sqlite-wasm/dist/index.mjs",
  "sqlite3.wasm": "@sqlite.org/sqlite-wasm/dist/sqlite3.wasm",
  "zxing_reader.wasm": "zxing-wasm/dist/reader/zxing_reader.wasm",
};

/** Copies the WebAssembly modules, which Metro cannot bundle, to the preview's public directory. */
export function copyPreviewAssets(): void {
  for (const [fileName, source] of Object.entries(SOURCES_BY_FILE_NAME)) {
    cpSync(
      path.join(REPOSITORY_DIRECTORY, "node_modules", source),
      path.join(PREVIEW_DIRECTORY, "public/vendor", fileName),
    );
  }
}
