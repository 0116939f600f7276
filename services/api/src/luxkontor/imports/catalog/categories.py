from collections.abc import Sequence
from dataclasses import asdict, dataclass, replace
from typing import Self
from uuid import UUID, uuid4

from sqlalchemy import insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.catalog.models import Category
from luxkontor.localization import Language, translate_message


@dataclass(frozen=True)
class CategoryState:
    id: UUID
    parent_id: UUID | None
    name_de: str
    name_en: str
    sort: int


def list_ancestry(categories: dict[UUID, CategoryState], category_id: UUID | None) -> list[CategoryState]:
    """Return the categories from the top level down to category_id."""
    ancestry: list[CategoryState] = []
    while category_id:
        ancestry.insert(0, categories[category_id])
        category_id = categories[category_id].parent_id
    return ancestry


class CategoryTree:
    """The categories before and after an import. A category is identified by its path of German names."""

    def __init__(self, categories: Sequence[CategoryState]) -> None:
        self.stored_categories = {category.id: category for category in categories}
        self.categories = dict(self.stored_categories)
        self._saved_categories = dict(self.stored_categories)
        self._ids = {(category.parent_id, category.name_de.casefold()): category.id for category in categories}
        self._last_sort = max((category.sort for category in categories), default=0)

    @classmethod
    async def load_tree(cls, session: AsyncSession) -> Self:
        statement = select(Category.id, Category.parent_id, Category.name_de, Category.name_en, Category.sort)
        return cls([CategoryState(*row) for row in await session.execute(statement.order_by(Category.id))])

    def resolve_path(self, path: Sequence[str], path_en: Sequence[str] | None) -> UUID | None:
        """Return the ID of the last category of path, creating what is missing. path_en has the same length."""
        category_id = None
        for index, name in enumerate(path):
            category_id = self._ids.get((category_id, name.casefold())) or self._add_category(category_id, name)
            if path_en and path_en[index] != self.categories[category_id].name_en:
                self.categories[category_id] = replace(self.categories[category_id], name_en=path_en[index])
        return category_id

    def resolve_default_category(self) -> UUID | None:
        name_de = translate_message(Language.DE, "imports.default_category")
        name_en = translate_message(Language.EN, "imports.default_category")
        return self._ids.get((None, name_de.casefold())) or self.resolve_path([name_de], [name_en])

    async def save_new_categories(self, session: AsyncSession) -> None:
        """Store the categories that were created since the last call. A parent precedes its children."""
        new_categories = {key: item for key, item in self.categories.items() if key not in self._saved_categories}
        if new_categories:
            await session.execute(insert(Category), [asdict(category) for category in new_categories.values()])
            self._saved_categories |= new_categories

    async def save_translations(self, session: AsyncSession) -> None:
        """Store the English names that changed. Rows can disagree on a name, so this follows the last row."""
        for category in self._saved_categories.values():
            name_en = self.categories[category.id].name_en
            if name_en != category.name_en:
                await session.execute(update(Category).where(Category.id == category.id).values(name_en=name_en))

    def _add_category(self, parent_id: UUID | None, name: str) -> UUID:
        self._last_sort += 1
        category = CategoryState(uuid4(), parent_id, name, name, self._last_sort)
        self.categories[category.id] = category
        self._ids[parent_id, name.casefold()] = category.id
        return category.id
