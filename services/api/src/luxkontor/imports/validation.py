"""Checks across the records of a file."""

from collections.abc import Callable, Hashable, Iterable, Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.catalog.service import find_unknown_article_nos
from luxkontor.imports.errors import InputError
from luxkontor.imports.report import Record


def reject_duplicates(
    records: Iterable[Record], *, column: str, error_code: str, get_key: Callable[[Record], Hashable]
) -> None:
    """Reject each record that has a value in column and the key of an earlier record."""
    first_records: dict[Hashable, Record] = {}
    for record in records:
        if not record.values.get(column):
            continue
        first_record = first_records.setdefault(get_key(record), record)
        if first_record is not record:
            error = InputError(error_code, value=record.values[column], first_row=str(first_record.row))
            record.add_error(column, error)


def reject_duplicate_articles(records: Iterable[Record]) -> None:
    """An article can appear once in a file, or once for each price list."""
    reject_duplicates(
        records,
        column="articleNo",
        error_code="duplicate_article",
        get_key=lambda record: (record.values.get("priceListId"), record.article_no),
    )


async def reject_unknown_articles(session: AsyncSession, records: Sequence[Record]) -> None:
    unknown_article_nos = await find_unknown_article_nos(session, [record.article_no for record in records])
    for record in records:
        if record.article_no in unknown_article_nos:
            record.add_error("articleNo", InputError("unknown_article", value=record.article_no))
