import re

from luxkontor.imports.errors import InputError
from luxkontor.imports.values.texts import Cell, parse_text

MAX_IDENTIFIER_LENGTH = 64
# How a spreadsheet saves a long number. "12E14" is an ordinary article number.
EXPONENT_NOTATION = re.compile(r"\d([.,]\d+E\+?|E\+)\d+", re.IGNORECASE)
GTIN = re.compile(r"[0-9]{8}|[0-9]{12,14}")
IP_RATINGS = re.compile(r"(IP)?[0-6X][0-9X]K?(/(IP)?[0-6X][0-9X]K?)*")


def parse_identifier(cell: Cell) -> str:
    text = parse_text(cell, MAX_IDENTIFIER_LENGTH)
    if EXPONENT_NOTATION.fullmatch(text):
        raise InputError("exponent_notation", value=text)
    return text


def parse_gtin(cell: Cell) -> str | None:
    """Return None for zeros or a dash, which ERP systems export for an article without a GTIN."""
    digits = _parse_digits(cell)
    if not digits.strip("0"):
        return None
    if not GTIN.fullmatch(digits):
        raise InputError("invalid_gtin", value=cell)
    if (sum(map(int, digits[::-2])) + 3 * sum(map(int, digits[-2::-2]))) % 10:
        raise InputError("invalid_check_digit", value=cell)
    return digits


def parse_eprel_id(cell: Cell) -> str:
    digits = _parse_digits(cell)
    if not re.fullmatch(r"[0-9]{1,10}", digits):
        raise InputError("invalid_eprel_id", value=cell)
    return digits


def parse_energy_class(cell: Cell) -> str:
    text = parse_text(cell).upper()
    if not re.fullmatch(r"A\+{0,3}|[B-G]", text):
        raise InputError("invalid_energy_class", value=cell)
    return text


def parse_ip_rating(cell: Cell) -> str:
    """Return a rating such as "IP44", or "IP44/IP20" for a luminaire whose sides differ."""
    text = parse_text(cell).upper().replace(" ", "")
    if not IP_RATINGS.fullmatch(text):
        raise InputError("invalid_ip_rating", value=cell)
    return "/".join("IP" + rating.removeprefix("IP") for rating in text.split("/"))


def _parse_digits(cell: Cell) -> str:
    """Remove spaces and hyphens, and the thousands separators and decimal zeros of a number format."""
    return re.sub(r"[ -]|[.,](?=\d{3}\b)|[.,]0{1,2}$", "", parse_identifier(cell))
