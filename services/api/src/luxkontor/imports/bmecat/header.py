from dataclasses import dataclass

from luxkontor.imports.bmecat.elements import Element, find_elements, find_text, get_attribute, get_text
from luxkontor.localization import Language

LANGUAGE_CODES = {"deu": Language.DE, "ger": Language.DE, "eng": Language.EN}


@dataclass(frozen=True)
class CatalogDefaults:
    """What applies to an element that does not state its own value."""

    language: str = Language.DE
    currency: str = "EUR"


def read_defaults(header: Element) -> CatalogDefaults:
    languages = find_elements(header, "CATALOG", "LANGUAGE")
    languages.sort(key=lambda element: get_attribute(element, "default") != "true")
    language = _normalize_language(get_text(languages[0])) if languages else ""
    return CatalogDefaults(
        language=language or CatalogDefaults.language,
        currency=find_text(header, "CATALOG", "CURRENCY") or CatalogDefaults.currency,
    )


def find_translations(parent: Element, defaults: CatalogDefaults, *path: str) -> dict[str, str]:
    """Return the first text at path in each language."""
    translations: dict[str, str] = {}
    for element in find_elements(parent, *path):
        if text := get_text(element):
            translations.setdefault(_normalize_language(get_attribute(element, "lang")) or defaults.language, text)
    return translations


def _normalize_language(code: str) -> str:
    primary_code = code.lower().replace("_", "-").partition("-")[0]
    return LANGUAGE_CODES.get(primary_code, primary_code)
