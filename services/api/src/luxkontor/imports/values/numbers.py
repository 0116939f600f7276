"""Numbers in German and English notation."""

import re
from collections.abc import Callable, Iterable
from decimal import Decimal

from luxkontor.imports.errors import InputError
from luxkontor.imports.values.texts import Cell, parse_text
from luxkontor.schemas import round_to_cent

MAX_PRICE = 9_999_999
UNGROUPED_NUMBER = re.compile(r"[+-]?(\d+([.,]\d+)?|[.,]\d+)(e[+-]?\d{1,3})?", re.IGNORECASE)
GROUPED_NUMBER = re.compile(
    r"[+-]?[1-9]\d{0,2}(?P<separator>[., '’])\d{3}((?P=separator)\d{3})*((?!(?P=separator))[.,]\d+)?"
)
# "1.250" or "1.000.000". "12.000" does not match, because it is also 12 with three decimals.
GROUPED_INTEGER = re.compile(r"[1-9]\d{0,2}(?P<separator>[.,])(?!000$)\d{3}((?P=separator)\d{3})*")
EURO_SIGN = re.compile(r"^(€|euro?) ?| ?(€|euro?)$", re.IGNORECASE)
ZERO_CENTS_DASH = re.compile(r"(?<=[.,])[-–]{1,2}$")
PIECE_UNIT = re.compile(r" ?(st|stk|stck|stück|pcs?)\.?$", re.IGNORECASE)
# "2700-6500", "3000/4000", ">80", "-20 … +45" or "600 x 600".
NUMBER_EXPRESSION = re.compile(
    r"[<>≤≥~±Ø]?=? ?[+-]?\d+([.,]\d+)?( ?([-–…/x×]|\.{2,3}|bis|to) ?[+-]?\d+([.,]\d+)?){0,9}"
)
EMPTY_MARKERS = {"-", "–", "n/a", "na", "k.a.", "k. a."}


def list_number_readings(text: str) -> list[Decimal]:
    """Return each number that text can mean. "1.234" has two readings, of which the fraction is the first."""
    readings = []
    if UNGROUPED_NUMBER.fullmatch(text):
        readings.append(Decimal(text.replace(",", ".")))
    if match := GROUPED_NUMBER.fullmatch(text):
        readings.append(Decimal(text.replace(match["separator"], "").replace(",", ".")))
    return readings


def parse_price(cell: Cell) -> Decimal:
    text = ZERO_CENTS_DASH.sub("00", EURO_SIGN.sub("", parse_text(cell)))
    # ERP systems export prices with three decimals, so both readings of "17.779" are plausible.
    return round_price(_parse_number(cell, text, is_plausible=lambda _: True))


def round_price(amount: Decimal) -> Decimal:
    if not 0 < amount <= MAX_PRICE or round_to_cent(amount) == 0:
        raise InputError("price_out_of_range", value=amount, limit=MAX_PRICE)
    return round_to_cent(amount)


def infer_thousands_separator(quantity_cells: Iterable[Cell]) -> str | None:
    """Return the thousands separator on which all unambiguous quantity_cells agree."""
    matches = (GROUPED_INTEGER.fullmatch(cell) for cell in quantity_cells if isinstance(cell, str))
    separators = {match["separator"] for match in matches if match}
    return separators.pop() if len(separators) == 1 else None


def remove_thousands_separator(cell: Cell, separator: str) -> Cell:
    match = GROUPED_NUMBER.fullmatch(cell) if isinstance(cell, str) else None
    return match[0].replace(separator, "") if match and match["separator"] == separator else cell


def parse_quantity(cell: Cell, *, minimum: int, maximum: int) -> int:
    number = _parse_number(cell, PIECE_UNIT.sub("", parse_text(cell)), is_plausible=_is_integer)
    if not minimum <= number <= maximum or not _is_integer(number):
        raise InputError("invalid_quantity", value=cell, minimum=minimum, maximum=maximum)
    return int(number)


def parse_measurement(cell: Cell, *, unit: str | None, plausible_range: tuple[int, int]) -> float | str | None:
    """Return a number, or a range or a bound as text. plausible_range only decides between two readings."""
    text = parse_text(cell)
    if text.casefold() in EMPTY_MARKERS:
        return None
    if unit:
        text = re.sub(rf"(?<=\d) ?{re.escape(unit)}", "", text, flags=re.IGNORECASE)
    if not list_number_readings(text) and NUMBER_EXPRESSION.fullmatch(text):
        return text
    minimum, maximum = plausible_range
    number = _parse_number(cell, text, is_plausible=lambda reading: minimum <= reading <= maximum)
    if abs(number) >= 10**9:
        raise InputError("invalid_number", value=cell)
    return int(number) if _is_integer(number) else float(number)


def _parse_number(cell: Cell, text: str, *, is_plausible: Callable[[Decimal], bool]) -> Decimal:
    """text is the content of cell without its unit."""
    if isinstance(cell, Decimal):
        return cell
    readings = list_number_readings(text)
    if not readings:
        raise InputError("invalid_number", value=cell)
    if len(readings) > 1:
        readings = [reading for reading in readings if is_plausible(reading)]
    if len(readings) != 1:
        raise InputError("ambiguous_number", value=cell)
    return readings[0]


def _is_integer(number: Decimal) -> bool:
    return number == number.to_integral_value()
