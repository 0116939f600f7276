export const CORE_TABLES = `
  CREATE TABLE stored_values (
    owner_id TEXT NOT NULL,
    key TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (owner_id, key)
  );

  CREATE TABLE change_queue (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    change_id TEXT NOT NULL UNIQUE,
    owner_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    record_id TEXT NOT NULL,
    payload TEXT NOT NULL,
    is_sent INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX change_queue_record ON change_queue (owner_id, kind, record_id);
`;
