// Exports the iOS and Android bundles, fails when one holds a development file, and prints their sizes.
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";
import { gzipSync } from "node:zlib";

const PLATFORMS = ["ios", "android"] as const;
const APP_DIRECTORY = path.resolve(__dirname, "../apps/mobile");
const OUTPUT_DIRECTORY = path.resolve(__dirname, "../.cache/bundles");
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|benchmarks|apps\/mobile\/tests)\/|\.test\.tsx?$/;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

const getOutputPath = (relativePath: string): string => path.join(OUTPUT_DIRECTORY, relativePath);
const formatSize = (byteCount: number): string => `${(byteCount / 1e6).toFixed(2)} MB`;

function readJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(getOutputPath(relativePath), "utf8")) as Value;
}

function exportBundles(): void {
  const platformFlags = PLATFORMS.map((platform) => `--platform=${platform}`);
  // The Hermes compiler has no build for Linux on Arm.
  const flags = [...platformFlags, "--source-maps", "--no-bytecode", `--output-dir=${OUTPUT_DIRECTORY}`];
  execFileSync("npx", ["expo", "export", `--max-workers=${availableParallelism()}`, ...flags], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, EXPO_PUBLIC_API_URL: "https://api.example.com" },
    stdio: "inherit",
  });
}

function checkBundle(platform: Platform): void {
  const { bundle, assets } = readJson<ExportMetadata>("metadata.json").fileMetadata[platform];
  const sources = readJson<IndexSourceMap>(`${bundle}.map`).sections.flatMap(({ map }) => map.sources);
  if (!sources.includes("/apps/mobile/src/App.tsx")) {
    throw new Error(`the ${platform} source map must list paths relative to the repository, got "${sources[0]}"`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) throw new Error(`the ${platform} bundle holds ${developmentSources.join(", ")}`);

  const code = readFileSync(getOutputPath(bundle));
  const assetByteCount = assets.reduce((sum, asset) => sum + statSync(getOutputPath(asset.path)).size, 0);
  console.log(
    `${platform}: ${formatSize(code.length)} JavaScript (${formatSize(gzipSync(code).length)} with gzip), ` +
      `${formatSize(assetByteCount)} assets, no development file`,
  );
}

exportBundles();
PLATFORMS.forEach(checkBundle);
