import type { SqlConnection } from "../platform/sql/SqlDatabase";

/** Owns the rows that are created while nobody is signed in. A user's rows have the user's ID. */
export const GUEST_OWNER_ID = "guest";
/** Owns the stored values that do not depend on the user. */
export const DEVICE_OWNER_ID = "device";

/** Deletes the rows of ownerId from every table that has an owner_id column. */
export async function deleteOwnerRows(transaction: SqlConnection, ownerId: string): Promise<void> {
  const tables = await transaction.selectRows<{ name: string }>(
    `SELECT tables.name FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND columns.name = 'owner_id'`,
  );
  for (const { name } of tables) await transaction.runStatement(`DELETE FROM ${name} WHERE owner_id = ?`, [ownerId]);
}
