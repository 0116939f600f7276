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

  -- The search tables are derived from those above. Their text columns hold normalized words (searchText.ts).
  CREATE TABLE category_search (
    category_id TEXT PRIMARY KEY,
    -- The names of the category and its ancestors.
    text TEXT NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE product_search (
    key INTEGER PRIMARY KEY,
    category_id TEXT NOT NULL,
    -- The number of products that its category held when the product was first stored.
    category_rank INTEGER NOT NULL,
    name_text TEXT NOT NULL,
    sort_key_de TEXT NOT NULL,
    sort_key_en TEXT NOT NULL,
    product_id TEXT NOT NULL UNIQUE,
    -- The codes, specs and descriptions that apply to all of its variants.
    text TEXT NOT NULL
  );
  CREATE INDEX product_search_category ON product_search (category_id);

  CREATE TABLE variant_search (
    product_key INTEGER NOT NULL,
    sort INTEGER NOT NULL,
    is_active INTEGER NOT NULL,
    text TEXT NOT NULL,
    wattage REAL,
    color_temperature REAL,
    ip_solids INTEGER,
    ip_water INTEGER,
    list_cents INTEGER NOT NULL,
    article_no TEXT NOT NULL,
    variant_id TEXT NOT NULL,
    PRIMARY KEY (product_key, sort)
  ) WITHOUT ROWID;

  -- One document per product, whose rowid is product_search.key, with the text of its category and variants.
  CREATE VIRTUAL TABLE search_trigrams USING fts5 (
    text, content = '', contentless_delete = 1, detail = none, tokenize = 'trigram case_sensitive 1'
  );

  CREATE TABLE customer_prices (
    owner_id TEXT NOT NULL,
    article_no TEXT NOT NULL,
    net_price_cents INTEGER NOT NULL,
    valid_until TEXT,
    PRIMARY KEY (owner_id, article_no)
  ) WITHOUT ROWID;
`;
