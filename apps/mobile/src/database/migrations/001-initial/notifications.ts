export const NOTIFICATION_TABLES = `
  CREATE TABLE notifications (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    kind TEXT NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL,
    target_id TEXT,
    collapse_id TEXT NOT NULL,
    at TEXT NOT NULL,
    is_read INTEGER NOT NULL,
    is_muted INTEGER NOT NULL,
    is_pushed INTEGER NOT NULL,
    is_shown INTEGER NOT NULL,
    PRIMARY KEY (owner_id, id)
  );
  CREATE INDEX notifications_at ON notifications (owner_id, at);
  CREATE INDEX notifications_collapse_id ON notifications (owner_id, collapse_id, at);
  CREATE INDEX notifications_is_read ON notifications (owner_id, is_read, at);

  -- A push can name a notification before the sync has stored it, so these two tables have no foreign key.
  CREATE TABLE live_notification_ids (owner_id TEXT NOT NULL, id TEXT NOT NULL, PRIMARY KEY (owner_id, id));
  CREATE TABLE unsent_notification_reads (owner_id TEXT NOT NULL, id TEXT NOT NULL, PRIMARY KEY (owner_id, id));
`;
