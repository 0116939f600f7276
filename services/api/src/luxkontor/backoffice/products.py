"""The product search of the staff pages."""

from enum import StrEnum

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.orm import selectinload

from luxkontor.backoffice.listing import ListQuery, match_search
from luxkontor.catalog.models import Category, Product, Variant


class ProductFilter(StrEnum):
    ACTIVE = "active"
    INACTIVE = "inactive"
    WITHOUT_IMAGE = "without_image"
    WITHOUT_DATASHEET = "without_datasheet"


FILTER_CONDITIONS: dict[ProductFilter, ColumnElement[bool]] = {
    ProductFilter.ACTIVE: Product.active.is_(True),
    ProductFilter.INACTIVE: Product.active.is_(False),
    ProductFilter.WITHOUT_IMAGE: func.cardinality(Product.image_urls) == 0,
    ProductFilter.WITHOUT_DATASHEET: Product.datasheet_url.is_(None),
}
SEARCH_COLUMNS = (Product.article_no, Product.ean, Product.name_de, Product.name_en, Variant.article_no, Variant.ean)


class ProductQuery(ListQuery):
    status: ProductFilter | None = None


def select_products(query: ProductQuery) -> Select[Product, Category]:
    statement = select(Product, Category).join(Category).options(selectinload(Product.variants))
    if query.search:
        matching_ids = select(Product.id).join(Variant).where(match_search(query.search, *SEARCH_COLUMNS))
        statement = statement.where(Product.id.in_(matching_ids))
    if query.status:
        statement = statement.where(FILTER_CONDITIONS[query.status])
    return statement.order_by(Product.article_no)
