"""The catalog delta. PostgreSQL builds its JSON, which is about four times faster than the ORM with Pydantic."""

import json
from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, Field
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.cursors import decode_cursor, encode_cursor

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
CursorTime = Annotated[AwareDatetime, Field(ge=EPOCH, lt=datetime(9999, 1, 1, tzinfo=UTC))]

# The column aliases are the fields of ProductResponse.
SELECT_PRODUCTS = """
    SELECT id, article_no AS "articleNo", ean, category_id AS "categoryId",
           name_de AS "nameDe", name_en AS "nameEn",
           description_de AS "descriptionDe", description_en AS "descriptionEn", specs,
           image_urls AS "imageUrls", thumbnail_url AS "thumbnailUrl", datasheet_url AS "datasheetUrl",
           CAST(list_price AS text) AS "listPrice", active, updated_at AS "updatedAt",
           (
               SELECT coalesce(json_agg(variant), '[]') FROM (
                   SELECT id, product_id AS "productId", article_no AS "articleNo", ean, attributes, packagings,
                          CAST(price_delta AS text) AS "priceDelta", successor_article_no AS "successorArticleNo",
                          energy_class AS "energyClass", eprel_id AS "eprelId", active
                   FROM variants WHERE product_id = products.id ORDER BY sort, article_no
               ) variant
           ) AS variants
    FROM products
"""

# One statement reads categories and products from one snapshot.
DELTA_STATEMENT = text(f"""
    WITH page AS (
        {SELECT_PRODUCTS}
        WHERE (updated_at, id) > (:updated_at, :id)
        ORDER BY updated_at, id
        LIMIT :page_size
    ),
    last_product AS (SELECT "updatedAt" AS updated_at, id FROM page ORDER BY "updatedAt" DESC, id DESC LIMIT 1),
    changed_category AS (
        SELECT id, parent_id AS "parentId", name_de AS "nameDe", name_en AS "nameEn", sort
        FROM categories WHERE updated_at > :categories_updated_at ORDER BY sort, id
    )
    SELECT (SELECT CAST(coalesce(json_agg(page), '[]') AS text) FROM page) AS products_json,
           (SELECT CAST(coalesce(json_agg(changed_category), '[]') AS text) FROM changed_category) AS categories_json,
           (SELECT updated_at FROM last_product) AS updated_at,
           (SELECT id FROM last_product) AS id,
           (SELECT max(updated_at) FROM categories) AS categories_updated_at,
           (
               SELECT count(*) FROM products
               WHERE (updated_at, id) > ((SELECT updated_at FROM last_product), (SELECT id FROM last_product))
           ) AS remaining_count
""")


class CatalogCursor(BaseModel, extra="forbid"):
    updated_at: CursorTime = EPOCH
    id: UUID = UUID(int=0)
    categories_updated_at: CursorTime = EPOCH


async def read_catalog_json(session: AsyncSession, *, since: str | None, page_size: int) -> str:
    """Return the CatalogPage of the changes after the cursor since, as JSON text."""
    cursor = decode_cursor(since, CatalogCursor)
    row = (await session.execute(DELTA_STATEMENT, {**cursor.model_dump(), "page_size": page_size})).one()
    next_cursor = CatalogCursor(
        updated_at=row.updated_at or cursor.updated_at,
        id=row.id or cursor.id,
        categories_updated_at=row.categories_updated_at or cursor.categories_updated_at,
    )
    return (
        f'{{"categories":{row.categories_json},"products":{row.products_json},'
        f'"nextCursor":"{encode_cursor(next_cursor)}","hasMore":{json.dumps(row.remaining_count > 0)},'
        f'"remainingCount":{row.remaining_count}}}'
    )
