"""Project names are unique per owner. The app applies the same rule offline."""

import unicodedata
from collections.abc import Iterable

MAX_NAME_LENGTH = 80


def get_name_key(name: str) -> str:
    return unicodedata.normalize("NFC", name).lower()


def find_unused_name(name: str, used_names: Iterable[str]) -> str:
    """Return name, or else the first of "name (2)", "name (3)", ... that is not among used_names."""
    used_keys = {get_name_key(used_name) for used_name in used_names}
    candidate, number = name, 1
    while get_name_key(candidate) in used_keys:
        number += 1
        suffix = f" ({number})"
        candidate = name[: MAX_NAME_LENGTH - len(suffix)].rstrip() + suffix
    return candidate
