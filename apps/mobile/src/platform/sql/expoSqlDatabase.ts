import { openDatabaseAsync } from "expo-sqlite";

import { rethrowStorageError } from "../storage/expoStorageErrors";
import { createSqlDatabase, type SqlDatabase } from "./SqlDatabase";

let sharedDatabase: Promise<SqlDatabase> | undefined;

async function connectDatabase(): Promise<SqlDatabase> {
  // FTS5 finalizes its own statements when the connection closes; finalizing them twice crashes.
  const database = await openDatabaseAsync("luxkontor.db", { finalizeUnusedStatementsBeforeClosing: false });
  await database.execAsync("PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON");
  return createSqlDatabase({
    selectRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    async runStatement(sql, parameters = []) {
      await database.runAsync(sql, parameters).catch(rethrowStorageError);
    },
    runScript: (sql) => database.execAsync(sql).catch(rethrowStorageError),
  });
}

/** The app and its background task can run in one process, where they must share the connection and its mutex. */
export async function openExpoDatabase(): Promise<SqlDatabase> {
  sharedDatabase ??= connectDatabase().catch(rethrowStorageError);
  try {
    return await sharedDatabase;
  } catch (error) {
    sharedDatabase = undefined;
    throw error;
  }
}
