import type { SqlConnection, SqlReader } from "../platform/sql/SqlDatabase";

/** A small JSON document that exists at most once per owner, such as a sync cursor. */
export interface StoredValue<Value> {
  readValue(reader: SqlReader, ownerId: string): Promise<Value | null>;
  writeValue(transaction: SqlConnection, ownerId: string, value: Value): Promise<void>;
  deleteValue(transaction: SqlConnection, ownerId: string): Promise<void>;
}

export function defineStoredValue<Value>(key: string): StoredValue<Value> {
  return {
    async readValue(reader, ownerId) {
      const sql = "SELECT json FROM stored_values WHERE owner_id = ? AND key = ?";
      const [row] = await reader.selectRows<{ json: string }>(sql, [ownerId, key]);
      return row ? (JSON.parse(row.json) as Value) : null;
    },
    writeValue: (transaction, ownerId, value) =>
      transaction.runStatement("REPLACE INTO stored_values VALUES (?, ?, ?)", [ownerId, key, JSON.stringify(value)]),
    deleteValue: (transaction, ownerId) =>
      transaction.runStatement("DELETE FROM stored_values WHERE owner_id = ? AND key = ?", [ownerId, key]),
  };
}
