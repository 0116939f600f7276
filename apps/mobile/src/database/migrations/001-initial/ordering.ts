export const ORDERING_TABLES = `
  CREATE TABLE cart_lines (
    sequence INTEGER PRIMARY KEY,
    owner_id TEXT NOT NULL,
    variant_id TEXT NOT NULL,
    quantity INTEGER NOT NULL,
    UNIQUE (owner_id, variant_id)
  );

  CREATE TABLE orders (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    company_id TEXT NOT NULL,
    status TEXT NOT NULL,
    created_at TEXT NOT NULL,
    change_number INTEGER NOT NULL,
    search_text TEXT NOT NULL,
    -- An OrderResponse.
    json TEXT NOT NULL,
    PRIMARY KEY (owner_id, id)
  );
  CREATE INDEX orders_created_at ON orders (owner_id, created_at);
`;
