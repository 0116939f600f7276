import { encode } from "uqr";

import { createMarkup, type Markup } from "./markup";
import type { Quote } from "./quote";

// Every mask is valid. Comparing all eight takes most of the time of encoding.
const MASK_PATTERN = 2;
const MAX_BLOCKING_MS = 50;

function renderQrCode(text: string): Markup {
  const { data, size } = encode(text, { ecc: "M", border: 0, maskPattern: MASK_PATTERN });
  // One line per run of dark modules keeps a quote of 2,000 items small.
  let path = "";
  data.forEach((row, y) => {
    row.forEach((isDark, x) => {
      if (isDark && !row[x - 1]) path += `M${x} ${y}`;
      if (isDark && !row[x + 1]) path += `H${x + 1}`;
    });
  });
  return createMarkup`<svg viewBox="0 -0.5 ${size} ${size}"><path stroke="#000" d="${path}"/></svg>`;
}

/** Returns the QR code of each article's link, by article number. It pauses regularly so that the screen can update. */
export async function renderQrCodes({ apiUrl, rooms }: Quote): Promise<Map<string, Markup>> {
  const qrCodes = new Map<string, Markup>();
  let pauseTime = performance.now();
  for (const articleNo of new Set(rooms.flatMap((room) => room.items.map((line) => line.articleNo)))) {
    qrCodes.set(articleNo, renderQrCode(`${apiUrl}/p/${encodeURIComponent(articleNo)}`));
    if (performance.now() - pauseTime > MAX_BLOCKING_MS) {
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      pauseTime = performance.now();
    }
  }
  return qrCodes;
}
