import csv
from collections.abc import Iterator
from contextlib import suppress
from pathlib import Path
from typing import TextIO

import charset_normalizer

from luxkontor.imports.errors import InputError
from luxkontor.imports.limits import check_row_count
from luxkontor.imports.options import ImportKind
from luxkontor.imports.report import Report
from luxkontor.imports.tables.records import PADDING, Header, NumberedRow, find_header, parse_rows

DELIMITERS = ";\t,"
# In order of preference: most UTF-8 text is also valid Windows-1252, which charset-normalizer can rank higher.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# Rows of codes and separators count as noise for charset-normalizer, whose default threshold refuses them.
NOISE_THRESHOLD = 100


def read_csv_file(path: Path, report: Report) -> None:
    with path.open(encoding=_detect_encoding(path), newline="") as file:
        delimiter, header = _find_delimiter_and_header(file, report.options.kind)
        _check_row_count(file, delimiter, header)
        data_rows = ((row, cells) for row, cells in _read_rows(file, delimiter, strict=True) if row > header.row)
        for record, excess_cells in parse_rows(data_rows, header, report):
            # An unquoted decimal comma shifts the cells even when the last one is empty.
            if any(excess_cells) or (excess_cells and delimiter == ","):
                record.add_error(None, InputError("excess_cells"))
            report.add_record(record)


def _detect_encoding(path: Path) -> str:
    matches = charset_normalizer.from_path(
        path, cp_isolation=ENCODINGS, threshold=NOISE_THRESHOLD, preemptive_behaviour=False
    )
    if not matches:
        raise InputError("unknown_encoding")
    return min((match.encoding for match in matches), key=ENCODINGS.index)


def _find_delimiter_and_header(file: TextIO, kind: ImportKind) -> tuple[str, Header]:
    for delimiter in DELIMITERS:
        # With the wrong delimiter, a quote can open a field that never ends.
        with suppress(InputError):
            if header := find_header(_read_rows(file, delimiter, strict=False), kind):
                return delimiter, header
    raise InputError(f"no_{kind}_header")


def _check_row_count(file: TextIO, delimiter: str, header: Header) -> None:
    """Refuse too many rows before the much slower parsing of their values."""
    data_rows = (row for row, cells in _read_rows(file, delimiter, strict=True) if row > header.row and any(cells))
    for row_count, _ in enumerate(data_rows, start=1):
        check_row_count(row_count)


def _read_rows(file: TextIO, delimiter: str, *, strict: bool) -> Iterator[NumberedRow]:
    file.seek(0)
    lines = (line.removeprefix("\ufeff") for line in file)
    row = 0
    try:
        for row, cells in enumerate(csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=strict), 1):
            yield row, [_unwrap_text_formula(cell) if cell[:1] == "=" else cell.strip(PADDING) for cell in cells]
    except csv.Error:
        raise InputError("invalid_csv", row=row + 1, limit=csv.field_size_limit()) from None


def _unwrap_text_formula(cell: str) -> str:
    """Exports write ="0123" so that a spreadsheet keeps the leading zero."""
    is_text_formula = cell.startswith('="') and cell.endswith('"') and cell.count('"') == 2
    return (cell[2:-1] if is_text_formula else cell).strip(PADDING)
