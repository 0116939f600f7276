import warnings
from collections.abc import Iterator
from contextlib import closing, contextmanager
from datetime import datetime
from decimal import Decimal
from pathlib import Path

from openpyxl import load_workbook
from openpyxl.cell import ReadOnlyCell
from openpyxl.worksheet.worksheet import Worksheet

from luxkontor.imports.archives import check_archive
from luxkontor.imports.errors import InputError
from luxkontor.imports.limits import MAX_UNPACKED_WORKBOOK_BYTES
from luxkontor.imports.report import Report
from luxkontor.imports.tables.records import PADDING, NumberedRow, find_header, parse_rows
from luxkontor.imports.values.texts import Cell

MAX_SHEET_ROW = 1_048_576


def read_workbook(path: Path, report: Report) -> None:
    """Read the first visible sheet that has a header."""
    check_archive(path, MAX_UNPACKED_WORKBOOK_BYTES)
    # openpyxl warns about each feature that it would lose when saving.
    with path.open("rb") as file, warnings.catch_warnings(action="ignore"):
        with _convert_workbook_errors():
            workbook = load_workbook(file, read_only=True, data_only=True, keep_links=False)
        with closing(workbook):
            _read_sheets([sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"], report)


def _read_sheets(sheets: list[Worksheet], report: Report) -> None:
    has_header = False
    for sheet in sheets:
        rows = _read_rows(sheet)
        header = find_header(rows, report.options.kind)
        if header and report.records:
            report.add_warning("ignored_sheet", name=sheet.title)
        elif header:
            has_header = True
            for record, _ in parse_rows(rows, header, report):
                report.add_record(record)
    if not has_header:
        raise InputError(f"no_{report.options.kind}_header")


def _read_rows(sheet: Worksheet) -> Iterator[NumberedRow]:
    # Some exporters declare a size that is smaller than the sheet.
    sheet.reset_dimensions()
    with _convert_workbook_errors():
        for row, cells in enumerate(sheet.iter_rows(), start=1):
            if row > MAX_SHEET_ROW:
                raise ValueError(f"row number must be at most {MAX_SHEET_ROW}")
            yield row, [_convert_cell(cell) for cell in cells]


def _convert_cell(cell: ReadOnlyCell) -> Cell:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, datetime):
        return value.date()
    if isinstance(value, bool) or not isinstance(value, int | float):
        # The file format escapes a carriage return.
        return str(value).replace("_x000D_", "").strip(PADDING)
    if isinstance(value, float):
        # A spreadsheet calculates with 15 significant digits; the rest is binary rounding error.
        return Decimal(f"{value:.15g}")
    # A format such as 000000 shows the leading zeros of an article number.
    return str(value).zfill(len(cell.number_format)) if not cell.number_format.strip("0") else Decimal(value)


@contextmanager
def _convert_workbook_errors() -> Iterator[None]:
    """openpyxl has no exception type for a damaged file: it raises whatever its ZIP, XML and value parsers raise."""
    try:
        yield
    except Exception as error:
        raise InputError("invalid_workbook") from error
