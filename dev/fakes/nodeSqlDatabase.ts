import { DatabaseSync } from "node:sqlite";

import { createSqlDatabase, type SqlDatabase, type SqlValue } from "../../apps/mobile/src/platform/sql/SqlDatabase";

/** Opens real SQLite in Node. Like expo-sqlite, it prepares a statement on every call. */
export function openNodeDatabase(filePath = ":memory:"): SqlDatabase {
  const database = new DatabaseSync(filePath);
  return createSqlDatabase({
    selectRows: async <Row>(sql: string, parameters: SqlValue[] = []) =>
      database.prepare(sql).all(...parameters) as Row[],
    async runStatement(sql, parameters = []) {
      database.prepare(sql).run(...parameters);
    },
    runScript: async (sql) => database.exec(sql),
  });
}
