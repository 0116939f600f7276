"""Chooses the reader by the content of a file, because its name is often wrong."""

from luxkontor.imports.bmecat.document import read_bmecat
from luxkontor.imports.errors import InputError
from luxkontor.imports.limits import MAX_TABLE_BYTES, MAX_XML_BYTES, check_file_size
from luxkontor.imports.options import ImportKind
from luxkontor.imports.report import Report
from luxkontor.imports.tables.csv_file import read_csv_file
from luxkontor.imports.tables.workbook import read_workbook

ZIP_SIGNATURE = b"PK\x03\x04"
# The container of XLS files and of password-protected XLSX files.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
# Byte order marks, the zero bytes of UTF-16, and white space.
XML_LEADING_BYTES = b"\xef\xbb\xbf\xff\xfe\x00 \t\r\n"


def read_file(report: Report) -> None:
    """Add the records of the file to report, or raise InputError when it is unusable as a whole. Blocks."""
    try:
        _run_reader(report)
    except OSError as error:
        raise InputError("unreadable_file", name=report.options.path.name, cause=error.strerror) from error
    if not report.records:
        raise InputError("no_rows")


def _run_reader(report: Report) -> None:
    path = report.options.path
    with path.open("rb") as file:
        first_bytes = file.read(1024)
    is_xml = first_bytes.lstrip(XML_LEADING_BYTES).startswith(b"<")
    check_file_size(path.stat().st_size, MAX_XML_BYTES if is_xml else MAX_TABLE_BYTES)

    if not first_bytes:
        raise InputError("empty_file")
    if first_bytes.startswith(OLE_SIGNATURE):
        raise InputError("legacy_workbook")
    if is_xml and report.options.kind is not ImportKind.CATALOG:
        raise InputError("unexpected_xml")

    if is_xml:
        read_bmecat(path, report)
    elif first_bytes.startswith(ZIP_SIGNATURE):
        read_workbook(path, report)
    else:
        read_csv_file(path, report)
