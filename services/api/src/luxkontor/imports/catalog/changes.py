"""Sets the status and the changes of a group's records by comparing the product before and after the merge."""

from uuid import UUID

from luxkontor.imports.catalog.categories import CategoryState, CategoryTree, list_ancestry
from luxkontor.imports.catalog.grouping import ProductGroup
from luxkontor.imports.catalog.merging import TEXT_FIELDS, VARIANT_FIELDS
from luxkontor.imports.catalog.specs import get_spec_value
from luxkontor.imports.catalog.storage import ProductState, VariantState
from luxkontor.imports.columns import SPEC_COLUMNS
from luxkontor.imports.report import Record, RowStatus


def describe_changes(
    group: ProductGroup, stored_product: ProductState | None, product: ProductState, categories: CategoryTree
) -> None:
    for record in group.records:
        record.status = RowStatus.UNCHANGED if stored_product else RowStatus.NEW
        _complete_values(record, product)
    if stored_product is None:
        return

    old_values = _describe_product(stored_product, categories.stored_categories)
    new_values = _describe_product(product, categories.categories)
    if group.product_record:
        group.product_record.set_changes(old_values, new_values)
    if old_values == new_values and stored_product == product:
        return
    for record in group.variant_records:
        stored_variant = stored_product.variants.get(record.article_no)
        record.set_changes(
            old_values | _describe_variant(stored_product, stored_variant) if stored_variant else None,
            new_values | _describe_variant(product, product.variants[record.article_no]),
        )


def _complete_values(record: Record, product: ProductState) -> None:
    """Add the values that identify an article in a report, where the file does not state them."""
    values = record.values
    values["nameDe"] = values.get("nameDe") or product.name_de
    values["nameEn"] = values.get("nameEn") or product.name_en
    if variant := product.variants.get(record.article_no):
        values.setdefault("ean", variant.ean)
        values.setdefault("listPrice", product.list_price + variant.price_delta)


def _describe_product(product: ProductState, categories: dict[UUID, CategoryState]) -> dict[str, object]:
    ancestry = list_ancestry(categories, product.category_id)
    return {
        "listPrice": None,
        "nameDe": product.name_de,
        **{key: getattr(product, field_name) for key, field_name in TEXT_FIELDS.items()},
        "ean": product.ean,
        "category": tuple(category.name_de for category in ancestry),
        "categoryEn": tuple(category.name_en for category in ancestry),
        **{column.key: get_spec_value(product, column.key) for column in SPEC_COLUMNS},
        "images": product.image_urls,
        "datasheet": product.datasheet_url,
        "active": product.active,
    }


def _describe_variant(product: ProductState, variant: VariantState) -> dict[str, object]:
    carton = variant.packagings[0] if variant.packagings else {}
    return {
        "listPrice": product.list_price + variant.price_delta,
        **{key: getattr(variant, field_name) for key, field_name in VARIANT_FIELDS.items()},
        **{column.key: variant.attributes[column.key] for column in SPEC_COLUMNS if column.key in variant.attributes},
        "color": variant.attributes.get("color"),
        "cartonGtin": carton.get("gtin"),
        "cartonQuantity": carton.get("quantity"),
        "active": product.active and variant.active,
    }
