import re
from contextlib import suppress
from datetime import date

from luxkontor.imports.errors import InputError
from luxkontor.imports.values.texts import Cell, parse_text

OPTIONAL_TIME = r"(?:[ T]\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)?(?:Z|[+-]\d{2}:?\d{2})?)?"
ISO_DATE = re.compile(r"(?P<year>\d{4})([-/]?)(?P<month>\d{2})\2(?P<day>\d{2})" + OPTIONAL_TIME)
GERMAN_DATE = re.compile(r"(?P<day>\d{1,2})\. ?(?P<month>\d{1,2})\. ?(?P<year>\d{4}|\d{2})" + OPTIONAL_TIME)


def parse_date(cell: Cell) -> date:
    """Accept ISO and German dates. 01/02/2027 is refused, because its order of day and month is unknown."""
    if isinstance(cell, date):
        return cell
    text = parse_text(cell)
    if match := ISO_DATE.fullmatch(text) or GERMAN_DATE.fullmatch(text):
        century = 2000 if len(match["year"]) == 2 else 0
        with suppress(ValueError):
            return date(century + int(match["year"]), int(match["month"]), int(match["day"]))
    raise InputError("invalid_date", value=text)
