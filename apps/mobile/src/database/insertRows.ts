import type { SqlConnection, SqlValue } from "../platform/sql/SqlDatabase";

export type SqlRow = Record<string, SqlValue | boolean>;

/**
 * Inserts rows, whose keys are column names, with one statement: each call into native code has a fixed cost.
 * A conflicting row is replaced, unless onConflict gives the rest of an ON CONFLICT clause.
 */
export async function insertRows(
  transaction: SqlConnection,
  tableName: string,
  rows: SqlRow[],
  onConflict?: string,
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const values = columns.map((_, index) => `entry.value ->> ${index}`);
  const body = `INTO ${tableName} (${columns.join()}) SELECT ${values.join()} FROM json_each(?) AS entry`;
  // Without a WHERE clause, SQLite parses ON as a join constraint.
  const sql = onConflict ? `INSERT ${body} WHERE true ON CONFLICT ${onConflict}` : `REPLACE ${body}`;
  await transaction.runStatement(sql, [JSON.stringify(rows.map((row) => columns.map((column) => row[column])))]);
}
