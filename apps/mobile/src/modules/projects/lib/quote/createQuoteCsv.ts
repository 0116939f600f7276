import type { Language } from "@luxkontor/i18n";
import Papa from "papaparse";

import { serializeMoney } from "../../../pricing/lib/money";
import { getLocalizedName } from "../../../products/lib/variantTexts";
import type { Quote } from "./quote";

const FIELDS = ["articleNo", "name", "qty", "unitNet", "lineNet"];
const DECIMAL_SEPARATORS: Record<Language, string> = { de: ",", en: "." };
// Papa Parse's own pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

/** Starts with a byte order mark, without which Excel does not read UTF-8. */
export function createQuoteCsv({ rooms, translator: { language } }: Quote): string {
  const formatAmount = (cents: number): string => serializeMoney(cents).replace(".", DECIMAL_SEPARATORS[language]);
  const data = rooms
    .flatMap((room) => room.items)
    .map((line) => [
      line.articleNo,
      getLocalizedName(line, language),
      line.quantity,
      formatAmount(line.unitCents),
      formatAmount(line.unitCents * line.quantity),
    ]);
  const table = Papa.unparse([FIELDS, ...data], { delimiter: ";", escapeFormulae: FORMULA_PATTERN });
  return `${Papa.BYTE_ORDER_MARK}${table}\r\n`;
}
