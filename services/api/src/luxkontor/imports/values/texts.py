import re
import unicodedata
from datetime import date
from decimal import Decimal

from luxkontor.imports.errors import InputError

# Only a workbook has typed cells.
Cell = str | Decimal | date

MAX_TEXT_LENGTH = 255
MAX_DESCRIPTION_LENGTH = 64_000
MAX_LIST_LENGTH = 4000
MAX_CATEGORY_DEPTH = 10
CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0e-\x1f\x7f-\x84\x86-\x9f]")
# The replacement character, and UTF-8 umlauts that a program has saved again as Windows-1252.
DAMAGED_CHARACTER = re.compile("\ufffd|Ã[¤¶¼„–œŸ]")
SPREADSHEET_ERROR = re.compile(r"#(N/A|NV|(REF|BEZUG|VALUE|WERT|DIV/0|NUM|ZAHL|NULL)!|NAME\?|##+)")
BOOLEANS = {
    **dict.fromkeys(["1", "true", "wahr", "yes", "y", "ja", "j", "x", "active", "aktiv"], True),
    **dict.fromkeys(["0", "false", "falsch", "no", "n", "nein", "inactive", "inaktiv"], False),
}
COLORS = {
    **{color: color for color in ["white", "black", "silver", "anthracite", "grey", "aluminium"]},
    "weiss": "white",
    "schwarz": "black",
    "silber": "silver",
    "anthrazit": "anthracite",
    "grau": "grey",
    "gray": "grey",
    "alu": "aluminium",
    "aluminum": "aluminium",
}


def parse_text(cell: Cell, max_length: int = MAX_TEXT_LENGTH) -> str:
    """Return a single line with single spaces."""
    return " ".join(_normalize_text(cell, max_length).split())


def parse_description(cell: Cell) -> str:
    return "\n".join(" ".join(line.split()) for line in _normalize_text(cell, MAX_DESCRIPTION_LENGTH).splitlines())


def parse_boolean(cell: Cell) -> bool:
    value = BOOLEANS.get(parse_text(cell).casefold())
    if value is None:
        raise InputError("invalid_boolean", value=cell)
    return value


def parse_color(cell: Cell) -> str:
    """Return the key of a color that the app translates, or else the text."""
    text = parse_text(cell)
    return COLORS.get(text.casefold(), text)


def parse_category_path(cell: Cell) -> tuple[str, ...]:
    names = tuple(parse_text(name) for name in _split_list(cell, "[>\u203a]"))
    if len(names) > MAX_CATEGORY_DEPTH:
        raise InputError("category_too_deep", limit=MAX_CATEGORY_DEPTH)
    return names


def parse_file_name(cell: Cell) -> str:
    return parse_text(cell, MAX_LIST_LENGTH)


def parse_file_names(cell: Cell) -> tuple[str, ...]:
    """A comma separates names only after a file extension, because a name can contain one."""
    return _split_list(cell, r"[|;\n]|(?<=\.[A-Za-z]{3}),|(?<=\.[A-Za-z]{4}),")


def _split_list(cell: Cell, separator_pattern: str) -> tuple[str, ...]:
    items = re.split(separator_pattern, _normalize_text(cell, MAX_LIST_LENGTH))
    return tuple(item.strip() for item in items if item.strip())


def _normalize_text(cell: Cell, max_length: int) -> str:
    if isinstance(cell, date):
        raise InputError("unexpected_date", value=cell)
    text = unicodedata.normalize("NFC", cell if isinstance(cell, str) else f"{cell:f}")
    if len(text) > max_length:
        raise InputError("text_too_long", length=len(text), limit=max_length)
    if match := CONTROL_CHARACTER.search(text):
        raise InputError("control_character", value=f"U+{ord(match[0]):04X}")
    if DAMAGED_CHARACTER.search(text):
        raise InputError("damaged_encoding", value=text)
    if SPREADSHEET_ERROR.fullmatch(text):
        raise InputError("spreadsheet_error", value=text)
    return text
