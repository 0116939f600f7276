/** Reads a JSON array of SVG documents from standard input and writes their RGBA pixels. Arguments are font files. */
import { readFileSync } from "node:fs";

import { Resvg } from "@resvg/resvg-js";

const font = { loadSystemFonts: false, fontFiles: process.argv.slice(2) };

for (const svg of JSON.parse(readFileSync(0, "utf8")) as string[]) {
  process.stdout.write(new Resvg(svg, { font }).render().pixels);
}
