import { execFile } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { availableParallelism } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import sirv from "sirv";

import { copyPreviewAssets } from "../../dev/copyPreviewAssets";
import { CACHE_DIRECTORY, PREVIEW_DIRECTORY } from "../../dev/paths";
import { startTemporaryServer } from "../../dev/testing/temporaryServer";

const BUILD_DIRECTORY = path.join(CACHE_DIRECTORY, "preview");

async function buildPreview(): Promise<void> {
  copyPreviewAssets();
  const flags = ["--platform=web", "--no-minify", `--max-workers=${availableParallelism()}`];
  const command = ["expo", "export", ...flags, `--output-dir=${BUILD_DIRECTORY}`];
  await promisify(execFile)("npx", command, { cwd: PREVIEW_DIRECTORY });
}

/** Builds and serves the preview, and starts the server that the tests share. SKIP_BUILD=1 reuses the last build. */
export default async function startServers(): Promise<() => Promise<void>> {
  if (!process.env.SKIP_BUILD) await buildPreview();
  const previewServer = createServer(sirv(BUILD_DIRECTORY, { single: true, ignores: false })).listen(0, "127.0.0.1");
  await once(previewServer, "listening");
  const previewUrl = `http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`;
  const apiServer = await startTemporaryServer({ previewUrl });

  process.env.TEST_PREVIEW_URL = previewUrl;
  process.env.TEST_API_URL = apiServer.apiUrl;
  return async () => {
    previewServer.close();
    await apiServer.stop();
  };
}
