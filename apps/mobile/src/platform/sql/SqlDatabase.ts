import { Mutex } from "async-mutex";

export type SqlValue = string | number | null;

export interface SqlReader {
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection. App code receives it only inside a transaction. */
export interface SqlConnection extends SqlReader {
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  /** Runs several statements without parameters. */
  runScript(sql: string): Promise<void>;
}

export interface SqlDatabase extends SqlReader {
  /** Commits when task resolves. task must use its argument: a call on the database would wait for task to end. */
  runTransaction<Result>(task: (transaction: SqlConnection) => Promise<Result>): Promise<Result>;
}

/** Serializes all access to connection, so that no statement joins another caller's transaction. */
export function createSqlDatabase(connection: SqlConnection): SqlDatabase {
  const mutex = new Mutex();
  return {
    selectRows: (sql, parameters) => mutex.runExclusive(() => connection.selectRows(sql, parameters)),
    runTransaction: (task) =>
      mutex.runExclusive(async () => {
        await connection.runScript("BEGIN IMMEDIATE");
        try {
          const result = await task(connection);
          await connection.runScript("COMMIT");
          return result;
        } catch (error) {
          // After some errors, such as a full disk, SQLite has already rolled back and refuses a second ROLLBACK.
          await connection.runScript("ROLLBACK").catch(() => undefined);
          throw error;
        }
      }),
  };
}
