export const PROJECT_TABLES = `
  CREATE TABLE projects (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    client_name TEXT NOT NULL,
    status TEXT NOT NULL,
    item_count INTEGER NOT NULL,
    net_cents INTEGER NOT NULL,
    updated_at TEXT NOT NULL,
    sync_state TEXT NOT NULL,
    is_visible INTEGER NOT NULL,
    -- 1 when the server may hold events after events_cursor.
    has_new_events INTEGER NOT NULL DEFAULT 1,
    events_cursor TEXT,
    -- A Project. The columns from name to is_visible are derived from it, so that a list parses no items.
    json TEXT NOT NULL,
    PRIMARY KEY (owner_id, id)
  );

  CREATE TABLE project_events (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    owner_id TEXT NOT NULL,
    project_id TEXT NOT NULL,
    id TEXT NOT NULL,
    type TEXT NOT NULL,
    detail TEXT NOT NULL,
    at TEXT NOT NULL,
    is_synced INTEGER NOT NULL,
    UNIQUE (owner_id, project_id, id)
  );
  CREATE INDEX project_events_order ON project_events (owner_id, project_id, is_synced, sequence DESC);
`;
