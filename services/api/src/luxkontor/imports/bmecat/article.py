import html
import re
from collections.abc import Iterator
from contextlib import contextmanager

from luxkontor.imports.bmecat.elements import Element, find_elements, find_text, get_attribute, get_local_name, get_text
from luxkontor.imports.bmecat.features import read_specs
from luxkontor.imports.bmecat.header import CatalogDefaults, find_translations
from luxkontor.imports.bmecat.media import read_media_names
from luxkontor.imports.bmecat.prices import parse_xml_number, read_list_price
from luxkontor.imports.columns import CATALOG_COLUMNS_BY_KEY
from luxkontor.imports.errors import InputError
from luxkontor.imports.report import Record, Report
from luxkontor.imports.values.texts import Cell, parse_text
from luxkontor.localization import Language
from luxkontor.schemas import MAX_QUANTITY

DETAILS = "ARTICLE_DETAILS|PRODUCT_DETAILS"
GTIN_TYPES = {"", "ean", "gtin", "upc"}
# BMEcat allows HTML in a long description.
HTML_LINE_BREAKS = re.compile(r"(</?(br|p|div|ul|ol|li|tr|table|tbody|h[1-6])\b[^<>]*>\s*)+", re.IGNORECASE)
HTML_INLINE_TAG = re.compile(r"</?(a|b|i|u|em|strong|span|font|sub|sup)\b[^<>]*>", re.IGNORECASE)
HTML_CELL_TAG = re.compile(r"</?t[dh]\b[^<>]*>", re.IGNORECASE)


def read_article(article: Element, defaults: CatalogDefaults, report: Report) -> Record:
    """An element that the article lacks has no entry in the record, so its stored value is kept."""
    record = Record(article.sourceline)
    with _collect_error(record, "articleNo"):
        _set_value(record, "articleNo", find_text(article, "SUPPLIER_AID|SUPPLIER_PID"))
        if not record.article_no:
            raise InputError("missing_value")

    is_update = get_local_name(article.getparent()) == "T_UPDATE_PRODUCTS"
    mode = get_attribute(article, "mode")
    if mode == "delete":
        record.values["active"] = False
        return record
    if is_update and mode == "new":
        record.values["active"] = True

    with _collect_error(record, "listPrice"):
        record.values["listPrice"] = read_list_price(article, defaults, report)
    with _collect_error(record, None):
        _read_texts(record, article, defaults)
        _read_ean(record, article)
        _read_carton(record, article)
        _read_successor(record, article)
        record.values |= read_specs(article, report) | read_media_names(article, defaults)
        # The orderable numbers of such an article are combinations of supplements, and its own number is none.
        if find_elements(article, "ARTICLE_FEATURES|PRODUCT_FEATURES", "FEATURE", "VARIANTS", "VARIANT"):
            raise InputError("unsupported_variants")
    return record


def _read_texts(record: Record, article: Element, defaults: CatalogDefaults) -> None:
    names = find_translations(article, defaults, DETAILS, "DESCRIPTION_SHORT")
    _set_value(record, "nameDe", names.get(Language.DE, ""))
    _set_value(record, "nameEn", names.get(Language.EN, ""))
    if names and Language.DE not in names:
        record.fallback_name = parse_text(names.get(Language.EN) or next(iter(names.values())))

    descriptions = find_translations(article, defaults, DETAILS, "DESCRIPTION_LONG")
    _set_value(record, "descriptionDe", _remove_html(descriptions.get(Language.DE, "")))
    _set_value(record, "descriptionEn", _remove_html(descriptions.get(Language.EN, "")))


def _read_ean(record: Record, article: Element) -> None:
    for element in find_elements(article, DETAILS, "EAN|INTERNATIONAL_PID|INTERNATIONAL_AID"):
        if get_attribute(element, "type") in GTIN_TYPES and not record.values.get("ean"):
            _set_value(record, "ean", get_text(element))


def _read_carton(record: Record, article: Element) -> None:
    """Use the smallest packing unit of the ETIM extension that has a GTIN of its own."""
    cartons = []
    for unit in find_elements(article, "USER_DEFINED_EXTENSIONS", "UDX.EDXF.PACKING_UNITS", "UDX.EDXF.PACKING_UNIT"):
        gtin = find_text(unit, "UDX.EDXF.GTIN")
        quantity = parse_xml_number(find_text(unit, "UDX.EDXF.QUANTITY_MAX") or "1")
        if gtin.lstrip("0") not in ("", (record.values.get("ean") or "").lstrip("0")) and 1 < quantity <= MAX_QUANTITY:
            cartons.append((quantity, gtin))
    if cartons:
        quantity, gtin = min(cartons)
        _set_value(record, "cartonGtin", gtin)
        _set_value(record, "cartonQuantity", quantity)


def _read_successor(record: Record, article: Element) -> None:
    for reference in find_elements(article, "ARTICLE_REFERENCE|PRODUCT_REFERENCE"):
        if get_attribute(reference, "type") == "followup":
            _set_value(record, "successorArticleNo", find_text(reference, "ART_ID_TO|PROD_ID_TO"))
            return


def _remove_html(text: str) -> str:
    text = HTML_CELL_TAG.sub(" ", HTML_INLINE_TAG.sub("", text))
    return html.unescape(HTML_LINE_BREAKS.sub("\n", text)).strip()


def _set_value(record: Record, key: str, cell: Cell) -> None:
    if cell != "":
        with _collect_error(record, key):
            record.values[key] = CATALOG_COLUMNS_BY_KEY[key].parse_cell(cell)


@contextmanager
def _collect_error(record: Record, column: str | None) -> Iterator[None]:
    try:
        yield
    except InputError as error:
        record.add_error(column, error)
