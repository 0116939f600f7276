import type * as SqliteWasm from "@sqlite.org/sqlite-wasm";

import { createSqlDatabase, type SqlDatabase, type SqlValue } from "../../apps/mobile/src/platform/sql/SqlDatabase";

const MODULE_URL = `${location.origin}/vendor/sqlite3.mjs`;

/** Opens SQLite in memory and saves it to the browser's file storage. The web build of expo-sqlite lacks FTS5. */
export async function openWasmDatabase(): Promise<SqlDatabase> {
  const { default: initializeSqlite } = (await import(/* @metro-ignore */ MODULE_URL)) as typeof SqliteWasm;
  const { capi, oo1, wasm } = await initializeSqlite();
  const database = new oo1.DB();

  const fileHandle = await (await navigator.storage.getDirectory()).getFileHandle("luxkontor.db", { create: true });
  const bytes = new Uint8Array(await (await fileHandle.getFile()).arrayBuffer());
  if (bytes.length > 0) {
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    const pointer = wasm.allocFromTypedArray(bytes);
    database.checkRc(capi.sqlite3_deserialize(database, "main", pointer, bytes.length, bytes.length, flags));
  }
  database.exec("PRAGMA foreign_keys = ON");

  let savedChangeCount = 0;
  async function saveChanges(): Promise<void> {
    if (savedChangeCount === database.changes(true)) return;
    savedChangeCount = database.changes(true);
    const stream = await fileHandle.createWritable();
    await stream.write(capi.sqlite3_js_db_export(database));
    await stream.close();
  }

  const selectRows = async <Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> =>
    database.selectObjects(sql, parameters.length > 0 ? parameters : undefined) as Row[];
  return createSqlDatabase({
    selectRows,
    async runStatement(sql, parameters) {
      await selectRows(sql, parameters);
    },
    async runScript(sql) {
      database.exec(sql);
      if (sql === "COMMIT") await saveChanges();
    },
  });
}
