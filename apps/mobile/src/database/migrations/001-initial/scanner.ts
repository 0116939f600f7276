export const SCANNER_TABLES = `
  CREATE TABLE scan_batch_lines (
    sequence INTEGER PRIMARY KEY,
    owner_id TEXT NOT NULL,
    -- Separates the batch of the Scan tab from those of project rooms.
    batch_id TEXT NOT NULL,
    variant_id TEXT NOT NULL,
    quantity INTEGER NOT NULL,
    UNIQUE (owner_id, batch_id, variant_id)
  );

  CREATE TABLE recent_scans (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    owner_id TEXT NOT NULL,
    text TEXT NOT NULL,
    -- Both are NULL until the user has seen a match for text.
    variant_id TEXT,
    quantity INTEGER,
    scanned_at TEXT NOT NULL,
    UNIQUE (owner_id, text),
    UNIQUE (owner_id, variant_id, quantity)
  );
`;
