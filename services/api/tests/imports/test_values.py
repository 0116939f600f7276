from datetime import date
from decimal import Decimal

import pytest

from luxkontor.imports.columns import COLUMNS, index_columns_by_header, normalize_header
from luxkontor.imports.errors import InputError

PARSERS = {column.key: column.parse_cell for columns in COLUMNS.values() for column in columns}


@pytest.mark.parametrize(
    "cell",
    [
        "1234.5",
        "1234,50",
        "1.234,50 €",
        "€1,234.50",
        "1\u00a0234,5",
        "1'234.50",
        "EUR 1234,50",
        "1.2345E+3",
        "1234,4950",
    ],
)
def test_price_notations_have_one_value(cell):
    assert str(PARSERS["listPrice"](cell)) == "1234.50"


@pytest.mark.parametrize(
    ("key", "cell", "expected"),
    [
        ("listPrice", "12,-", Decimal("12.00")),
        ("listPrice", "1.200,- €", Decimal("1200.00")),
        ("listPrice", "0,125", Decimal("0.13")),
        ("listPrice", Decimal("1.234"), Decimal("1.23")),
        ("onHandQuantity", "1.200", 1200),
        ("onHandQuantity", "12,0", 12),
        ("onHandQuantity", "12 Stk.", 12),
        ("wattage", "12,5 W", 12.5),
        ("wattage", "18.000", 18),
        ("wattage", "-", None),
        ("luminousFlux", "1.200", 1200),
        ("weight", "1,250", 1.25),
        ("colorTemperature", "2700K-6500K", "2700-6500"),
        ("ugr", "<19", "<19"),
        ("ipRating", "ip 44", "IP44"),
        ("ipRating", Decimal(65), "IP65"),
        ("ipRating", "IP44/20", "IP44/IP20"),
        ("color", "Weiß", "white"),
        ("color", "Messing", "Messing"),
        ("ean", "2 000000 000015", "2000000000015"),
        ("ean", Decimal("2.000000000015E+12"), "2000000000015"),
        ("ean", "2.000.000.000.015", "2000000000015"),
        ("ean", "2,000,000,000,015.00", "2000000000015"),
        ("ean", "0000000000000", None),
        ("articleNo", "12E14", "12E14"),
        ("nameDe", "Tu\u0308r\u00a0\nleuchte", "Tür leuchte"),
        ("category", "Innen > Wand-/Deckenleuchten", ("Innen", "Wand-/Deckenleuchten")),
        ("images", "a.jpg, 1,5 m.jpeg|c.png", ("a.jpg", "1,5 m.jpeg", "c.png")),
        ("active", "Nein", False),
        ("validUntil", "2031-03-04", date(2031, 3, 4)),
        ("validUntil", "04.03.2031", date(2031, 3, 4)),
        ("validUntil", "4.3.31 00:00", date(2031, 3, 4)),
        ("validUntil", "4. März 2031", date(2031, 3, 4)),
        ("validUntil", "04. Mrz 31", date(2031, 3, 4)),
        ("validUntil", "04-Oct-2031", date(2031, 10, 4)),
    ],
)
def test_cell_is_parsed(key, cell, expected):
    assert PARSERS[key](cell) == expected


@pytest.mark.parametrize(
    ("key", "cell", "code"),
    [
        ("listPrice", "1.234", "ambiguous_number"),
        ("listPrice", "1,234", "ambiguous_number"),
        ("listPrice", "1.23.4", "invalid_number"),
        ("listPrice", "12 CHF", "invalid_number"),
        ("listPrice", "NaN", "invalid_number"),
        ("listPrice", "0,00", "price_out_of_range"),
        ("listPrice", "0,004", "price_out_of_range"),
        ("listPrice", "-5", "price_out_of_range"),
        ("listPrice", "1e999", "price_out_of_range"),
        ("onHandQuantity", "12.000", "ambiguous_number"),
        ("onHandQuantity", "1,5", "invalid_quantity"),
        ("onHandQuantity", "-1", "invalid_quantity"),
        ("length", "1,2 m", "invalid_number"),
        ("wattage", "1e999", "invalid_number"),
        ("wattage", "1.2.3", "invalid_number"),
        ("ean", "2,00001E+12", "exponent_notation"),
        ("ean", "2000000000016", "invalid_check_digit"),
        ("ean", "12345", "invalid_gtin"),
        ("articleNo", "1.23457E+11", "exponent_notation"),
        ("articleNo", date(2031, 3, 4), "unexpected_date"),
        ("articleNo", "A" * 65, "text_too_long"),
        ("nameDe", "TÃ¼r", "damaged_encoding"),
        ("nameDe", "#NV", "spreadsheet_error"),
        ("nameDe", "A\x00B", "control_character"),
        ("ipRating", "dicht", "invalid_ip_rating"),
        ("energyClass", "H", "invalid_energy_class"),
        ("eprelId", "abc", "invalid_eprel_id"),
        ("active", "vielleicht", "invalid_boolean"),
        ("validUntil", "01/02/2031", "invalid_date"),
        ("validUntil", "4. Quartal 2031", "invalid_date"),
        ("validUntil", "31.02.2031", "invalid_date"),
        ("validUntil", Decimal(47911), "invalid_date"),
    ],
)
def test_cell_is_rejected_with_its_cause(key, cell, code):
    with pytest.raises(InputError) as error:
        PARSERS[key](cell)

    assert error.value.code == code


@pytest.mark.parametrize("columns", COLUMNS.values(), ids=COLUMNS)
def test_no_header_names_two_columns(columns):
    headers = [header for column in columns for header in index_columns_by_header([column])]

    assert [header for header in headers if headers.count(header) > 1] == []


def test_header_is_normalized():
    assert normalize_header(" GÜLTIG_bis* ") == "gueltigbis"
