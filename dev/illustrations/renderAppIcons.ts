/** Writes the app's icons to apps/mobile/assets. Usage: npx tsx dev/illustrations/renderAppIcons.ts */
import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import path from "node:path";

import { Resvg } from "@resvg/resvg-js";

import { MOBILE_DIRECTORY, PYTHON_PATH } from "../paths";

interface IconOptions {
  edgePixels?: number;
  motifScale: number;
  backgroundColor?: string;
  housingColor?: string;
  lightColor?: string;
}

const ASSET_DIRECTORY = path.join(MOBILE_DIRECTORY, "assets");
const WHITE_MOTIF = { housingColor: "#FFFFFF", lightColor: "#FFFFFF" };
/** Keeps the motif inside the circle of 66 dp in 108 dp that no Android launcher mask cuts. */
const SAFE_ZONE_SCALE = 0.62;

function writeIcon(fileName: string, options: IconOptions): string {
  const { edgePixels = 1024, motifScale } = options;
  const { backgroundColor = "none", housingColor = "#F2F1ED", lightColor = "#FFB224" } = options;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${edgePixels}" height="${edgePixels}" viewBox="0 0 1024 1024">
      <linearGradient id="cone" x2="0" y2="1">
        <stop offset="0.15" stop-color="${lightColor}"/>
        <stop offset="1" stop-color="${lightColor}" stop-opacity="0"/>
      </linearGradient>
      <rect width="1024" height="1024" fill="${backgroundColor}"/>
      <g transform="translate(512 512) scale(${motifScale}) translate(-512 -512)">
        <path d="M372 508h280l170 372H202z" fill="url(#cone)"/>
        <path d="M498 160h28v100h34v44c92 22 152 84 164 176H300c12-92 72-154 164-176v-44h34z" fill="${housingColor}"/>
      </g>
    </svg>`;
  const iconPath = path.join(ASSET_DIRECTORY, fileName);
  writeFileSync(iconPath, new Resvg(svg).render().asPng());
  return iconPath;
}

/** The App Store rejects an icon that has an alpha channel, and resvg always writes one. */
function removeAlphaChannel(pngPath: string): void {
  const script = "import sys; from PIL import Image; Image.open(sys.argv[1]).convert('RGB').save(sys.argv[1])";
  execFileSync(PYTHON_PATH, ["-c", script, pngPath]);
}

removeAlphaChannel(writeIcon("icon.png", { motifScale: 1, backgroundColor: "#171A20" }));
writeIcon("adaptive-icon.png", { motifScale: SAFE_ZONE_SCALE });
writeIcon("monochrome-icon.png", { motifScale: SAFE_ZONE_SCALE, ...WHITE_MOTIF });
writeIcon("splash-icon.png", { motifScale: 1 });
writeIcon("notification-icon.png", { edgePixels: 96, motifScale: 1.3, ...WHITE_MOTIF });
