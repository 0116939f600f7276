"""The catalog delta. PostgreSQL builds the JSON of the products, which is much faster than the ORM with Pydantic."""

from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, Field
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection

from luxkontor.catalog.schemas import CategoryResponse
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

# As bytes, the JSON reaches the response without being decoded and encoded again.
CHANGED_PRODUCTS_STATEMENT = text(f"""
    SELECT id, "updatedAt" AS updated_at, convert_to(CAST(row_to_json(product) AS text), 'UTF8') AS json_bytes FROM (
        {SELECT_PRODUCTS} WHERE (updated_at, id) > (:updated_at, :id) ORDER BY updated_at, id LIMIT :page_size
    ) product
    ORDER BY updated_at, id
""")
CHANGED_PRODUCT_COUNT_STATEMENT = text("SELECT count(*) FROM products WHERE (updated_at, id) > (:updated_at, :id)")
CHANGED_CATEGORIES_STATEMENT = text(
    "SELECT * FROM categories WHERE updated_at > :categories_updated_at ORDER BY sort, id"
)


class CatalogCursor(BaseModel, extra="forbid"):
    updated_at: CursorTime = EPOCH
    id: UUID = UUID(int=0)
    categories_updated_at: CursorTime = EPOCH


async def read_catalog_json(connection: AsyncConnection, *, since: str | None, page_size: int) -> bytes:
    """Return the CatalogPage of the changes after the cursor since, as UTF-8 JSON."""
    cursor = decode_cursor(since, CatalogCursor)
    products = (
        await connection.execute(CHANGED_PRODUCTS_STATEMENT, {**cursor.model_dump(), "page_size": page_size})
    ).all()
    # Read after the products, so that the client receives every category to which they refer.
    categories = (await connection.execute(CHANGED_CATEGORIES_STATEMENT, cursor.model_dump())).all()
    if products:
        cursor.updated_at, cursor.id = products[-1].updated_at, products[-1].id
    if categories:
        cursor.categories_updated_at = max(category.updated_at for category in categories)
    remaining_count = (await connection.execute(CHANGED_PRODUCT_COUNT_STATEMENT, cursor.model_dump())).scalar_one()

    return b'{"categories":[%b],"products":[%b],"nextCursor":"%b","hasMore":%b,"remainingCount":%d}' % (
        b",".join(CategoryResponse.model_validate(category).model_dump_json().encode() for category in categories),
        b",".join(product.json_bytes for product in products),
        encode_cursor(cursor).encode(),
        b"true" if remaining_count > 0 else b"false",
        remaining_count,
    )
