from luxkontor.imports.bmecat.elements import Element, find_elements, find_text
from luxkontor.imports.bmecat.header import CatalogDefaults, find_translations
from luxkontor.imports.bmecat.prices import parse_xml_number
from luxkontor.imports.values.texts import parse_file_name
from luxkontor.localization import Language

IMAGE_SUFFIXES = (".jpg", ".jpeg", ".png", ".webp", ".tif", ".tiff", ".gif")
# The values of MIME_PURPOSE, and the codes of the ETIM extension. The main picture comes first.
IMAGE_PURPOSES = ["normal", "md01", "", "detail", "md02", "md20", "md12"]
DATASHEET_PURPOSES = ["data_sheet", "md22", "md07", ""]


def read_media_names(article: Element, defaults: CatalogDefaults) -> dict[str, object]:
    """Return the values of the columns images and datasheet. Logos, icons and thumbnails are omitted."""
    elements = [
        *find_elements(article, "MIME_INFO", "MIME"),
        *find_elements(article, "USER_DEFINED_EXTENSIONS", "UDX.EDXF.MIME_INFO", "UDX.EDXF.MIME"),
    ]
    elements.sort(key=lambda element: parse_xml_number(find_text(element, "MIME_ORDER|UDX.EDXF.MIME_ORDER") or "0"))
    files = [
        (find_text(element, "MIME_PURPOSE|UDX.EDXF.MIME_CODE").lower(), _find_file_name(element, defaults))
        for element in elements
    ]

    values: dict[str, object] = {}
    if image_names := _select_names(files, IMAGE_PURPOSES, IMAGE_SUFFIXES):
        values["images"] = image_names
    if datasheet_names := _select_names(files, DATASHEET_PURPOSES, (".pdf",)):
        values["datasheet"] = datasheet_names[0]
    return values


def _find_file_name(element: Element, defaults: CatalogDefaults) -> str:
    names = find_translations(element, defaults, "MIME_SOURCE|UDX.EDXF.MIME_SOURCE")
    return parse_file_name(names.get(Language.DE) or next(iter(names.values()), ""))


def _select_names(files: list[tuple[str, str]], purposes: list[str], suffixes: tuple[str, ...]) -> tuple[str, ...]:
    """files holds pairs of purpose and name. The result is in the order of purposes."""
    return tuple(
        name
        for selected_purpose in purposes
        for purpose, name in files
        if purpose == selected_purpose and name.lower().endswith(suffixes)
    )
