from dataclasses import dataclass

from luxkontor.imports.bmecat.elements import Element, find_text, get_attribute
from luxkontor.imports.bmecat.header import CatalogDefaults, find_translations
from luxkontor.imports.errors import InputError
from luxkontor.imports.report import Record
from luxkontor.imports.values.texts import MAX_CATEGORY_DEPTH, parse_text
from luxkontor.localization import Language


@dataclass(frozen=True)
class CatalogGroup:
    parent_id: str
    name: str
    name_en: str | None


class CatalogGroups:
    """The group tree and the articles' groups, which a file lists apart from the articles."""

    def __init__(self) -> None:
        self._groups: dict[str, CatalogGroup] = {}
        self._group_ids_by_article_no: dict[str, str] = {}

    def add_group(self, element: Element, defaults: CatalogDefaults) -> None:
        """The root stands for the whole catalog, so it is no category."""
        names = find_translations(element, defaults, "GROUP_NAME")
        group_id = find_text(element, "GROUP_ID")
        if group_id and names and get_attribute(element, "type") != "root":
            self._groups[group_id] = CatalogGroup(
                parent_id=find_text(element, "PARENT_ID"),
                name=names.get(Language.DE) or next(iter(names.values())),
                name_en=names.get(Language.EN),
            )

    def add_mapping(self, element: Element) -> None:
        """A product has one category, so the first mapping of an article applies."""
        if get_attribute(element, "mode") != "delete":
            article_no = find_text(element, "ART_ID|PROD_ID")
            self._group_ids_by_article_no.setdefault(article_no, find_text(element, "CATALOG_GROUP_ID"))

    def set_category(self, record: Record) -> None:
        try:
            path = self._get_path(self._group_ids_by_article_no.get(record.article_no, ""))
            if path:
                record.values["category"] = tuple(parse_text(group.name) for group in path)
            if path and all(group.name_en for group in path):
                record.values["categoryEn"] = tuple(parse_text(group.name_en or "") for group in path)
        except InputError as error:
            record.add_error("category", error)

    def _get_path(self, group_id: str) -> list[CatalogGroup]:
        path: list[CatalogGroup] = []
        while (group := self._groups.get(group_id)) and group not in path:
            if len(path) == MAX_CATEGORY_DEPTH:
                raise InputError("category_too_deep", limit=MAX_CATEGORY_DEPTH)
            path.insert(0, group)
            group_id = group.parent_id
        return path
