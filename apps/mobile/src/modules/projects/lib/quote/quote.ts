import type { Translator } from "@luxkontor/i18n";

import type { Totals } from "../../../pricing/lib/priceRules";
import type { PricedVariant } from "../../../products/data/pricedVariants";
import type { RoomGroup } from "../roomGroups";

/** Keeps a name of three-byte characters below the 255 bytes that file systems allow. */
const MAX_FILE_TITLE_LENGTH = 70;

export type QuoteFormat = "pdf" | "csv";

export interface QuoteLine extends Omit<PricedVariant, "price"> {
  quantity: number;
  unitCents: number;
}

/** What a client receives. It has neither the notes nor any price other than the chosen one. */
export interface Quote {
  translator: Translator;
  /** The base of the links in the QR codes. */
  apiUrl: string;
  sender: string;
  projectName: string;
  clientName: string;
  site: string;
  /** As YYYY-MM-DD. */
  date: string;
  rooms: RoomGroup<QuoteLine>[];
  totals: Totals;
}

/** Returns, for example, "Angebot-Büro-2-OG-2027-01-08.pdf". */
export function getQuoteFileName({ translator, projectName, date }: Quote, format: QuoteFormat): string {
  const title = `${translator.t("quote.title")} ${projectName}`.normalize("NFC").slice(0, MAX_FILE_TITLE_LENGTH);
  return `${`${title} ${date}`.replace(/[^\p{L}\p{N}]+/gu, "-")}.${format}`;
}
