import type { Translator } from "@luxkontor/i18n";

import { describeAttributes, getLocalizedName } from "../../../products/lib/variantTexts";
import { formatLoad, type RoomGroup, sumLoadWatts } from "../roomGroups";
import { createMarkup, type Markup } from "./markup";
import { type Block, estimateLineCount, type RowGroup } from "./pagination";
import type { Quote, QuoteLine } from "./quote";
import { LAYOUT } from "./quoteStyles";

type Room = RoomGroup<QuoteLine>;

export function renderTableHeader({ t }: Translator): Markup {
  return createMarkup`<thead><tr>
    <th style="width: 50px">${t("quote.position")}</th>
    <th style="width: 70px">${t("quote.qrCode")}</th>
    <th style="width: ${LAYOUT.descriptionWidth}px">${t("quote.article")}</th>
    <th style="width: 50px" class="number">${t("common.quantity")}</th>
    <th class="number">${t("quote.unitPrice")}</th>
    <th class="number">${t("quote.lineTotal")}</th>
  </tr></thead>`;
}

function renderRoomRow({ room }: Room, { t }: Translator, isContinued: boolean): Block {
  const name = room ?? t("quote.otherItems");
  const note = isContinued && createMarkup` <span class="muted">${t("quote.continued")}</span>`;
  return {
    markup: createMarkup`<tr class="room"><td colspan="6"><h2>${name}${note}</h2></td></tr>`,
    height: LAYOUT.roomRowHeight,
  };
}

function renderItemRow(line: QuoteLine, position: string, qrCode: Markup | false, translator: Translator): Block {
  const { t, formatMoney, formatNumber, language } = translator;
  const name = getLocalizedName(line, language);
  const wattage = line.wattage === null ? null : formatLoad(line.wattage, translator);
  const specs = [wattage, describeAttributes(line.attributes, translator), line.ipRating].filter(Boolean).join(" · ");
  const note = line.isActive ? "" : t("products.discontinued");
  const lineCount = estimateLineCount([name, line.articleNo, specs, note], LAYOUT.descriptionWidth, LAYOUT.fontSize);
  return {
    markup: createMarkup`<tr class="item">
      <td class="muted">${position}</td>
      <td>${qrCode}</td>
      <td>
        <strong>${name}</strong>
        <p class="code">${line.articleNo}</p>
        <p class="muted">${specs}</p>
        <p class="discontinued">${note}</p>
      </td>
      <td class="number">${formatNumber(line.quantity)}</td>
      <td class="number">${formatMoney(line.unitCents)}</td>
      <td class="number">${formatMoney(line.unitCents * line.quantity)}</td>
    </tr>`,
    height: Math.max(LAYOUT.qrCodeSize, lineCount * LAYOUT.lineHeight) + 2 * LAYOUT.itemPadding,
  };
}

function renderSubtotalRow({ loadWatts, netCents }: Room, translator: Translator): Block {
  const { t, formatMoney } = translator;
  return {
    markup: createMarkup`<tr class="subtotal">
      <td colspan="3" class="muted">${loadWatts > 0 && t("quote.load", { load: formatLoad(loadWatts, translator) })}</td>
      <td colspan="2" class="number muted">${t("quote.subtotal")}</td>
      <td class="number"><strong>${formatMoney(netCents)}</strong></td>
    </tr>`,
    height: LAYOUT.subtotalRowHeight,
  };
}

function renderTotalsRow({ rooms, totals, translator }: Quote): Block {
  const { t, formatMoney, formatPercent } = translator;
  const loadWatts = sumLoadWatts(rooms);
  const renderAmount = (label: string, cents: number): Markup =>
    createMarkup`<p class="amount"><span>${label}</span><span>${formatMoney(cents)}</span></p>`;
  return {
    markup: createMarkup`<tr class="totals">
      <td colspan="3">
        <div class="muted">
          <p>${loadWatts > 0 && t("quote.totalLoad", { load: formatLoad(loadWatts, translator) })}</p>
          <p>${t("quote.netPriceNote")}</p>
        </div>
      </td>
      <td colspan="3">
        ${renderAmount(t("quote.net"), totals.netCents)}
        ${renderAmount(t("common.vat", { rate: formatPercent(totals.vatRate) }), totals.vatCents)}
        ${renderAmount(t("quote.gross"), totals.grossCents)}
      </td>
    </tr>`,
    height: LAYOUT.totalsHeight,
  };
}

/** Returns one group per item. A room's heading stays with its first item, and each sum with the item above it. */
export function renderRowGroups(quote: Quote, qrCodes: Map<string, Markup>): RowGroup[] {
  const { rooms, translator } = quote;
  const hasRooms = rooms.some(({ room }) => room !== null);
  const groups = rooms.flatMap((room, roomIndex) =>
    room.items.map((line, index): RowGroup => {
      const position = hasRooms ? `${roomIndex + 1}.${index + 1}` : String(index + 1);
      const blocks = [renderItemRow(line, position, qrCodes.get(line.articleNo) ?? false, translator)];
      if (!hasRooms) return { blocks, continuation: [] };

      if (index === 0) blocks.unshift(renderRoomRow(room, translator, false));
      if (index === room.items.length - 1) blocks.push(renderSubtotalRow(room, translator));
      return { blocks, continuation: index === 0 ? [] : [renderRoomRow(room, translator, true)] };
    }),
  );
  const lastGroup = groups.pop() ?? { blocks: [], continuation: [] };
  return [...groups, { ...lastGroup, blocks: [...lastGroup.blocks, renderTotalsRow(quote)] }];
}
