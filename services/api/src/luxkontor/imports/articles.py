from collections.abc import Collection

from sqlalchemy import any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.catalog.models import Variant

KNOWN_ARTICLES_STATEMENT = select(Variant.article_no).where(Variant.article_no == any_(bindparam("article_nos")))


async def find_unknown_article_nos(session: AsyncSession, article_nos: Collection[str]) -> set[str]:
    """Return those of article_nos that no variant has."""
    distinct_article_nos = set(article_nos)
    known_article_nos = await session.scalars(KNOWN_ARTICLES_STATEMENT, {"article_nos": list(distinct_article_nos)})
    return distinct_article_nos.difference(known_article_nos)
