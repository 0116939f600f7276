"""The empty files that staff download and fill in."""

from io import BytesIO

from luxkontor.imports.columns import COLUMNS, SPEC_COLUMNS, get_column_label
from luxkontor.imports.options import ImportKind
from luxkontor.imports.values.codes import parse_gtin, parse_identifier
from luxkontor.localization import Language, translate_message


def create_csv_template(kind: ImportKind, language: Language) -> bytes:
    """Excel needs the byte order mark, and the delimiter of its locale."""
    delimiter = ";" if language is Language.DE else ","
    return (delimiter.join(_list_headers(kind, language)) + "\r\n").encode("utf-8-sig")


def create_workbook_template(kind: ImportKind, language: Language) -> bytes:
    # Imported here so that an API process loads openpyxl only when it is needed.
    from openpyxl import Workbook
    from openpyxl.styles import Font

    workbook = Workbook()
    sheet = workbook.active
    sheet.title = translate_message(language, f"imports.kind_{kind}")
    sheet.append(_list_headers(kind, language))
    sheet.freeze_panes = "A2"
    for cell, column in zip(sheet[1], COLUMNS[kind], strict=True):
        cell.font = Font(bold=True)
        dimensions = sheet.column_dimensions[cell.column_letter]
        dimensions.width = max(18, len(cell.value) + 4)
        # The text format stops Excel from removing leading zeros and from using exponent notation.
        if column.parse_cell in (parse_identifier, parse_gtin):
            dimensions.number_format = "@"
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def _list_headers(kind: ImportKind, language: Language) -> list[str]:
    names = [get_column_label(language, item.key) if language is Language.DE else item.key for item in COLUMNS[kind]]
    return [
        f"{name} ({column.unit})" if column.unit and column in SPEC_COLUMNS else name
        for name, column in zip(names, COLUMNS[kind], strict=True)
    ]
