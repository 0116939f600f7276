"""Loads and stores products in bulk. Plain dataclasses are several times faster than ORM objects, and comparable."""

from collections.abc import Sequence
from dataclasses import dataclass, field, fields
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from pydantic_core import to_json
from sqlalchemy import TextClause, any_, bindparam, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.catalog.models import Product, Variant


@dataclass(slots=True)
class VariantState:
    article_no: str
    product_id: UUID
    sort: int
    id: UUID = field(default_factory=uuid4)
    ean: str | None = None
    attributes: dict[str, Any] = field(default_factory=dict)
    packagings: list[dict[str, Any]] = field(default_factory=list)
    price_delta: Decimal = Decimal(0)
    successor_article_no: str | None = None
    energy_class: str | None = None
    eprel_id: str | None = None
    active: bool = True


@dataclass(slots=True)
class ProductState:
    article_no: str
    id: UUID = field(default_factory=uuid4)
    # None only until a new product has been merged.
    category_id: UUID | None = None
    ean: str | None = None
    name_de: str = ""
    name_en: str = ""
    description_de: str = ""
    description_en: str = ""
    specs: dict[str, Any] = field(default_factory=dict)
    image_urls: list[str] = field(default_factory=list)
    thumbnail_url: str | None = None
    datasheet_url: str | None = None
    list_price: Decimal = Decimal(0)
    active: bool = True
    # By article number, in the order of their sort values.
    variants: dict[str, VariantState] = field(default_factory=dict)


PRODUCT_COLUMN_NAMES = [item.name for item in fields(ProductState) if item.name != "variants"]
VARIANT_COLUMN_NAMES = [item.name for item in fields(VariantState)]

PRODUCTS_STATEMENT = select(*(Product.__table__.c[name] for name in PRODUCT_COLUMN_NAMES)).where(
    Product.article_no == any_(bindparam("article_nos"))
)
VARIANTS_STATEMENT = (
    select(*(Variant.__table__.c[name] for name in VARIANT_COLUMN_NAMES))
    .where(Variant.product_id == any_(bindparam("product_ids")))
    .order_by(Variant.sort, Variant.article_no)
)


def _create_upsert_statement(table_name: str, column_names: list[str], *extra_assignments: str) -> TextClause:
    # Assigning a key column would take a lock that blocks carts and orders from referring to the row.
    assignments = [f"{name} = excluded.{name}" for name in column_names if name not in ("id", "article_no")]
    return text(f"""
        INSERT INTO {table_name} ({", ".join(column_names)})
        SELECT {", ".join(column_names)}
        FROM json_populate_recordset(CAST(NULL AS {table_name}), CAST(CAST(:rows AS text) AS json))
        ON CONFLICT (id) DO UPDATE SET {", ".join([*assignments, *extra_assignments])}
    """)


UPSERT_PRODUCTS_STATEMENT = _create_upsert_statement("products", PRODUCT_COLUMN_NAMES, "updated_at = clock_timestamp()")
UPSERT_VARIANTS_STATEMENT = _create_upsert_statement("variants", VARIANT_COLUMN_NAMES)


async def load_product_article_nos(session: AsyncSession) -> dict[str, str]:
    """Return the article number of the product of every variant, by the article number of the variant."""
    rows = await session.execute(select(Variant.article_no, Product.article_no).join_from(Variant, Product))
    return {article_no: product_article_no for article_no, product_article_no in rows}  # noqa: C416


async def load_products(session: AsyncSession, article_nos: Sequence[str]) -> dict[str, ProductState]:
    """Return the stored products among article_nos with all their variants, by article number."""
    product_rows = await session.execute(PRODUCTS_STATEMENT, {"article_nos": article_nos})
    products = {row.id: ProductState(*row) for row in product_rows}
    for row in await session.execute(VARIANTS_STATEMENT, {"product_ids": list(products)}):
        variant = VariantState(*row)
        products[variant.product_id].variants[variant.article_no] = variant
    return {product.article_no: product for product in products.values()}


async def save_products(session: AsyncSession, products: Sequence[ProductState]) -> None:
    """Store products with their variants and set their updated_at. The caller holds the catalog lock."""
    variants = [variant for product in products for variant in product.variants.values()]
    product_json = to_json(products, exclude={"__all__": {"variants"}})
    await session.execute(UPSERT_PRODUCTS_STATEMENT, {"rows": product_json.decode()})
    await session.execute(UPSERT_VARIANTS_STATEMENT, {"rows": to_json(variants).decode()})
