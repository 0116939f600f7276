import type { Locator, Page } from "@playwright/test";
import type { BarcodeDetector } from "barcode-detector/ponyfill";

import { expect, test } from "../support/fixtures";
import { openQuote } from "../support/quotes";

// About 300 dpi, as an office printer has.
test.use({ deviceScaleFactor: 3 });

function countPdfPages(pdf: Buffer): number {
  return pdf.toString("latin1").match(/\/Type \/Page\b/g)?.length ?? 0;
}

/** Decodes a picture of element with the detector of the preview's scanner. */
async function decodeQrCodes(appPage: Page, element: Locator): Promise<string[]> {
  const imageUrl = `data:image/png;base64,${(await element.screenshot()).toString("base64")}`;
  return appPage.evaluate(async (imageUrl) => {
    const Detector = Reflect.get(globalThis, "BarcodeDetector") as typeof BarcodeDetector;
    const barcodes = await new Detector({ formats: ["qr_code"] }).detect(await (await fetch(imageUrl)).blob());
    return barcodes.map((barcode) => barcode.rawValue).sort();
  }, imageUrl);
}

test("a quote of 2 items prints on one page, with QR codes that link to its articles", async ({ app, server }) => {
  const quotePage = await openQuote(app, server, 2);

  expect(countPdfPages(await quotePage.pdf({ preferCSSPageSize: true }))).toBe(1);
  expect(await decodeQrCodes(app.page, quotePage.getByRole("table"))).toEqual([
    `${server.apiUrl}/p/DL-150-830-WH`,
    `${server.apiUrl}/p/PN-625-840-WH`,
  ]);
});

test("a quote of 200 items prints one table with its header per page", async ({ app, server }) => {
  const quotePage = await openQuote(app, server, 200);

  const pageCount = countPdfPages(await quotePage.pdf({ preferCSSPageSize: true }));

  await expect(quotePage.locator("tr.item")).toHaveCount(200);
  await expect(quotePage.locator("thead")).toHaveCount(pageCount);
  await expect(quotePage.getByText(`Page ${pageCount} of ${pageCount}`)).toBeVisible();
});
