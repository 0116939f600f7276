import { insertRows } from "../../../database/insertRows";
import type { DataContext } from "../../../runtime/DataContext";
import type { CodeMatch } from "../../products/data/findVariantByCode";
import { readPricedVariants } from "../../products/data/pricedVariants";
import { readCatalogSyncState } from "../../products/data/syncCatalog";
import { canIdentifyVariant } from "../lib/parseScanCode";
import { lookUpScan } from "./lookUpScan";

/** Applies to hits and misses separately, so that a long batch does not displace a code that waits for a sync. */
const MAX_SCAN_COUNT = 50;

interface Scan {
  text: string;
  match: CodeMatch | null;
  /** An ISO timestamp. */
  scannedAt: string;
}

export interface RecentScan extends Scan {
  /** A miss is "pending" until the next catalog sync, and then "foundLater" or "unknown". */
  status: "found" | "foundLater" | "pending" | "unknown";
}

interface ScanRow {
  text: string;
  variantId: string | null;
  quantity: number | null;
  scannedAt: string;
}

export async function recordScan({ ownerId, writeData }: DataContext, { text, match, scannedAt }: Scan): Promise<void> {
  if (!canIdentifyVariant(text)) return;
  const matchColumns = { variant_id: match?.variant.id ?? null, quantity: match?.quantity ?? null };
  await writeData(["scans"], async (transaction) => {
    await insertRows(transaction, "recent_scans", [
      { owner_id: ownerId, text, scanned_at: scannedAt, ...matchColumns },
    ]);
    await transaction.runStatement(
      `DELETE FROM recent_scans WHERE sequence IN (
         SELECT sequence FROM recent_scans WHERE owner_id = ? AND (variant_id IS NULL) = ?
         ORDER BY sequence DESC LIMIT -1 OFFSET ${MAX_SCAN_COUNT})`,
      [ownerId, match ? 0 : 1],
    );
  });
}

/** Returns the newest scan first. Each miss is looked up again in the current catalog. */
export async function readRecentScans(context: DataContext): Promise<RecentScan[]> {
  const { database, ownerId } = context;
  const rows = await database.selectRows<ScanRow>(
    `SELECT text, variant_id AS variantId, quantity, scanned_at AS scannedAt
     FROM recent_scans WHERE owner_id = ? ORDER BY sequence DESC`,
    [ownerId],
  );
  const variantIds = rows.flatMap((row) => row.variantId ?? []);
  const variants = await readPricedVariants(database, ownerId, variantIds);
  const { completedAt = "" } = await readCatalogSyncState(context);

  async function convertRow({ text, variantId, quantity, scannedAt }: ScanRow): Promise<RecentScan> {
    const variant = variantId && variants.get(variantId);
    if (variant && quantity) return { text, scannedAt, match: { variant, quantity }, status: "found" };
    const match = await lookUpScan(context, text);
    if (match) return { text, scannedAt, match, status: "foundLater" };
    return { text, scannedAt, match, status: completedAt > scannedAt ? "unknown" : "pending" };
  }
  return Promise.all(rows.map(convertRow));
}

/** Turns the "foundLater" entries of scans into ordinary hits, once the user has seen them. */
export async function acknowledgeScans({ ownerId, writeData }: DataContext, scans: RecentScan[]): Promise<void> {
  await writeData(["scans"], async (transaction) => {
    for (const { text, match, status } of scans) {
      if (status !== "foundLater" || !match) continue;
      await transaction.runStatement(
        "UPDATE OR REPLACE recent_scans SET variant_id = ?, quantity = ? WHERE owner_id = ? AND text = ?",
        [match.variant.id, match.quantity, ownerId, text],
      );
    }
  });
}

export async function clearRecentScans({ ownerId, writeData }: DataContext): Promise<void> {
  await writeData(["scans"], (transaction) =>
    transaction.runStatement("DELETE FROM recent_scans WHERE owner_id = ?", [ownerId]),
  );
}
