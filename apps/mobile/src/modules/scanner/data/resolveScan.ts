import { isApiError, isNetworkError } from "@luxkontor/api-client";

import type { DataContext } from "../../../runtime/DataContext";
import type { CodeMatch } from "../../products/data/findVariantByCode";
import type { PricedVariant } from "../../products/data/pricedVariants";
import { parseScanCode, parseShippingLabel } from "../lib/parseScanCode";
import { findEnergyLabelVariants, lookUpScan, parseShareToken } from "./lookUpScan";
import { recordScan } from "./recentScans";

export interface ScanMiss {
  kind: "miss";
  text: string;
  /** True when the catalog could not be updated, so that a later sync may still find the code. */
  isPending: boolean;
}

export type ScanResult =
  | { kind: "match"; match: CodeMatch }
  | { kind: "ambiguous"; variants: PricedVariant[] }
  | { kind: "sharedProject"; token: string }
  | ScanMiss;

interface ScanRequest {
  text: string;
  isOnline: boolean;
  /** Called when the lookup starts to wait for the network. */
  onSyncStart?: () => void;
}

/** Returns false when the server is unreachable or refuses the request. */
async function updateCatalog(context: DataContext): Promise<boolean> {
  try {
    await context.runSync("catalog");
    return true;
  } catch (error) {
    if (isNetworkError(error) || isApiError(error)) return false;
    throw error;
  }
}

/** Looks text up, after a miss once more in the updated catalog, and adds it to the recent scans. */
export async function resolveScan(context: DataContext, request: ScanRequest): Promise<ScanResult> {
  const { text, isOnline, onSyncStart } = request;
  const token = parseShareToken(context, text);
  if (token) return { kind: "sharedProject", token };
  if (parseScanCode(text).length === 0 && !parseShippingLabel(text)) return { kind: "miss", text, isPending: false };

  const scannedAt = new Date().toISOString();
  let match = await lookUpScan(context, text);
  let isCatalogUpdated = false;
  if (!match && isOnline) {
    onSyncStart?.();
    // A new article can come with a customer price.
    context.requestSync("prices");
    isCatalogUpdated = await updateCatalog(context);
    match = await lookUpScan(context, text);
  }

  const variants = await findEnergyLabelVariants(context, text);
  if (variants.length > 1) return { kind: "ambiguous", variants };
  await recordScan(context, { text, match, scannedAt });
  return match ? { kind: "match", match } : { kind: "miss", text, isPending: !isCatalogUpdated };
}
