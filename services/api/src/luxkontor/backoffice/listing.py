"""The search and the pagination of list pages."""

from collections.abc import Sequence
from dataclasses import dataclass
from math import ceil
from typing import Annotated, Any

from pydantic import Field
from sqlalchemy import ColumnElement, Row, Select, and_, func, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from luxkontor.backoffice.forms import FormModel
from luxkontor.schemas import limit_text

PAGE_SIZE = 25


class ListQuery(FormModel):
    search: Annotated[str, limit_text(200)] = ""
    page: int = Field(default=1, ge=1)

    def has_filter(self) -> bool:
        return any(self.model_dump(exclude={"page"}).values())


@dataclass(frozen=True)
class ListPage:
    rows: Sequence[Row[*tuple[Any, ...]]]
    number: int
    page_count: int
    total_row_count: int


def match_search(search: str, *columns: InstrumentedAttribute[Any]) -> ColumnElement[bool]:
    """Match the rows in which every word of search occurs in one of columns, ignoring case."""
    word_conditions = [or_(*(column.icontains(word, autoescape=True) for column in columns)) for word in search.split()]
    return and_(true(), *word_conditions)


async def read_list_page(
    session: AsyncSession, statement: Select[*tuple[Any, ...]], page_number: int, *, page_size: int = PAGE_SIZE
) -> ListPage:
    """Return one page of the ordered statement. A page_number past the end gives the last page."""
    count_statement = select(func.count()).select_from(statement.order_by(None).subquery())
    total_row_count = (await session.execute(count_statement)).scalar_one()
    page_count = max(ceil(total_row_count / page_size), 1)
    page_number = min(page_number, page_count)
    result = await session.execute(statement.offset((page_number - 1) * page_size).limit(page_size))
    return ListPage(result.all(), page_number, page_count, total_row_count)
