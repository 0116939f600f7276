"""The ETIM features that the app's filters read."""

from luxkontor.imports.bmecat.elements import Element, create_tags, find_elements, find_texts
from luxkontor.imports.bmecat.prices import parse_xml_number
from luxkontor.imports.columns import CATALOG_COLUMNS_BY_KEY
from luxkontor.imports.errors import InputError
from luxkontor.imports.report import Report

# Of two features for one spec, the first applies.
SPEC_KEYS_BY_FEATURE_ID = {
    "EF009347": "wattage",
    "EF000035": "wattage",
    "EF009349": "luminousFlux",
    "EF000078": "luminousFlux",
    "EF009346": "colorTemperature",
    "EF000103": "colorTemperature",
    "EF005474": "ipRating",
}
IP_RATINGS = {
    "EV006405": "IP20",
    "EV006415": "IP40",
    "EV006418": "IP44",
    "EV006419": "IP54",
    "EV006420": "IP55",
    "EV006421": "IP65",
    "EV006422": "IP66",
    "EV006423": "IP67",
    "EV006619": "IP68",
}
# ETIM's markers for a value that is not applicable, missing or unknown.
EMPTY_VALUES = {"-", "NA", "MV", "UN"}


def read_specs(article: Element, report: Report) -> dict[str, object]:
    texts_by_feature_id = _find_feature_texts(article)
    specs: dict[str, object] = {}
    for feature_id, key in SPEC_KEYS_BY_FEATURE_ID.items():
        texts = texts_by_feature_id.get(feature_id)
        if not texts or key in specs:
            continue
        try:
            specs[key] = _parse_feature(key, texts)
        except InputError:
            report.add_warning("unknown_feature_value", row=article.sourceline, column=key, value=", ".join(texts))
    return specs


def _find_feature_texts(article: Element) -> dict[str, list[str]]:
    texts_by_feature_id = {}
    for features in find_elements(article, "ARTICLE_FEATURES|PRODUCT_FEATURES"):
        for name in features.iter(*create_tags("FNAME|FT_IDREF|FT_ID")):
            feature_id = (name.text or "").strip().upper()
            if feature_id not in SPEC_KEYS_BY_FEATURE_ID:
                continue
            feature = next(name.iterancestors(*create_tags("FEATURE")), features)
            if texts := [text for text in find_texts(feature, "FVALUE|VALUE_IDREF") if text not in EMPTY_VALUES]:
                texts_by_feature_id[feature_id] = texts
    return texts_by_feature_id


def _parse_feature(key: str, texts: list[str]) -> object:
    """A numeric feature has one value, or the two ends of a range, which are equal for a fixed value."""
    parse_cell = CATALOG_COLUMNS_BY_KEY[key].parse_cell
    if key == "ipRating":
        return parse_cell(IP_RATINGS.get(texts[0].upper(), texts[0]))
    numbers = [parse_xml_number(text) for text in texts]
    minimum, maximum = parse_cell(min(numbers)), parse_cell(max(numbers))
    return minimum if minimum == maximum else f"{minimum}–{maximum}"
