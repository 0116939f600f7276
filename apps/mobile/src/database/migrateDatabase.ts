import type { SqlDatabase } from "../platform/sql/SqlDatabase";
import { INITIAL_SCHEMA } from "./migrations/001-initial/schema";

/** A released migration never changes; a schema change appends one. */
const MIGRATIONS = [INITIAL_SCHEMA];

/** Applies the pending migrations in one transaction, so an interrupted run leaves the previous schema whole. */
export async function migrateDatabase(database: SqlDatabase, migrations: string[] = MIGRATIONS): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const [row] = await transaction.selectRows<{ user_version: number }>("PRAGMA user_version");
    const pendingMigrations = migrations.slice(row?.user_version);
    if (pendingMigrations.length === 0) return;
    for (const migration of pendingMigrations) await transaction.runScript(migration);
    await transaction.runScript(`PRAGMA user_version = ${migrations.length}`);
  });
}
