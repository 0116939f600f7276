from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

# An upsert locks its rows in the order of its SELECT, which must match the order of a reservation.
UPSERT_STATEMENT = text("""
    INSERT INTO stock_levels AS stock (article_no, on_hand_quantity, next_arrival)
    SELECT * FROM unnest(CAST(:article_nos AS text[]), CAST(:quantities AS bigint[]), CAST(:next_arrivals AS date[]))
    ORDER BY 1
    ON CONFLICT (article_no) DO UPDATE
    SET on_hand_quantity = excluded.on_hand_quantity, next_arrival = excluded.next_arrival
    WHERE (stock.on_hand_quantity, stock.next_arrival)
        IS DISTINCT FROM (excluded.on_hand_quantity, excluded.next_arrival)
    RETURNING article_no
""")


@dataclass(frozen=True, slots=True)
class StockRow:
    article_no: str
    on_hand_quantity: int
    next_arrival: date | None = None


async def write_stock(session: AsyncSession, rows: Iterable[StockRow]) -> int:
    """Store rows without touching the reserved quantities, and return the number of articles that changed.

    Of several rows for one article, the last one applies. The caller rejects unknown articles first (see
    find_unknown_article_nos).
    """
    distinct_rows = {row.article_no: row for row in rows}.values()
    parameters = {
        "article_nos": [row.article_no for row in distinct_rows],
        "quantities": [row.on_hand_quantity for row in distinct_rows],
        "next_arrivals": [row.next_arrival for row in distinct_rows],
    }
    return len((await session.scalars(UPSERT_STATEMENT, parameters)).all())
