import type { DataContext } from "../../../runtime/DataContext";
import { MAX_QUANTITY } from "../../pricing/lib/limits";
import { type CodeMatch, findVariantByCode } from "../../products/data/findVariantByCode";
import { type PricedVariant, readPricedVariants } from "../../products/data/pricedVariants";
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

/** Returns the active variants of an energy label. It identifies a light source, which several luminaires can contain. */
export async function findEnergyLabelVariants(context: DataContext, text: string): Promise<PricedVariant[]> {
  const { database, ownerId } = context;
  const eprelId = parseScanCode(text).find((candidate) => candidate.kind === "eprelId")?.value;
  if (!eprelId) return [];
  const rows = await database.selectRows<{ id: string }>(
    `SELECT id FROM variant_codes JOIN variants ON id = variant_id
     WHERE kind = 'eprelId' AND value = ? AND is_active ORDER BY article_no`,
    [eprelId],
  );
  const variantIds = rows.map((row) => row.id);
  const variants = await readPricedVariants(database, ownerId, variantIds);
  return variantIds.flatMap((id) => variants.get(id) ?? []);
}

export function parseShareToken({ services }: DataContext, text: string): string | undefined {
  const url = splitUrl(extractContent(text));
  return url ? findShareToken(url, services.apiUrl) : undefined;
}

/** Returns the share token or the variant ID that text stands for, or null. */
export async function identifyScan(context: DataContext, text: string): Promise<string | null> {
  return parseShareToken(context, text) ?? (await lookUpScan(context, text))?.variant.id ?? null;
}
