"""Lists in commit order, which a client can resume later without skipping a row.

A writer holds its feed's lock from before it draws a change number until it commits. Rows of one feed therefore
become visible in the order of their change numbers.
"""

from collections.abc import Callable
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Query
from pydantic import BaseModel, Field
from sqlalchemy import BigInteger, Select, Sequence
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from luxkontor.cursors import decode_cursor, encode_cursor
from luxkontor.database import Base
from luxkontor.schemas import ItemT, Page

CHANGE_NUMBERS = Sequence("change_numbers", metadata=Base.metadata)

PageSizeQuery = Annotated[int, Query(ge=1, le=500)]


class ChangeTracked:
    """Mixin for a table that backs a change feed. INSERT and UPDATE draw a new number; an upsert must set it."""

    # Fetches the new number with RETURNING.
    __mapper_args__: Any = {"eager_defaults": True}  # noqa: RUF012

    change_number: Mapped[int] = mapped_column(
        BigInteger, default=CHANGE_NUMBERS.next_value(), onupdate=CHANGE_NUMBERS.next_value()
    )


class ChangeCursor(BaseModel, extra="forbid"):
    change_number: int = Field(default=0, ge=0, lt=2**63)


class ChangePage(Page[ItemT], Generic[ItemT]):
    sync_cursor: str = Field(description="Value for ?cursor= that returns every change after this page, now or later.")


RowT = TypeVar("RowT", bound=ChangeTracked)


async def read_change_page(
    session: AsyncSession,
    statement: Select[RowT],
    *,
    cursor: str | None,
    page_size: int,
    convert_row: Callable[[RowT], ItemT],
) -> ChangePage[ItemT]:
    """Return the rows of statement that changed after cursor, oldest change first."""
    position = decode_cursor(cursor, ChangeCursor)
    change_number = statement.column_descriptions[0]["entity"].change_number
    statement = statement.where(change_number > position.change_number).order_by(change_number).limit(page_size + 1)
    rows = (await session.scalars(statement)).all()

    page_rows = rows[:page_size]
    if page_rows:
        position = ChangeCursor(change_number=page_rows[-1].change_number)
    sync_cursor = encode_cursor(position)
    return ChangePage(
        items=[convert_row(row) for row in page_rows],
        next_cursor=sync_cursor if len(rows) > page_size else None,
        sync_cursor=sync_cursor,
    )
