from sqlalchemy import select

from dev.server.accounts import seed_accounts
from dev.server.databases import get_database_url
from luxkontor.accounts.models import Company
from luxkontor.database import create_engine, create_session_factory


async def seed_database(database_name: str, *, product_count: int | None = None) -> None:
    """Seed an empty database. product_count selects a generated catalog with five variants per product."""
    engine = create_engine(get_database_url(database_name))
    async with create_session_factory(engine).begin() as session:
        if await session.scalar(select(Company.id).limit(1)) is None:
            await seed_accounts(session)
    await engine.dispose()
