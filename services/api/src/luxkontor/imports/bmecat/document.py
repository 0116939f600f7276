from collections.abc import Iterator
from pathlib import Path
from typing import BinaryIO

from lxml import etree

from luxkontor.imports.bmecat.article import read_article
from luxkontor.imports.bmecat.elements import Element, create_tags, get_local_name
from luxkontor.imports.bmecat.groups import CatalogGroups
from luxkontor.imports.bmecat.header import CatalogDefaults, read_defaults
from luxkontor.imports.errors import InputError
from luxkontor.imports.report import Report

PARSER_OPTIONS = {
    "resolve_entities": False,
    "load_dtd": False,
    "no_network": True,
    "remove_comments": True,
    "remove_pis": True,
}
# The elements of a classification system are listed only so that their memory is released.
STREAMED_TAGS = create_tags(
    "HEADER|CATALOG_STRUCTURE|ARTICLE|PRODUCT|ARTICLE_TO_CATALOGGROUP_MAP|PRODUCT_TO_CATALOGGROUP_MAP"
    "|CLASSIFICATION_GROUP|CLASSIFICATION_SYSTEM_FEATURE_TEMPLATE|ALLOWED_VALUE"
)


def read_bmecat(path: Path, report: Report) -> None:
    defaults = CatalogDefaults()
    groups = CatalogGroups()
    with path.open("rb") as file:
        for element in _stream_elements(file):
            match get_local_name(element):
                case "HEADER":
                    defaults = read_defaults(element)
                case "ARTICLE" | "PRODUCT":
                    report.add_record(read_article(element, defaults, report))
                case "CATALOG_STRUCTURE":
                    groups.add_group(element, defaults)
                case "ARTICLE_TO_CATALOGGROUP_MAP" | "PRODUCT_TO_CATALOGGROUP_MAP":
                    groups.add_mapping(element)
    for record in report.records:
        groups.set_category(record)


def _stream_elements(file: BinaryIO) -> Iterator[Element]:
    """Yield each complete element of STREAMED_TAGS and then remove it from the tree."""
    try:
        _, root = next(etree.iterparse(file, events=["start"], **PARSER_OPTIONS))
        if get_local_name(root) != "BMECAT":
            raise InputError("not_bmecat", value=get_local_name(root))
        file.seek(0)
        for _, element in etree.iterparse(file, tag=STREAMED_TAGS, **PARSER_OPTIONS):
            # An extension of an article can reuse these names.
            if next(element.iterancestors(*create_tags("ARTICLE|PRODUCT")), None) is not None:
                continue
            yield element
            element.clear()
            while element.getprevious() is not None:
                del element.getparent()[0]
    except etree.XMLSyntaxError as error:
        raise InputError("invalid_xml", row=error.lineno or None, cause=error.msg) from error
