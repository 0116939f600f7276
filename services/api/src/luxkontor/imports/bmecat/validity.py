"""The period in which the prices of a PRICE_DETAILS element apply."""

import re
from calendar import monthrange
from datetime import date

from luxkontor.imports.bmecat.elements import Element, find_elements, find_texts, get_attribute
from luxkontor.imports.values.dates import parse_date

# BMEcat 2005 allows a date without its day, or without its day and month.
PARTIAL_DATE = re.compile(r"(?P<year>[1-9][0-9]{3})(-(?P<month>0[1-9]|1[0-2]))?")


def read_start_date(details: Element) -> date:
    text = _find_date_text(details, "valid_start_date")
    if match := PARTIAL_DATE.fullmatch(text):
        return date(int(match["year"]), int(match["month"] or 1), 1)
    return parse_date(text) if text else date.min


def read_end_date(details: Element) -> date:
    text = _find_date_text(details, "valid_end_date")
    if match := PARTIAL_DATE.fullmatch(text):
        year, month = int(match["year"]), int(match["month"] or 12)
        _, day_count = monthrange(year, month)
        return date(year, month, day_count)
    return parse_date(text) if text else date.max


def _find_date_text(details: Element, date_type: str) -> str:
    """BMEcat 2005 has an element for each date_type, and 1.2 has DATETIME with an attribute."""
    texts = find_texts(details, date_type.upper())
    for element in find_elements(details, "DATETIME"):
        if get_attribute(element, "type") == date_type:
            texts += find_texts(element, "DATE")
    return next(iter(texts), "")
