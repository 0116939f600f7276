import re
from contextlib import suppress
from datetime import date

from babel.dates import get_month_names

from luxkontor.imports.errors import InputError
from luxkontor.imports.values.texts import Cell, parse_text
from luxkontor.localization import Language

OPTIONAL_TIME = r"(?:[ T]\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)?)?(?:Z|[+-]\d{2}:?\d{2})?"
ISO_DATE = re.compile(r"(?P<year>\d{4})([-/]?)(?P<month>\d{2})\2(?P<day>\d{2})" + OPTIONAL_TIME)
GERMAN_DATE = re.compile(r"(?P<day>\d{1,2})\. ?(?P<month>\d{1,2})\. ?(?P<year>\d{4}|\d{2})" + OPTIONAL_TIME)
# "4. März 2031" or "04-Mar-31".
MONTH_NAME_DATE = re.compile(r"(?P<day>\d{1,2})[-. ]+(?P<month>[^\W\d]+)[-. ]+(?P<year>\d{4}|\d{2})" + OPTIONAL_TIME)
# Excel abbreviates März as Mrz.
MONTH_NUMBERS = {"mrz": 3} | {
    spelling.casefold(): number
    for language in Language
    for number, name in get_month_names("wide", locale=language).items()
    for spelling in (name, name[:3], name[:4])
}


def parse_date(cell: Cell) -> date:
    """Accept ISO dates, German dates and month names. In 01/02/2027 the order of day and month is unknown."""
    if isinstance(cell, date):
        return cell
    text = parse_text(cell)
    if match := ISO_DATE.fullmatch(text) or GERMAN_DATE.fullmatch(text) or MONTH_NAME_DATE.fullmatch(text):
        century = 2000 if len(match["year"]) == 2 else 0
        with suppress(ValueError):
            month = MONTH_NUMBERS.get(match["month"].casefold()) or int(match["month"])
            return date(century + int(match["year"]), month, int(match["day"]))
    raise InputError("invalid_date", value=text)
