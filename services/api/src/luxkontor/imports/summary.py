"""The part of a report that people read, formatted in one language."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from itertools import islice

from luxkontor.imports.columns import get_column_label
from luxkontor.imports.options import ImportKind
from luxkontor.imports.report import Change, Finding, Record, Report, RowStatus, shorten_text
from luxkontor.localization import Language, format_date, format_money, format_number, translate_message

MAX_LISTED_ERROR_COUNT = 1000
MAX_LISTED_ROW_COUNT = 200
# The columns that follow the article number.
PREVIEW_COLUMNS = {
    ImportKind.CATALOG: ["nameDe", "listPrice"],
    ImportKind.PRICES: ["priceListId", "validUntil", "netPrice"],
    ImportKind.STOCK: ["nextArrival", "onHandQuantity"],
}


@dataclass(frozen=True)
class FindingSummary:
    row: int | None
    column: str | None
    message: str
    article_no: str | None


@dataclass(frozen=True)
class RowSummary:
    row: int
    article_no: str
    # The values of PREVIEW_COLUMNS.
    cells: list[str]
    changes: list[str]


@dataclass(frozen=True)
class Summary:
    row_counts: dict[RowStatus, int]
    # The first rows of each valid status.
    rows: dict[RowStatus, list[RowSummary]]
    error_count: int
    errors: list[FindingSummary]
    warnings: list[FindingSummary]

    @property
    def change_count(self) -> int:
        return self.row_counts[RowStatus.NEW] + self.row_counts[RowStatus.CHANGED]


def summarize_report(report: Report, language: Language) -> Summary:
    errors = report.list_errors()
    return Summary(
        row_counts=report.count_rows(),
        rows={status: _list_rows(report, status, language) for status in RowStatus if status is not RowStatus.INVALID},
        error_count=len(errors),
        errors=_summarize_findings(errors[:MAX_LISTED_ERROR_COUNT], language),
        warnings=_summarize_findings(report.list_warnings(), language),
    )


def _summarize_findings(findings: list[Finding], language: Language) -> list[FindingSummary]:
    return [FindingSummary(item.row, item.column, item.format_message(language), item.article_no) for item in findings]


def _list_rows(report: Report, status: RowStatus, language: Language) -> list[RowSummary]:
    records = islice((record for record in report.records if record.status is status), MAX_LISTED_ROW_COUNT)
    return [_summarize_record(record, report.options.kind, language) for record in records]


def _summarize_record(record: Record, kind: ImportKind, language: Language) -> RowSummary:
    return RowSummary(
        row=record.row,
        article_no=record.article_no,
        cells=[_format_value(record.values.get(key), language) for key in PREVIEW_COLUMNS[kind]],
        changes=[_format_change(change, language) for change in record.changes],
    )


def _format_change(change: Change, language: Language) -> str:
    label = get_column_label(language, change.column)
    # The URL of a media file is a hash, which tells a reader nothing.
    if change.column in ("images", "datasheet"):
        key = "imports.media_replaced" if change.new_value else "imports.media_removed"
        return translate_message(language, key, label=label)
    return f"{label}: {_format_value(change.old_value, language)} → {_format_value(change.new_value, language)}"


def _format_value(value: object, language: Language) -> str:
    match value:
        case None | "":
            return "–"
        case bool():
            return translate_message(language, "imports.yes" if value else "imports.no")
        case Decimal():
            return format_money(language, value)
        case int() | float():
            return format_number(language, value)
        case date():
            return format_date(language, value)
        case tuple():
            return " > ".join(value)
        case _:
            return shorten_text(str(value))
