"""Checks of catalog values that depend on another column, another row or the stored catalog."""

from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.catalog.models import Variant
from luxkontor.imports.errors import InputError
from luxkontor.imports.report import Record, Report
from luxkontor.imports.validation import reject_duplicates

GTIN_LENGTH = 14


async def check_records(session: AsyncSession, report: Report, stored_article_nos: Collection[str]) -> None:
    imported_article_nos = {record.article_no for record in report.records}
    for record in report.records:
        _check_column_pairs(record, report)
        successor = record.values.get("successorArticleNo")
        if successor == record.article_no:
            record.add_error("successorArticleNo", InputError("own_successor"))
        elif successor and successor not in imported_article_nos and successor not in stored_article_nos:
            report.add_warning("unknown_successor", row=record.row, column="successorArticleNo", value=successor)
    await _check_eans(session, report)


def _check_column_pairs(record: Record, report: Report) -> None:
    values = record.values
    if values.get("cartonGtin") and not values.get("cartonQuantity"):
        record.add_error("cartonQuantity", InputError("incomplete_carton"))
    if values.get("cartonQuantity") and not values.get("cartonGtin"):
        report.add_warning("ignored_carton_quantity", row=record.row, column="cartonQuantity")
    if values.get("categoryEn") and len(values["categoryEn"]) != len(values.get("category") or ()):
        record.add_error("categoryEn", InputError("category_depth_mismatch"))


async def _check_eans(session: AsyncSession, report: Report) -> None:
    """A scan must lead to one article. A discontinued article may share its EAN with its successor."""
    records = [
        record for record in report.records if record.values.get("ean") and record.values.get("active") is not False
    ]
    reject_duplicates(
        (record for record in records if not record.errors), column="ean", error_code="duplicate_ean", get_key=_get_gtin
    )

    replaced_article_nos = {record.article_no for record in report.records if "ean" in record.values}
    stored_rows = await session.execute(select(Variant.ean, Variant.article_no).where(Variant.active))
    article_nos_by_gtin = {
        ean.zfill(GTIN_LENGTH): article_no
        for ean, article_no in stored_rows
        if ean and article_no not in replaced_article_nos
    }
    for record in records:
        if article_no := article_nos_by_gtin.get(_get_gtin(record)):
            report.add_warning("shared_ean", row=record.row, column="ean", value=record.values["ean"], other=article_no)


def _get_gtin(record: Record) -> str:
    return str(record.values["ean"]).zfill(GTIN_LENGTH)
