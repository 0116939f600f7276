export const ANALYTICS_TABLES = `
  CREATE TABLE analytics_events (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    owner_id TEXT NOT NULL,
    -- An AnalyticsEventRequest.
    json TEXT NOT NULL
  );
`;
