import path from "node:path";

import type { ViewportSize } from "@playwright/test";
import { Resvg } from "@resvg/resvg-js";
import { toSVG } from "bwip-js/node";

import { REPOSITORY_DIRECTORY } from "../../dev/paths";

const FONT_PATH = path.join(
  REPOSITORY_DIRECTORY,
  "node_modules/@expo-google-fonts/ibm-plex-mono/400Regular/IBMPlexMono_400Regular.ttf",
);
/** Video pixels per point. The narrowest bar of a long GS1-128 needs two pixels. */
const PIXEL_RATIO = 2;

export interface Label {
  /** The name of a bwip-js encoder. */
  symbology: "ean13" | "code128" | "gs1-128" | "itf14" | "qrcode" | "gs1datamatrix";
  text: string;
  /** Printed above the symbol. */
  caption?: string;
}

function drawLabel({ symbology, text, caption = "" }: Label, centerX: number, centerY: number): string {
  const isLinear = symbology !== "qrcode" && symbology !== "gs1datamatrix";
  const symbol = toSVG({ bcid: symbology, text, ...(isLinear && { includetext: true, height: 16 }) });
  return `
    <g transform="translate(${centerX} ${centerY}) rotate(-3)">
      <rect x="-120" y="-74" width="240" height="152" rx="4" opacity="0.2" />
      <rect x="-120" y="-76" width="240" height="152" rx="4" fill="#F3F0E8" />
      <text x="-100" y="-52" font-family="IBM Plex Mono" font-size="13">${caption}</text>
      ${symbol.replace("<svg ", '<svg x="-102" y="-42" width="204" height="106" ')}
    </g>`;
}

/** Draws a carton whose label lies where the app shows its viewfinder. */
function drawCarton(label: Label | null, { width, height }: ViewportSize): string {
  const [centerX, centerY] = width > height ? [width * 0.339, height * 0.505] : [width / 2, height * 0.342];
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <radialGradient id="light" gradientUnits="userSpaceOnUse" cx="${centerX}" cy="${centerY}"
          r="${Math.max(width, height) * 0.62}">
        <stop stop-color="#9A7A50" /><stop offset="0.45" stop-color="#5E4A30" /><stop offset="1" stop-color="#241C13" />
      </radialGradient>
      <pattern id="flutes" width="9" height="9" patternUnits="userSpaceOnUse" patternTransform="rotate(-3)">
        <rect width="4" height="9" opacity="0.025" />
      </pattern>
      <rect width="100%" height="100%" fill="url(#light)" />
      <rect width="100%" height="100%" fill="url(#flutes)" />
      ${label ? drawLabel(label, centerX, centerY) : ""}
    </svg>`;
}

/** Converts RGBA pixels to planar YUV 4:2:0 in the limited range of ITU-R BT.601. */
function convertToYuv(pixels: Buffer, width: number, height: number): Buffer {
  const pixelCount = width * height;
  const planes = Buffer.alloc(pixelCount * 1.5);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const index = y * width + x;
      const red = pixels.readUInt8(index * 4);
      const green = pixels.readUInt8(index * 4 + 1);
      const blue = pixels.readUInt8(index * 4 + 2);
      const chromaIndex = Math.floor(y / 2) * (width / 2) + Math.floor(x / 2);
      planes[index] = 16 + 0.257 * red + 0.504 * green + 0.098 * blue;
      planes[pixelCount + chromaIndex] = 128 - 0.148 * red - 0.291 * green + 0.439 * blue;
      planes[pixelCount * 1.25 + chromaIndex] = 128 + 0.439 * red - 0.368 * green - 0.071 * blue;
    }
  }
  return planes;
}

/** Returns a Y4M video of one frame. With a null label, the carton is blank. */
export function createCameraVideo(label: Label | null, viewport: ViewportSize): Buffer {
  const { pixels, width, height } = new Resvg(drawCarton(label, viewport), {
    fitTo: { mode: "zoom", value: PIXEL_RATIO },
    font: { loadSystemFonts: false, fontFiles: [FONT_PATH] },
  }).render();
  const header = `YUV4MPEG2 W${width} H${height} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), convertToYuv(pixels, width, height)]);
}
