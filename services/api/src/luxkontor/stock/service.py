from collections.abc import Collection, Sequence
from datetime import date

from sqlalchemy import Result, any_, bindparam, func, select, text
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from luxkontor.catalog.models import Variant
from luxkontor.database import get_current_time
from luxkontor.stock.models import StockLevel
from luxkontor.stock.schemas import StockResponse

# greatest ignores NULL, so a variant without a stock row has 0.
AVAILABLE_QUANTITY = func.greatest(StockLevel.on_hand_quantity - StockLevel.reserved_quantity, 0)

STOCK_STATEMENT = (
    select(Variant.article_no, AVAILABLE_QUANTITY, StockLevel.next_arrival)
    .outerjoin_from(Variant, StockLevel)
    .where(Variant.article_no == any_(bindparam("article_nos")))
)
# The upsert also locks an article that has no row yet. Inserting that row later would violate the lock order.
LOCK_STOCK_STATEMENT = text("""
    INSERT INTO stock_levels AS stock (article_no)
    SELECT DISTINCT unnest(CAST(:article_nos AS text[])) ORDER BY 1
    ON CONFLICT (article_no) DO UPDATE SET reserved_quantity = stock.reserved_quantity
    RETURNING article_no, greatest(on_hand_quantity - reserved_quantity, 0), next_arrival
""")


async def list_stock(connection: AsyncConnection | AsyncSession, article_nos: Collection[str]) -> list[StockResponse]:
    """Return the stock of each known article in article_nos."""
    return _create_stock_responses(await connection.execute(STOCK_STATEMENT, {"article_nos": list(article_nos)}))


async def lock_stock(session: AsyncSession, article_nos: Collection[str]) -> list[StockResponse]:
    """Return the stock of article_nos, which must name variants, and lock it until the transaction ends."""
    return _create_stock_responses(await session.execute(LOCK_STOCK_STATEMENT, {"article_nos": list(article_nos)}))


async def list_out_of_stock_article_nos(session: AsyncSession) -> Sequence[str]:
    statement = select(Variant.article_no).outerjoin(StockLevel).where(Variant.active, AVAILABLE_QUANTITY == 0)
    return (await session.scalars(statement)).all()


def _create_stock_responses(rows: Result[str, int, date | None]) -> list[StockResponse]:
    checked_at = get_current_time()
    return [
        StockResponse(article_no=article_no, available=available, next_arrival=next_arrival, checked_at=checked_at)
        for article_no, available, next_arrival in rows
    ]
