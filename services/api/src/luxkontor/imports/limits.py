"""The limits of an import. docs/imports.md states them."""

from luxkontor.imports.errors import InputError

MEGABYTE = 1024**2
MAX_TABLE_BYTES = 200 * MEGABYTE
MAX_XML_BYTES = 2000 * MEGABYTE
MAX_UNPACKED_WORKBOOK_BYTES = 500 * MEGABYTE
MAX_UNPACKED_MEDIA_BYTES = 2000 * MEGABYTE
MAX_ARCHIVE_ENTRY_COUNT = 50_000
MAX_ROW_COUNT = 500_000
MAX_TITLE_ROW_COUNT = 50
MAX_ON_HAND_QUANTITY = 999_999_999


def check_file_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        raise InputError("file_too_large", limit=max_bytes // MEGABYTE)


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise InputError("too_many_rows", limit=MAX_ROW_COUNT)
