from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

from openpyxl import Workbook
from PIL import Image

from luxkontor.localization import Language

PDF_CONTENT = b"%PDF-1.7\n%%EOF\n"


def list_errors(report):
    """Return (row, column, code) for each error. Formatting it proves that its message exists."""
    for finding in report.list_errors():
        finding.format_message(Language.DE)
    return [(item.row, item.column, item.message_name.removeprefix("error_")) for item in report.list_errors()]


def list_warnings(report):
    return [finding.format_message(Language.EN) for finding in report.list_warnings()]


def list_statuses(report):
    return [record.status for record in report.records]


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def create_workbook(*sheets):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for index, rows in enumerate(sheets, start=1):
        sheet = workbook.create_sheet(f"Blatt {index}")
        for row in rows:
            sheet.append(row)
    return workbook


def create_image(color):
    output = BytesIO()
    Image.new("RGB", (400, 8), color).save(output, "PNG")
    return output.getvalue()


def create_archive(contents_by_name):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for name, content in contents_by_name.items():
            archive.writestr(name, content)
    return output.getvalue()
