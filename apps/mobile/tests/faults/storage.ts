const DEFAULT_MAX_PAGE_COUNT = 4_294_967_294;

/** Makes every write fail that needs another page. */
export async function limitDatabaseSize(database) {
  // SQLite raises the limit to the current page count.
  await database.selectRows("PRAGMA max_page_count = 1");
}

/** Also uses up the free space within the pages of the change queue, so that no edit fits. */
export async function fillDatabase(database) {
  await limitDatabaseSize(database);
  const sql = "INSERT INTO change_queue (change_id, owner_id, kind, record_id, payload) VALUES (?, '', '', '', '')";
  await expect(async () => {
    for (let rowIndex = 0; ; rowIndex++) await database.selectRows(sql, [String(rowIndex)]);
  }).rejects.toMatchObject({ message: "database or disk is full" });
}

export async function removeDatabaseSizeLimit(database) {
  await database.selectRows(`PRAGMA max_page_count = ${DEFAULT_MAX_PAGE_COUNT}`);
}
