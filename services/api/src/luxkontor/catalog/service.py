from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from luxkontor.catalog.models import Variant
from luxkontor.database import acquire_advisory_lock
from luxkontor.errors import NotFoundError


async def lock_catalog(session: AsyncSession) -> None:
    """Serialize catalog writers. Without this lock, a delta sync can skip a concurrently committed update."""
    await acquire_advisory_lock(session, "catalog")


async def get_variant(session: AsyncSession, article_no: str) -> Variant:
    """Return the variant with its product loaded."""
    statement = select(Variant).where(Variant.article_no == article_no).options(joinedload(Variant.product))
    variant = await session.scalar(statement)
    if variant is None:
        raise NotFoundError("articleNo", article_no)
    return variant
