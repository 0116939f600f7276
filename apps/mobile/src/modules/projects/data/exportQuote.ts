import { getTranslator, type Language } from "@luxkontor/i18n";

import type { FileLocation } from "../../../platform/files/FileService";
import type { DataContext } from "../../../runtime/DataContext";
import { getBusinessDate } from "../../pricing/lib/businessDate";
import { calculateTotals, getVatRate } from "../../pricing/lib/priceRules";
import { createQuoteCsv } from "../lib/quote/createQuoteCsv";
import { createQuoteHtml } from "../lib/quote/createQuoteHtml";
import { getQuoteFileName, type Quote, type QuoteFormat } from "../lib/quote/quote";
import { groupByRoom } from "../lib/roomGroups";
import { readLineVariants, requireVariant } from "./lineVariants";
import { requireProject } from "./projectRows";
import { type QuoteDefaults, saveQuoteDefaults } from "./quoteDefaults";
import { editProject } from "./saveProjectEdit";

export interface QuoteOptions extends QuoteDefaults {
  format: QuoteFormat;
  language: Language;
}

async function readQuote(context: DataContext, projectId: string, options: QuoteOptions): Promise<Quote> {
  const { database, ownerId, services, user } = context;
  const { content } = await requireProject(database, ownerId, projectId);
  const variants = await readLineVariants(database, ownerId, content.items);
  const lines = content.items.map(({ variantId, quantity, room, unitPriceSnapshot }) => {
    const { price, ...article } = requireVariant(variants, variantId);
    return { ...article, quantity, room, unitCents: options.prices === "list" ? price.listCents : unitPriceSnapshot };
  });
  const rooms = groupByRoom(lines, (line) => line);
  const roomCents = rooms.map((room) => room.netCents);
  return {
    translator: getTranslator(options.language),
    apiUrl: services.apiUrl,
    sender: options.sender,
    projectName: content.name,
    clientName: content.clientName,
    site: content.site,
    date: getBusinessDate(),
    rooms,
    totals: calculateTotals(roomCents, getVatRate(user)),
  };
}

/** Writes the quote, records the export and opens the share sheet. It needs no network. */
export async function exportQuote(
  context: DataContext,
  { projectId, ...options }: QuoteOptions & { projectId: string },
): Promise<void> {
  const { files } = context.services;
  const { format } = options;
  await saveQuoteDefaults(context, options);
  const quote = await readQuote(context, projectId, options);
  const location: FileLocation = { directory: "exports", name: getQuoteFileName(quote, format) };
  if (format === "pdf") await files.writePdfFile(location, await createQuoteHtml(quote));
  else await files.writeTextFile(location, createQuoteCsv(quote));

  await editProject(context, projectId, ({ status }) => ({
    status: status === "draft" ? "quoted" : status,
    action: { kind: `${format}Exported` },
  }));
  await files.shareFile(location);
}
