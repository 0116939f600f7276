from sqlalchemy import any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.imports.report import Record, Report, RowStatus
from luxkontor.imports.stock_writer import StockRow, write_stock
from luxkontor.imports.validation import reject_unknown_articles
from luxkontor.stock.models import StockLevel

STORED_STOCK_STATEMENT = select(StockLevel.article_no, StockLevel.on_hand_quantity, StockLevel.next_arrival).where(
    StockLevel.article_no == any_(bindparam("article_nos"))
)


async def import_stock_records(session: AsyncSession, report: Report) -> None:
    await reject_unknown_articles(session, report.records)
    records = report.list_valid_records()
    result = await session.execute(STORED_STOCK_STATEMENT, {"article_nos": [record.article_no for record in records]})
    stored_rows = {row.article_no: StockRow(*row) for row in result}

    # Writing an unchanged row would lock it and delay the checkouts that reserve the article.
    changed_rows = []
    for record in records:
        row = _merge_record(record, stored_rows.get(record.article_no))
        if record.status is not RowStatus.UNCHANGED:
            changed_rows.append(row)
        report.processed_count += 1
    if report.allows_writing():
        await write_stock(session, changed_rows)


def _merge_record(record: Record, stored_row: StockRow | None) -> StockRow:
    next_arrival = record.values.setdefault("nextArrival", stored_row.next_arrival if stored_row else None)
    row = StockRow(record.article_no, record.values["onHandQuantity"], next_arrival)
    record.set_changes(_describe_row(stored_row) if stored_row else None, _describe_row(row))
    return row


def _describe_row(row: StockRow) -> dict[str, object]:
    return {"onHandQuantity": row.on_hand_quantity, "nextArrival": row.next_arrival}
