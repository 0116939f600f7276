from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from functools import lru_cache
from itertools import chain, islice

from luxkontor.imports.columns import ARTICLE_NO_COLUMN, COLUMNS, Column, index_columns_by_header, normalize_header
from luxkontor.imports.errors import InputError
from luxkontor.imports.limits import MAX_TITLE_ROW_COUNT
from luxkontor.imports.options import ImportKind
from luxkontor.imports.report import Record, Report
from luxkontor.imports.values.numbers import infer_thousands_separator, remove_thousands_separator
from luxkontor.imports.values.texts import Cell

# White space, the NUL padding of fixed-width exports, zero-width spaces and the byte order mark.
PADDING = "".join(filter(str.isspace, map(chr, range(0x3001)))) + "\x00\u200b\ufeff"
# The rows from which the thousands separator of a quantity column is inferred.
SAMPLE_ROW_COUNT = 5000

# The row number, from 1, and the cells without padding.
NumberedRow = tuple[int, Sequence[Cell]]


@dataclass(frozen=True)
class Header:
    row: int
    names: list[str]
    # None for a name that is unknown.
    columns: list[Column | None]


def find_header(rows: Iterator[NumberedRow], kind: ImportKind) -> Header | None:
    """Consume rows up to the first one that names the article number and another column."""
    columns_by_header = index_columns_by_header(COLUMNS[kind])
    for row, cells in islice(rows, MAX_TITLE_ROW_COUNT + 1):
        names = [str(cell) for cell in cells]
        columns = [columns_by_header.get(normalize_header(name)) for name in names]
        if ARTICLE_NO_COLUMN in columns and len(columns) - columns.count(None) > 1:
            return Header(row, names, columns)
    return None


def parse_rows(rows: Iterator[NumberedRow], header: Header, report: Report) -> Iterator[tuple[Record, Sequence[Cell]]]:
    """Yield the record of each row that is not empty, and the row's cells to the right of the header."""
    _check_header(header, report)
    sample_rows = list(islice(rows, SAMPLE_ROW_COUNT))
    # Most columns repeat a few values, so the cache saves both time and memory.
    parsers = [
        (index, column, lru_cache(maxsize=1024)(_create_parser(column, index, sample_rows)))
        for index, column in enumerate(header.columns)
        if column
    ]
    for row, cells in chain(sample_rows, rows):
        if cells.count("") == len(cells):
            continue
        record = Record(row)
        for index, column, parse_cell in parsers:
            _set_value(record, column, parse_cell, cells[index] if index < len(cells) else "")
        yield record, cells[len(header.columns) :]


def _create_parser(column: Column, index: int, sample_rows: list[NumberedRow]) -> Callable[[Cell], object]:
    sample_cells = (cells[index] for _, cells in sample_rows if index < len(cells))
    if column.is_quantity and (separator := infer_thousands_separator(sample_cells)):
        return lambda cell: column.parse_cell(remove_thousands_separator(cell, separator))
    return column.parse_cell


def _set_value(record: Record, column: Column, parse_cell: Callable[[Cell], object], cell: Cell) -> None:
    try:
        if cell == "" and column.required:
            raise InputError("missing_value")
        record.values[column.key] = None if cell == "" else parse_cell(cell)
    except InputError as error:
        record.add_error(column.key, error)


def _check_header(header: Header, report: Report) -> None:
    names_by_key: dict[str, str] = {}
    unknown_names = []
    for name, column in zip(header.names, header.columns, strict=True):
        if column and column.key in names_by_key:
            raise InputError("duplicate_column", row=header.row, first=names_by_key[column.key], second=name)
        if column:
            names_by_key[column.key] = name
        elif name:
            unknown_names.append(name)

    if unknown_names:
        report.add_warning("unknown_columns", names=", ".join(unknown_names))
    for column in COLUMNS[report.options.kind]:
        if column.required and column.key not in names_by_key:
            raise InputError("missing_column", row=header.row, column=column.key)
