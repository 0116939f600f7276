export const CATALOG_TABLES = `
  CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    parent_id TEXT,
    name_de TEXT NOT NULL,
    name_en TEXT NOT NULL,
    sort INTEGER NOT NULL
  );

  CREATE TABLE products (
    id TEXT PRIMARY KEY,
    category_id TEXT NOT NULL,
    name_de TEXT NOT NULL,
    name_en TEXT NOT NULL,
    thumbnail_url TEXT,
    list_price_cents INTEGER NOT NULL,
    -- The remaining fields of ProductResponse, without the variants.
    details_json TEXT NOT NULL
  );

  CREATE TABLE variants (
    id TEXT PRIMARY KEY,
    product_id TEXT NOT NULL,
    sort INTEGER NOT NULL,
    article_no TEXT NOT NULL,
    ean TEXT,
    attributes_json TEXT NOT NULL,
    price_delta_cents INTEGER NOT NULL,
    successor_article_no TEXT,
    energy_class TEXT,
    eprel_id TEXT,
    -- 1 when both the variant and its product are active.
    is_active INTEGER NOT NULL,
    -- The variant's attribute, or else the product's spec.
    wattage REAL,
    color_temperature REAL,
    ip_rating TEXT
  );
  CREATE INDEX variants_product ON variants (product_id, sort);

  -- Every code that identifies a variant, in normalized form.
  CREATE TABLE variant_codes (
    kind TEXT NOT NULL,
    value TEXT NOT NULL,
    variant_id TEXT NOT NULL,
    quantity INTEGER NOT NULL,
    PRIMARY KEY (kind, value, variant_id)
  ) WITHOUT ROWID;
  CREATE INDEX variant_codes_variant ON variant_codes (variant_id);

  CREATE TABLE customer_prices (
    owner_id TEXT NOT NULL,
    article_no TEXT NOT NULL,
    net_price_cents INTEGER NOT NULL,
    valid_until TEXT,
    PRIMARY KEY (owner_id, article_no)
  ) WITHOUT ROWID;
`;
