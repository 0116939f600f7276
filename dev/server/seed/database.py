import asyncio
from collections.abc import Iterator
from itertools import chain

from sqlalchemy import func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.accounts import AccountName, seed_accounts
from dev.server.databases import get_database_url
from dev.server.seed import rows
from dev.server.seed.catalogs import build_sample_catalog, generate_catalog
from dev.server.seed.media.assignment import assign_datasheets, assign_images
from dev.server.seed.orders import seed_orders
from dev.server.seed.products import SeedProduct
from dev.server.seed.projects import seed_projects
from dev.server.staff import seed_staff
from luxkontor.accounts.models import Company
from luxkontor.catalog.models import Category, Product, Variant
from luxkontor.change_feed import CHANGE_NUMBERS
from luxkontor.connection import open_session_factory
from luxkontor.database import Base
from luxkontor.pricing.models import CustomerPrice
from luxkontor.stock.models import StockLevel


async def seed_database(database_name: str, *, product_count: int | None = None) -> None:
    """Seed an empty database.

    product_count selects a generated catalog with five variants per product, and no datasheets, orders or projects.
    """
    database_url = get_database_url(database_name)
    async with open_session_factory(database_url) as session_factory, session_factory.begin() as session:
        if await session.scalar(select(Company.id).limit(1)) is not None:
            return
        await _insert_catalog(session, await asyncio.to_thread(_prepare_products, product_count))
        users = await seed_accounts(session)
        await seed_staff(session)
        if product_count is None:
            await seed_orders(session, users)
            await seed_projects(session, users[AccountName.CUSTOMER])


def _prepare_products(product_count: int | None) -> list[SeedProduct]:
    products = build_sample_catalog() if product_count is None else generate_catalog(product_count)
    assign_images(products)
    if product_count is None:
        assign_datasheets(products)
    return products


async def _insert_catalog(session: AsyncSession, products: list[SeedProduct]) -> None:
    await _copy_rows(session, Category, rows.create_category_rows())
    await _copy_rows(session, Product, rows.create_product_rows(products))
    await _copy_rows(session, Variant, rows.create_variant_rows(products))
    await _copy_rows(session, StockLevel, rows.create_stock_rows(products))
    await _copy_rows(session, CustomerPrice, rows.create_price_rows(products))
    await session.execute(select(func.setval(CHANGE_NUMBERS.name, func.max(CustomerPrice.change_number))))


async def _copy_rows(session: AsyncSession, model: type[Base], table_rows: Iterator[rows.Row]) -> None:
    """Insert table_rows with COPY in the session's transaction, and update the planner's statistics."""
    connection = await (await session.connection()).get_raw_connection()
    assert connection.driver_connection is not None
    first_row = next(table_rows)
    records = (tuple(row.values()) for row in chain([first_row], table_rows))
    await connection.driver_connection.copy_records_to_table(
        model.__tablename__, columns=list(first_row), records=records
    )
    await session.execute(text(f"ANALYZE {model.__tablename__}"))
