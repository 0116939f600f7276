"""The stock movements of the order state machine. Each takes quantities by article number."""

from collections.abc import Mapping

from sqlalchemy import TextClause, text
from sqlalchemy.ext.asyncio import AsyncSession

# An upsert locks its rows in the order of its SELECT, which an UPDATE with a join does not guarantee.
UPSERT_IN_LOCK_ORDER = """
    INSERT INTO stock_levels AS stock (article_no, reserved_quantity)
    SELECT * FROM unnest(CAST(:article_nos AS text[]), CAST(:quantities AS bigint[])) ORDER BY 1
    ON CONFLICT (article_no) DO UPDATE SET
"""
RESERVE_STATEMENT = text(f"""{UPSERT_IN_LOCK_ORDER}
    reserved_quantity = stock.reserved_quantity + excluded.reserved_quantity
""")
RELEASE_STATEMENT = text(f"""{UPSERT_IN_LOCK_ORDER}
    reserved_quantity = stock.reserved_quantity - excluded.reserved_quantity
""")
DEDUCT_STATEMENT = text(f"""{UPSERT_IN_LOCK_ORDER}
    reserved_quantity = stock.reserved_quantity - excluded.reserved_quantity,
    on_hand_quantity = greatest(stock.on_hand_quantity - excluded.reserved_quantity, 0)
""")


async def reserve_stock(session: AsyncSession, quantities: Mapping[str, int]) -> None:
    await _move_stock(session, RESERVE_STATEMENT, quantities)


async def release_reserved_stock(session: AsyncSession, quantities: Mapping[str, int]) -> None:
    await _move_stock(session, RELEASE_STATEMENT, quantities)


async def deduct_reserved_stock(session: AsyncSession, quantities: Mapping[str, int]) -> None:
    await _move_stock(session, DEDUCT_STATEMENT, quantities)


async def _move_stock(session: AsyncSession, statement: TextClause, quantities: Mapping[str, int]) -> None:
    await session.execute(statement, {"article_nos": list(quantities), "quantities": list(quantities.values())})
