from collections.abc import Collection
from uuid import UUID

from sqlalchemy import any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.catalog.models import Variant
from luxkontor.database import acquire_advisory_lock

KNOWN_VARIANT_IDS_STATEMENT = select(Variant.id).where(Variant.id == any_(bindparam("variant_ids")))
KNOWN_ARTICLE_NOS_STATEMENT = select(Variant.article_no).where(Variant.article_no == any_(bindparam("article_nos")))


async def lock_catalog(session: AsyncSession) -> None:
    """Serialize catalog writers. Without this lock, a delta sync can skip a concurrently committed update."""
    await acquire_advisory_lock(session, "catalog")


async def find_unknown_variant_ids(session: AsyncSession, variant_ids: Collection[UUID]) -> set[UUID]:
    known_ids = await session.scalars(KNOWN_VARIANT_IDS_STATEMENT, {"variant_ids": list(variant_ids)})
    return set(variant_ids).difference(known_ids)


async def find_unknown_article_nos(session: AsyncSession, article_nos: Collection[str]) -> set[str]:
    """Return those of article_nos that no variant has."""
    distinct_article_nos = set(article_nos)
    known_article_nos = await session.scalars(KNOWN_ARTICLE_NOS_STATEMENT, {"article_nos": list(distinct_article_nos)})
    return distinct_article_nos.difference(known_article_nos)
