import { createMarkup } from "./markup";
import { paginateRows } from "./pagination";
import { renderQrCodes } from "./qrCodes";
import type { Quote } from "./quote";
import { renderFirstHeader, renderRunningHeader } from "./quoteHeaders";
import { renderRowGroups, renderTableHeader } from "./quoteRows";
import { LAYOUT, QUOTE_STYLES } from "./quoteStyles";

const CONTENT_HEIGHT = LAYOUT.pageHeight - LAYOUT.topMargin - LAYOUT.bottomMargin - LAYOUT.tableHeaderHeight;

/** Returns a self-contained document of A4 pages. */
export async function createQuoteHtml(quote: Quote): Promise<string> {
  const { t, language } = quote.translator;
  const firstHeader = renderFirstHeader(quote);
  const runningHeader = renderRunningHeader(quote);
  const tableHeader = renderTableHeader(quote.translator);
  const pages = paginateRows(renderRowGroups(quote, await renderQrCodes(quote)), {
    firstPage: CONTENT_HEIGHT - firstHeader.height,
    laterPages: CONTENT_HEIGHT - runningHeader.height,
  });

  const sections = pages.map(
    (rows, index) => createMarkup`<section class="page">
      ${index === 0 ? firstHeader.markup : runningHeader.markup}
      <table>${tableHeader}<tbody>${rows.map((row) => row.markup)}</tbody></table>
      <footer class="muted">
        <span>${t("quote.qrCodeHint")}</span>
        <span class="number">${t("quote.page", { number: index + 1, total: pages.length })}</span>
      </footer>
    </section>`,
  );
  return createMarkup`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=${LAYOUT.pageWidth}">
        <title>${t("quote.title")} ${quote.projectName}</title>
        <style>${{ source: QUOTE_STYLES }}</style>
      </head>
      <body>${sections}</body>
    </html>`.source;
}
