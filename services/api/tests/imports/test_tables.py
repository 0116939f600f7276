from datetime import date
from decimal import Decimal

import pytest

from luxkontor.imports import files, limits
from luxkontor.imports.tables import workbook
from tests.imports.support import create_archive, create_workbook, list_errors, list_warnings, save_workbook

HEADER = ["articleNo", "nameDe", "listPrice", "ean"]
GERMAN_TEXT = "Artikelnummer;Bezeichnung;Listenpreis;EAN\r\n0815;Außenleuchte Ø 90;1.234,50 €;2000000000015\r\n"
WORKBOOK_ROW = ["0815", "Außenleuchte Ø 90", 1234.5, 2000000000015]
EQUIVALENT_FILES = {
    "comma": 'articleNo,nameDe,listPrice,ean\n0815,Außenleuchte Ø 90,"1,234.50",2000000000015',
    "tab": GERMAN_TEXT.replace(";", "\t"),
    "utf-8 with byte order mark": GERMAN_TEXT.replace("Artikelnummer", '"Artikelnummer"').encode("utf-8-sig"),
    "utf-16": GERMAN_TEXT.encode("utf-16"),
    "windows-1252": GERMAN_TEXT.encode("cp1252"),
    "carriage returns": GERMAN_TEXT.replace("\r\n", "\r"),
    "title": "sep=;\r\nPreisliste 2031, Stand März\r\n\r\n" + GERMAN_TEXT,
    "empty rows": GERMAN_TEXT.replace("\r\n", "\r\n;;;\r\n  \r\n"),
    "header spelling": "EAN ; LISTENPREIS (€); Art.-Nr.; name de\n2000000000015; 1234,5; 0815; Außenleuchte Ø 90",
    "text formula": GERMAN_TEXT.replace("0815", '="0815"'),
    "workbook": save_workbook(create_workbook([HEADER, WORKBOOK_ROW])),
    "workbook with notes and offset": save_workbook(
        create_workbook([["Hinweise"]], [["Katalog"], [], [None, *HEADER], [], [None, *WORKBOOK_ROW]])
    ),
}


@pytest.mark.parametrize("content", EQUIVALENT_FILES.values(), ids=EQUIVALENT_FILES)
async def test_saved_file_gives_the_values_of_a_clean_one(import_file, content):
    report = await import_file(content, dry_run=True)

    assert list_errors(report) == []
    assert [[record.values[key] for key in HEADER] for record in report.records] == [
        ["0815", "Außenleuchte Ø 90", Decimal("1234.50"), "2000000000015"]
    ]


@pytest.mark.parametrize("encoding", ["utf-8", "cp1252"])
@pytest.mark.parametrize("name", ["Gutschein 5 €", "Strahler 36°", "Weiß"])
async def test_single_special_character_is_decoded(import_file, name, encoding):
    report = await import_file(f"Artikelnummer;Listenpreis;Bezeichnung\nA;1.234,50;{name}\n".encode(encoding))

    assert report.records[0].values["nameDe"] == name


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        ("", (None, None, "empty_file")),
        ("articleNo;nameDe;listPrice\n", (None, None, "no_rows")),
        ("A;Spot;10\n", (None, None, "no_catalog_header")),
        ("articleNo;Preis;Listenpreis\nA;1;2", (1, None, "duplicate_column")),
        ('articleNo;nameDe;listPrice\nA;"Spot;10\nB;Panel;20\n', (2, None, "invalid_csv")),
        ("articleNo,nameDe,listPrice\nA,Spot,12,50\n", (2, None, "excess_cells")),
        ("articleNo,nameDe,listPrice,nameEn\nA,Spot,12,50,\n", (2, None, "excess_cells")),
        ("Titel\n\narticleNo;nameDe;listPrice\n\n;Spot;10\n", (5, "articleNo", "missing_value")),
        (b"\x81\x8d\x8f", (None, None, "unknown_encoding")),
        (b"\xd0\xcf\x11\xe0", (None, None, "legacy_workbook")),
        (b"PK\x03\x04", (None, None, "invalid_archive")),
    ],
)
async def test_damaged_file_names_its_cause(import_file, content, expected_error):
    assert list_errors(await import_file(content)) == [expected_error]


async def test_archive_without_a_workbook_is_rejected(import_file):
    report = await import_file(create_archive({"catalog.csv": GERMAN_TEXT}))

    assert list_errors(report) == [(None, None, "invalid_workbook")]


async def test_unknown_column_and_foreign_unit_cause_a_warning(import_file):
    report = await import_file("articleNo;nameDe;listPrice;Notiz;Länge (cm)\nA;Spot;10;neu;120")

    assert list_warnings(report) == ["These columns are unknown and are not imported: Notiz, Länge (cm)"]


async def test_second_sheet_with_articles_causes_a_warning(import_file):
    report = await import_file(save_workbook(create_workbook([HEADER, WORKBOOK_ROW], [HEADER, WORKBOOK_ROW])))

    assert list_warnings(report) == ['The sheet "Blatt 2" is not imported; only the first sheet with articles is.']


async def test_number_format_supplies_leading_zeros(import_file):
    content = create_workbook([HEADER, [815, "Spot", 10]])
    content.worksheets[0]["A2"].number_format = "000000"

    report = await import_file(save_workbook(content))

    assert report.records[0].article_no == "000815"


@pytest.mark.parametrize(("first_cell", "second_cell"), [("12.000", "1.250"), ("12,000", "1,000,000")])
async def test_thousands_separator_is_inferred_from_the_column(import_file, first_cell, second_cell):
    report = await import_file(f"articleNo;Bestand\nA;{first_cell}\nB;{second_cell}", "stock")

    assert report.records[0].values["onHandQuantity"] == 12000


@pytest.mark.parametrize("other_rows", ["B;7", "B;7.000", "B;1,250", "B;1.250\nC;1,250"])
async def test_quantity_stays_ambiguous_without_an_inferred_separator(import_file, other_rows):
    report = await import_file(f"articleNo;Bestand\nA;12.000\n{other_rows}", "stock")

    assert list_errors(report)[0] == (2, "onHandQuantity", "ambiguous_number")


async def test_date_cell_is_read(import_file):
    content = create_workbook([["articleNo", "Bestand", "nextArrival"], ["A", 0, date(2031, 3, 4)]])

    report = await import_file(save_workbook(content), "stock")

    assert report.records[0].values == {"articleNo": "A", "onHandQuantity": 0, "nextArrival": date(2031, 3, 4)}


@pytest.mark.parametrize(
    ("module", "limit_name", "file_name", "code"),
    [
        (files, "MAX_TABLE_BYTES", "tab", "file_too_large"),
        (limits, "MAX_ROW_COUNT", "tab", "too_many_rows"),
        (limits, "MAX_ROW_COUNT", "workbook", "too_many_rows"),
        (workbook, "MAX_UNPACKED_WORKBOOK_BYTES", "workbook", "unpacked_too_large"),
    ],
)
async def test_file_past_a_limit_is_refused(import_file, monkeypatch, module, limit_name, file_name, code):
    monkeypatch.setattr(module, limit_name, 0)

    assert list_errors(await import_file(EQUIVALENT_FILES[file_name])) == [(None, None, code)]
