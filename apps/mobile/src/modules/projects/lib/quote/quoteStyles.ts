import { COLORS } from "@luxkontor/ui/colors";

const colors = COLORS.light;

/** In CSS pixels, of which an A4 page has 793 × 1122. */
export const LAYOUT = {
  pageWidth: 793,
  // Slightly less than the paper, so that rounding cannot add a blank page.
  pageHeight: 1116,
  sideMargin: 60,
  topMargin: 56,
  bottomMargin: 84,
  lineHeight: 17,
  fontSize: 12,
  titleLineHeight: 34,
  titleFontSize: 28,
  tableHeaderHeight: 30,
  roomRowHeight: 42,
  subtotalRowHeight: 32,
  itemPadding: 8,
  qrCodeSize: 56,
  descriptionWidth: 290,
  totalsHeight: 150,
};

export const QUOTE_STYLES = `
  @page { size: A4; margin: 0; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body {
    color: ${colors.text}; overflow-wrap: anywhere;
    font: ${LAYOUT.fontSize}px/${LAYOUT.lineHeight}px "IBM Plex Sans", -apple-system, Roboto, Arial, sans-serif;
  }
  h1, h2, th, strong { font-weight: 600; }
  .muted { color: ${colors["text-muted"]}; }
  .code { font-family: "IBM Plex Mono", Menlo, monospace; }
  .number { text-align: right; white-space: nowrap; }

  .page {
    position: relative; width: ${LAYOUT.pageWidth}px; min-height: ${LAYOUT.pageHeight}px; margin: 0 auto;
    padding: ${LAYOUT.topMargin}px ${LAYOUT.sideMargin}px ${LAYOUT.bottomMargin}px;
  }
  .page + .page { break-before: page; page-break-before: always; }
  footer {
    position: absolute; right: ${LAYOUT.sideMargin}px; bottom: 40px; left: ${LAYOUT.sideMargin}px;
    display: flex; justify-content: space-between; gap: 24px; font-size: 10px;
  }

  .letterhead { margin-bottom: 36px; padding-bottom: 14px; border-bottom: 3px solid ${colors.accent}; }
  .letterhead strong { display: block; font-size: 18px; line-height: ${LAYOUT.titleLineHeight}px; }
  .document-type { color: ${colors["accent-text"]}; font-size: 14px; font-weight: 600; }
  h1 { font-size: ${LAYOUT.titleFontSize}px; line-height: ${LAYOUT.titleLineHeight}px; }
  dl { display: flex; gap: 24px; margin: 20px 0; padding: 14px 16px; border-radius: 12px; background: ${colors.background}; }
  dl div { flex: 1; }
  dd { font-weight: 600; }
  .running-header { padding-bottom: ${LAYOUT.lineHeight}px; }

  table { width: 100%; border-spacing: 0; table-layout: fixed; }
  tr { break-inside: avoid; page-break-inside: avoid; }
  th { height: ${LAYOUT.tableHeaderHeight}px; border-bottom: 1px solid ${colors.text}; font-size: 11px; text-align: left; }
  th.number { text-align: right; }
  .room td { height: ${LAYOUT.roomRowHeight}px; padding-bottom: 6px; vertical-align: bottom; }
  h2 { font-size: 14px; }
  h2 .muted { font-size: ${LAYOUT.fontSize}px; font-weight: 400; }
  .room td, .item td { border-bottom: 1px solid ${colors.border}; }
  .item td { padding: ${LAYOUT.itemPadding}px 0 ${LAYOUT.itemPadding - 1}px; vertical-align: top; }
  .item svg { display: block; width: ${LAYOUT.qrCodeSize}px; height: ${LAYOUT.qrCodeSize}px; }
  .discontinued { color: ${colors.danger}; }
  .subtotal td { height: ${LAYOUT.subtotalRowHeight}px; }

  .totals > td { height: ${LAYOUT.totalsHeight}px; padding-top: 24px; vertical-align: top; }
  .totals .muted { padding: 5px 24px 0 0; }
  .amount { display: flex; justify-content: space-between; gap: 8px; padding: 5px 0; white-space: nowrap; }
  .amount:last-child {
    margin: 6px -12px 0; padding: 12px; border-radius: 8px; background: ${colors["accent-surface"]};
    font-size: 14px; font-weight: 600;
  }
`;
