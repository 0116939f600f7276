import type { DataContext } from "../../../runtime/DataContext";
import { MAX_QUANTITY } from "../../pricing/lib/limits";
import { type CodeMatch, findVariantByCode } from "../../products/data/findVariantByCode";
import { parseScanCode, parseShippingLabel } from "../lib/parseScanCode";
import { extractContent } from "../lib/scanText";
import { findShareToken, splitUrl } from "../lib/scanUrls";

async function lookUpShippingLabel(context: DataContext, text: string): Promise<CodeMatch | null> {
  const label = parseShippingLabel(text);
  if (!label) return null;
  const match = await findVariantByCode(context, { kind: "gtin", value: label.gtin });
  return match && { ...match, quantity: Math.min(match.quantity * label.count, MAX_QUANTITY) };
}

/** Returns the priced variant that text identifies in the local catalog. It sends no request. */
export async function lookUpScan(context: DataContext, text: string): Promise<CodeMatch | null> {
  for (const candidate of parseScanCode(text)) {
    const match = await findVariantByCode(context, candidate);
    if (match) return match;
  }
  return lookUpShippingLabel(context, text);
}

export function parseShareToken({ services }: DataContext, text: string): string | undefined {
  const url = splitUrl(extractContent(text));
  return url ? findShareToken(url, services.apiUrl) : undefined;
}

/** Returns the share token or the variant ID that text stands for, or null. */
export async function identifyScan(context: DataContext, text: string): Promise<string | null> {
  return parseShareToken(context, text) ?? (await lookUpScan(context, text))?.variant.id ?? null;
}
