import type { SqlConnection, SqlReader } from "../platform/sql/SqlDatabase";

export interface QueuedChange<Payload> {
  changeId: string;
  recordId: string;
  payload: Payload;
  /** A sent change is immutable, because the server may have applied it under its changeId. */
  isSent: boolean;
}

/** The local edits of one kind that the server has not acknowledged, oldest first. */
export interface ChangeQueue<Payload> {
  listChanges(reader: SqlReader, ownerId: string, recordId?: string): Promise<QueuedChange<Payload>[]>;
  /** Appends change, or replaces the payload of the unsent change that has its changeId. */
  saveChange(transaction: SqlConnection, ownerId: string, change: Omit<QueuedChange<Payload>, "isSent">): Promise<void>;
  /** Returns the oldest change and marks it as sent. Commit before sending it. */
  claimNextChange(
    transaction: SqlConnection,
    ownerId: string,
    recordId?: string,
  ): Promise<QueuedChange<Payload> | null>;
  deleteChange(transaction: SqlConnection, changeId: string): Promise<void>;
}

interface ChangeRow {
  change_id: string;
  record_id: string;
  payload: string;
  is_sent: number;
}

export function defineChangeQueue<Payload>(kind: string): ChangeQueue<Payload> {
  const listChanges: ChangeQueue<Payload>["listChanges"] = async (reader, ownerId, recordId) => {
    const rows = await reader.selectRows<ChangeRow>(
      `SELECT change_id, record_id, payload, is_sent FROM change_queue
       WHERE owner_id = ? AND kind = ? AND record_id = coalesce(?, record_id) ORDER BY sequence`,
      [ownerId, kind, recordId ?? null],
    );
    return rows.map((row) => ({
      changeId: row.change_id,
      recordId: row.record_id,
      payload: JSON.parse(row.payload) as Payload,
      isSent: row.is_sent === 1,
    }));
  };

  return {
    listChanges,
    async saveChange(transaction, ownerId, { changeId, recordId, payload }) {
      const savedRows = await transaction.selectRows(
        `INSERT INTO change_queue (change_id, owner_id, kind, record_id, payload) VALUES (?, ?, ?, ?, ?)
         ON CONFLICT (change_id) DO UPDATE SET payload = excluded.payload WHERE NOT is_sent RETURNING sequence`,
        [changeId, ownerId, kind, recordId, JSON.stringify(payload)],
      );
      if (savedRows.length === 0) throw new Error(`changeId ${changeId} has been sent and is immutable`);
    },
    async claimNextChange(transaction, ownerId, recordId) {
      const [change] = await listChanges(transaction, ownerId, recordId);
      if (!change) return null;
      await transaction.runStatement("UPDATE change_queue SET is_sent = 1 WHERE change_id = ?", [change.changeId]);
      return { ...change, isSent: true };
    },
    deleteChange: (transaction, changeId) =>
      transaction.runStatement("DELETE FROM change_queue WHERE change_id = ?", [changeId]),
  };
}

/** Counts the records of ownerId, of any kind except ignoredKind, that have a queued change. */
export async function countUnsyncedRecords(reader: SqlReader, ownerId: string, ignoredKind?: string): Promise<number> {
  const sql = "SELECT DISTINCT kind, record_id FROM change_queue WHERE owner_id = ? AND kind IS NOT ?";
  return (await reader.selectRows(sql, [ownerId, ignoredKind ?? null])).length;
}
