import { isApiError, isNetworkError } from "@luxkontor/api-client";

import type { DataContext } from "../../../runtime/DataContext";
import type { CodeMatch } from "../../products/data/findVariantByCode";
import type { PricedVariant } from "../../products/data/pricedVariants";
import { canIdentifyVariant } from "../lib/parseScanCode";
import { findEnergyLabelVariants, lookUpScan, parseShareToken } from "./lookUpScan";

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

/** Looks text up, and after a miss once more in the updated catalog. */
export async function resolveScan(context: DataContext, request: ScanRequest): Promise<ScanResult> {
  const { text, isOnline, onSyncStart } = request;
  const token = parseShareToken(context, text);
  if (token) return { kind: "sharedProject", token };
  if (!canIdentifyVariant(text)) return { kind: "miss", text, isPending: false };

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
  return match ? { kind: "match", match } : { kind: "miss", text, isPending: !isCatalogUpdated };
}
