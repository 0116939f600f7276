from sqlalchemy import any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.models import Company
from luxkontor.imports.errors import InputError
from luxkontor.imports.price_writer import PriceRow, write_prices
from luxkontor.imports.report import Record, Report
from luxkontor.imports.validation import reject_unknown_articles
from luxkontor.localization import get_business_date
from luxkontor.pricing.models import CustomerPrice
from luxkontor.pricing.service import lock_prices

STORED_PRICES_STATEMENT = select(
    CustomerPrice.price_list_id, CustomerPrice.article_no, CustomerPrice.net_price, CustomerPrice.valid_until
).where(
    CustomerPrice.price_list_id == any_(bindparam("price_list_ids")),
    CustomerPrice.net_price.is_not(None),
)


async def import_price_records(session: AsyncSession, report: Report) -> None:
    await reject_unknown_articles(session, report.records)
    for record in report.records:
        if not record.values.get("netPrice") and not record.values.get("remove"):
            record.add_error("netPrice", InputError("missing_price"))

    allows_writing = report.allows_writing()
    if allows_writing:
        await lock_prices(session)
    rows = await _merge_records(session, report)
    if allows_writing:
        await write_prices(session, rows)


async def _merge_records(session: AsyncSession, report: Report) -> list[PriceRow]:
    records = report.list_valid_records()
    stored_rows = await _load_stored_rows(session, {record.values["priceListId"] for record in records})
    assigned_price_list_ids = set(await session.scalars(select(Company.price_list_id).distinct()))
    today = get_business_date()

    rows = []
    for record in records:
        row = _merge_record(record, stored_rows.get((record.values["priceListId"], record.article_no)))
        if row.price_list_id not in assigned_price_list_ids:
            report.add_warning("unassigned_price_list", row=record.row, column="priceListId", value=row.price_list_id)
        if row.valid_until and row.valid_until < today:
            report.add_warning("expired_price", row=record.row, column="validUntil", value=row.valid_until)
        rows.append(row)
        report.processed_count += 1
    return rows


async def _load_stored_rows(session: AsyncSession, price_list_ids: set[str]) -> dict[tuple[str, str], PriceRow]:
    rows = await session.execute(STORED_PRICES_STATEMENT, {"price_list_ids": list(price_list_ids)})
    return {(row.price_list_id, row.article_no): PriceRow(*row) for row in rows}


def _merge_record(record: Record, stored_row: PriceRow | None) -> PriceRow:
    values = record.values
    if values.get("remove"):
        row = PriceRow(values["priceListId"], record.article_no, None)
    else:
        valid_until = values.get("validUntil", stored_row.valid_until if stored_row else None)
        row = PriceRow(values["priceListId"], record.article_no, values["netPrice"], valid_until)
    if stored_row or row.net_price:
        record.set_changes(_describe_row(stored_row) if stored_row else None, _describe_row(row))
    values.update(_describe_row(row))
    return row


def _describe_row(row: PriceRow) -> dict[str, object]:
    return {"netPrice": row.net_price, "validUntil": row.valid_until}
