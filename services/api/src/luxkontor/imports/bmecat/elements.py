"""Access to child elements by local name, in any namespace."""

import re
from functools import cache
from typing import Any, TypeAlias

from lxml import etree

from luxkontor.imports.errors import InputError

# lxml has no type annotations.
Element: TypeAlias = Any

# Windows exporters declare ISO-8859-1 for Windows-1252, which has characters such as € and – at these code points.
C1_CONTROL_CHARACTER = re.compile(r"[\x80-\x9f]")


@cache
def create_tags(names: str) -> tuple[str, ...]:
    """Return lxml's tag filters for names, which separates alternatives with "|"."""
    return tuple(f"{{*}}{name}" for name in names.split("|"))


def get_local_name(element: Element) -> str:
    return str(element.tag).rpartition("}")[2]


def get_attribute(element: Element, name: str) -> str:
    """Return the value of a keyword attribute in lower case."""
    return str(element.get(name, "")).strip().lower()


def find_elements(parent: Element, *path: str) -> list[Element]:
    """Return the elements at path. Only direct children match a step, so an extension cannot override a value."""
    elements = [parent]
    for names in path:
        elements = [child for element in elements for child in element.iterchildren(*create_tags(names))]
    return elements


def get_text(element: Element) -> str:
    if len(element) == 0:
        return _normalize_text(element.text or "")
    for entity in element.iter(etree.Entity):
        raise InputError("unresolved_entity", row=element.sourceline, value=entity.text)
    return _normalize_text(" ".join(element.itertext()))


def find_texts(parent: Element, *path: str) -> list[str]:
    return [text for element in find_elements(parent, *path) if (text := get_text(element))]


def find_text(parent: Element, *path: str) -> str:
    """Return the first text at path, or an empty string."""
    return next(iter(find_texts(parent, *path)), "")


def _normalize_text(text: str) -> str:
    return C1_CONTROL_CHARACTER.sub(lambda match: match[0].encode("latin-1").decode("cp1252", "replace"), text).strip()
