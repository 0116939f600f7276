import { createMarkup, type Markup } from "./markup";
import { type Block, estimateLineCount } from "./pagination";
import type { Quote } from "./quote";
import { LAYOUT } from "./quoteStyles";

const CONTENT_WIDTH = LAYOUT.pageWidth - 2 * LAYOUT.sideMargin;
const MIN_FACT_WIDTH = 195;
/** The margins, paddings and borders of the first page's header, with its document type and the labels of its facts. */
const FIXED_HEADER_HEIGHT = 155;
const MAX_ADDRESS_LINE_COUNT = 6;

/** Returns the lines of text without the blank ones. The last line takes all that exceed the limit. */
function splitAddress(text: string): string[] {
  const lines = text.split("\n").flatMap((line) => line.trim() || []);
  const lastLines = lines.splice(MAX_ADDRESS_LINE_COUNT - 1);
  return lastLines.length > 0 ? [...lines, lastLines.join(", ")] : lines;
}

function renderLines(lines: string[]): Markup[] {
  return lines.map((line) => createMarkup`<p>${line}</p>`);
}

export function renderFirstHeader({ sender, projectName, clientName, site, date, translator }: Quote): Block {
  const { t, formatDate } = translator;
  const [company = "", ...contactLines] = splitAddress(sender);
  const facts = [
    { label: t("projects.field_clientName"), lines: splitAddress(clientName) },
    { label: t("projects.field_site"), lines: splitAddress(site) },
    { label: t("quote.date"), lines: [formatDate(date)] },
  ].filter(({ lines }) => lines.length > 0);

  const titleLineCount = estimateLineCount([company, projectName], CONTENT_WIDTH, LAYOUT.titleFontSize);
  const lineCount =
    estimateLineCount(contactLines, CONTENT_WIDTH, LAYOUT.fontSize) +
    Math.max(...facts.map(({ lines }) => estimateLineCount(lines, MIN_FACT_WIDTH, LAYOUT.fontSize)));
  const factList = facts.map(
    ({ label, lines }) => createMarkup`<div><dt class="muted">${label}</dt><dd>${renderLines(lines)}</dd></div>`,
  );
  return {
    markup: createMarkup`<header>
      <div class="letterhead"><strong>${company}</strong><div class="muted">${renderLines(contactLines)}</div></div>
      <p class="document-type">${t("quote.title")}</p>
      <h1>${projectName}</h1>
      <dl>${factList}</dl>
    </header>`,
    height: FIXED_HEADER_HEIGHT + titleLineCount * LAYOUT.titleLineHeight + lineCount * LAYOUT.lineHeight,
  };
}

export function renderRunningHeader({ sender, projectName, date, translator }: Quote): Block {
  const title = `${translator.t("quote.title")} ${projectName}`;
  const text = [...splitAddress(sender).slice(0, 1), title, translator.formatDate(date)].join(" · ");
  return {
    markup: createMarkup`<header class="running-header muted">${text}</header>`,
    height: (estimateLineCount([text], CONTENT_WIDTH, LAYOUT.fontSize) + 1) * LAYOUT.lineHeight,
  };
}
