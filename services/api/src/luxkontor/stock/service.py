from collections.abc import Collection, Sequence
from datetime import date

from sqlalchemy import Result, any_, bindparam, func, select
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
LOCK_STOCK_STATEMENT = (
    select(StockLevel.article_no, AVAILABLE_QUANTITY, StockLevel.next_arrival)
    .where(StockLevel.article_no == any_(bindparam("article_nos")))
    .order_by(StockLevel.article_no)
    .with_for_update(key_share=True)
)


async def list_stock(connection: AsyncConnection | AsyncSession, article_nos: Collection[str]) -> list[StockResponse]:
    """Return the stock of each known article in article_nos."""
    return _create_stock_responses(await connection.execute(STOCK_STATEMENT, {"article_nos": list(article_nos)}))


async def lock_stock(session: AsyncSession, article_nos: Collection[str]) -> list[StockResponse]:
    """Return the stock of the article_nos that have a stock row, and lock those rows until the transaction ends."""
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
