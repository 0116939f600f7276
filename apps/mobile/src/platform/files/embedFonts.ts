import { FONT_FAMILIES, FONT_SOURCES } from "@luxkontor/ui";
import { Asset } from "expo-asset";
import { File } from "expo-file-system";

const FONT_FACES = [
  { family: "IBM Plex Sans", weight: 400, source: FONT_SOURCES[FONT_FAMILIES.body] },
  { family: "IBM Plex Sans", weight: 600, source: FONT_SOURCES[FONT_FAMILIES.semibold] },
  { family: "IBM Plex Mono", weight: 400, source: FONT_SOURCES[FONT_FAMILIES.mono] },
];

async function createFontRule({ family, weight, source }: (typeof FONT_FACES)[number]): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(source as number).downloadAsync();
  const url = `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
  return `@font-face { font-family: "${family}"; font-weight: ${weight}; font-display: swap; src: url(${url}); }`;
}

/**
 * Adds the app's fonts to html, because the web view that prints it cannot read the app's assets.
 * The document's fallback font replaces one that cannot be read.
 */
export async function embedFonts(html: string): Promise<string> {
  const results = await Promise.allSettled(FONT_FACES.map(createFontRule));
  const rules = results.flatMap((result) => (result.status === "fulfilled" ? result.value : []));
  return html.replace("</head>", `<style>${rules.join("\n")}</style></head>`);
}
