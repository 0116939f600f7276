import { FONT_FAMILIES, FONT_SOURCES } from "@luxkontor/ui";
import { Asset } from "expo-asset";

const FONT_FACES = [
  { family: "IBM Plex Sans", weight: 400, source: FONT_SOURCES[FONT_FAMILIES.body] },
  { family: "IBM Plex Sans", weight: 600, source: FONT_SOURCES[FONT_FAMILIES.semibold] },
  { family: "IBM Plex Mono", weight: 400, source: FONT_SOURCES[FONT_FAMILIES.mono] },
];

/** Declares the app's fonts in html. The document's fallback font replaces one for which createFontUrl fails. */
export async function embedFonts(html: string, createFontUrl: (asset: Asset) => Promise<string>): Promise<string> {
  const results = await Promise.allSettled(
    FONT_FACES.map(async ({ family, weight, source }) => {
      const url = await createFontUrl(Asset.fromModule(source as number));
      return `@font-face { font-family: "${family}"; font-weight: ${weight}; font-display: swap; src: url(${url}); }`;
    }),
  );
  const rules = results.flatMap((result) => (result.status === "fulfilled" ? result.value : []));
  return html.replace("</head>", `<style>${rules.join("\n")}</style></head>`);
}
