import { GUEST_OWNER_ID } from "../../../database/owners";
import type { SqlConnection } from "../../../platform/sql/SqlDatabase";
import { MAX_QUANTITY } from "../../pricing/lib/limits";

/** Gives the guest's batches and recent scans to the user who signs in. */
export async function mergeGuestScans(transaction: SqlConnection, userId: string): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO scan_batch_lines (owner_id, batch_id, variant_id, quantity)
     SELECT ?, batch_id, variant_id, quantity FROM scan_batch_lines WHERE owner_id = ? ORDER BY sequence
     ON CONFLICT DO UPDATE SET quantity = min(quantity + excluded.quantity, ${MAX_QUANTITY})`,
    [userId, GUEST_OWNER_ID],
  );
  await transaction.runStatement("UPDATE OR REPLACE recent_scans SET owner_id = ? WHERE owner_id = ?", [
    userId,
    GUEST_OWNER_ID,
  ]);
}
