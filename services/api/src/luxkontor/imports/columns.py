"""The columns of the three imports."""

import re
import unicodedata
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import partial

from luxkontor.imports.limits import MAX_ON_HAND_QUANTITY
from luxkontor.imports.options import ImportKind
from luxkontor.imports.values import codes, texts
from luxkontor.imports.values.dates import parse_date
from luxkontor.imports.values.numbers import parse_measurement, parse_price, parse_quantity
from luxkontor.localization import Language, translate_message
from luxkontor.schemas import MAX_QUANTITY

UMLAUT_TRANSCRIPTIONS = str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue"})


@dataclass(frozen=True)
class Column:
    """A header matches the key, the label in either language (imports.column_<key>) or an alias."""

    key: str
    parse_cell: Callable[[texts.Cell], object]
    aliases: Sequence[str] = ()
    unit: str | None = None
    # The file must have the column, and every row a value.
    required: bool = False
    # The values are integers, so a cell such as "1.250" shows that "12.000" has a thousands separator too.
    is_quantity: bool = False


def get_column_label(language: Language, key: str) -> str:
    return translate_message(language, f"imports.column_{key}")


def normalize_header(header: str) -> str:
    """Remove the differences in case, spacing, punctuation and the spelling of umlauts."""
    return re.sub(r"[^\w$£%]|_", "", unicodedata.normalize("NFC", header).casefold().translate(UMLAUT_TRANSCRIPTIONS))


def index_columns_by_header(columns: Sequence[Column]) -> dict[str, Column]:
    """Index by normalized header. "Länge (mm)" matches; "Länge (cm)" does not, because its values would be misread."""
    return {
        normalize_header(name + suffix): column
        for column in columns
        for name in [column.key, *(get_column_label(language, column.key) for language in Language), *column.aliases]
        for suffix in (["", column.unit, f"in {column.unit}", "in"] if column.unit else [""])
    }


def _create_measurement_column(key: str, unit: str | None, plausible_range: tuple[int, int], *aliases: str) -> Column:
    return Column(key, partial(parse_measurement, unit=unit, plausible_range=plausible_range), aliases, unit)


ARTICLE_NO_COLUMN = Column(
    "articleNo", codes.parse_identifier, ["Artikel-Nr.", "Art.-Nr.", "Art.-Nummer", "SKU", "Item number"], required=True
)
SPEC_COLUMNS = (
    _create_measurement_column("wattage", "W", (0, 3000), "Watt", "Systemleistung", "Nennleistung", "Power"),
    _create_measurement_column("luminousFlux", "lm", (100, 300_000), "Lumen", "Flux"),
    _create_measurement_column("efficacy", "lm/W", (0, 999), "Effizienz"),
    _create_measurement_column("colorTemperature", "K", (1000, 25_000), "CCT", "Kelvin"),
    _create_measurement_column("beamAngle", "°", (0, 360), "Ausstrahlungswinkel"),
    _create_measurement_column("cri", None, (0, 100), "Ra", "Farbwiedergabeindex"),
    _create_measurement_column("ugr", None, (0, 100)),
    Column("ipRating", codes.parse_ip_rating, ["IP", "IP-Schutzart"]),
    Column("ikRating", texts.parse_text, ["IK"]),
    Column("protectionClass", texts.parse_text),
    _create_measurement_column("voltage", "V", (0, 1500), "Nennspannung"),
    Column("dimming", texts.parse_text),
    _create_measurement_column("lifetime", "h", (500, 499_999)),
    Column("socket", texts.parse_text, ["Fassung"]),
    Column("material", texts.parse_text, ["Werkstoff"]),
    _create_measurement_column("diameter", "mm", (10, 9999)),
    _create_measurement_column("length", "mm", (10, 100_000)),
    _create_measurement_column("width", "mm", (3, 9999)),
    _create_measurement_column("height", "mm", (1, 20_000)),
    _create_measurement_column("cutout", "mm", (10, 9999), "Ausschnitt"),
    _create_measurement_column("weight", "kg", (0, 999)),
    _create_measurement_column("ambientTemperature", "°C", (-273, 999)),
)
CATALOG_COLUMNS = (
    ARTICLE_NO_COLUMN,
    Column(
        "nameDe",
        texts.parse_text,
        ["Name", "Bezeichnung DE", "Bezeichnung 1", "Artikelbezeichnung", "Artikelname", "Produktname", "Kurztext"],
    ),
    Column("listPrice", parse_price, ["Listenpreis netto", "Preis", "Price"], "EUR"),
    Column("parentArticleNo", codes.parse_identifier, ["Hauptartikelnummer", "Elternartikel", "Vaterartikel"]),
    Column("nameEn", texts.parse_text, ["Bezeichnung englisch"]),
    Column("ean", codes.parse_gtin, ["GTIN", "EAN-Code", "EAN-Nummer", "EAN-Nr.", "EAN-13", "EAN/GTIN", "GTIN/EAN"]),
    Column("category", texts.parse_category_path, ["categoryDe", "Warengruppe"]),
    Column("categoryEn", texts.parse_category_path),
    Column("descriptionDe", texts.parse_description, ["Description", "Beschreibung DE", "Langtext"]),
    Column("descriptionEn", texts.parse_description, ["Beschreibung englisch"]),
    Column("color", texts.parse_color, ["Gehäusefarbe"]),
    *SPEC_COLUMNS,
    Column("cartonGtin", codes.parse_gtin, ["cartonEan", "Karton-EAN", "VPE-EAN"]),
    Column("cartonQuantity", partial(parse_quantity, minimum=1, maximum=MAX_QUANTITY), ["VPE-Menge"]),
    Column("successorArticleNo", codes.parse_identifier, ["Nachfolger"]),
    Column("energyClass", codes.parse_energy_class, ["Energieklasse", "EEK"]),
    Column("eprelId", codes.parse_eprel_id, ["EPREL", "EPREL-Nummer"]),
    Column("images", texts.parse_file_names, ["Image", "Image file", "Image files", "Bild", "Bilddatei"]),
    Column("datasheet", texts.parse_file_name, ["Datasheet file"]),
    Column("active", texts.parse_boolean),
)
PRICE_COLUMNS = (
    ARTICLE_NO_COLUMN,
    Column("priceListId", codes.parse_identifier, ["Preislisten-ID", "Preislistennummer"], required=True),
    Column("netPrice", parse_price, ["Kundenpreis", "Preis netto", "Preis", "Price"], "EUR"),
    Column("validUntil", parse_date, ["Valid to"]),
    Column("remove", texts.parse_boolean, ["Löschen", "Delete"]),
)
STOCK_COLUMNS = (
    ARTICLE_NO_COLUMN,
    Column(
        "onHandQuantity",
        partial(parse_quantity, minimum=0, maximum=MAX_ON_HAND_QUANTITY),
        ["Quantity", "Stock", "Lagerbestand", "Menge"],
        "Stück",
        required=True,
        is_quantity=True,
    ),
    Column("nextArrival", parse_date, ["Nächster Wareneingang", "Liefertermin"]),
)
COLUMNS: dict[ImportKind, Sequence[Column]] = {
    ImportKind.CATALOG: CATALOG_COLUMNS,
    ImportKind.PRICES: PRICE_COLUMNS,
    ImportKind.STOCK: STOCK_COLUMNS,
}
CATALOG_COLUMNS_BY_KEY = {column.key: column for column in CATALOG_COLUMNS}
