"""A value that all variants share is a spec of the product. A value that differs is an attribute of each variant."""

from luxkontor.imports.catalog.grouping import ProductGroup
from luxkontor.imports.catalog.storage import ProductState
from luxkontor.imports.columns import SPEC_COLUMNS, Column


def get_spec_value(product: ProductState, key: str) -> object:
    return product.specs[key]["value"] if key in product.specs else None


def merge_specs(product: ProductState, group: ProductGroup, *, is_complete: bool) -> None:
    keys = {key for record in group.records for key in record.values}
    for column in SPEC_COLUMNS:
        if column.key in keys:
            _merge_spec(product, group, column, is_complete=is_complete)


def _merge_spec(product: ProductState, group: ProductGroup, column: Column, *, is_complete: bool) -> None:
    key = column.key
    spec_value = get_spec_value(product, key)
    inherited_value = _get_inherited_value(product, group, key, is_complete=is_complete)
    stored_values = _list_variant_values(product, key, default=spec_value)

    if group.product_record and inherited_value is not None:
        values = _list_variant_values(product, key, default=inherited_value)
    else:
        values = dict(stored_values)
    for record in group.variant_records:
        if key in record.values:
            values[record.article_no] = inherited_value if record.values[key] is None else record.values[key]
    if values != stored_values:
        _store_values(product, column, values)


def _list_variant_values(product: ProductState, key: str, *, default: object) -> dict[str, object]:
    return {article_no: variant.attributes.get(key, default) for article_no, variant in product.variants.items()}


def _get_inherited_value(product: ProductState, group: ProductGroup, key: str, *, is_complete: bool) -> object:
    """Return the value of a variant whose cell is empty."""
    if parent_record := group.parent_record:
        return parent_record.values.get(key)
    if is_complete or any(key in variant.attributes for variant in product.variants.values()):
        return None
    return get_spec_value(product, key)


def _store_values(product: ProductState, column: Column, values: dict[str, object]) -> None:
    distinct_values = list(dict.fromkeys(values.values()))
    # A variant without a value would show the product's.
    if None in distinct_values:
        product.specs.pop(column.key, None)
    else:
        product.specs[column.key] = {"value": distinct_values[0], "unit": column.unit}

    for article_no, value in values.items():
        attributes = product.variants[article_no].attributes
        if value is None or len(distinct_values) == 1:
            attributes.pop(column.key, None)
        else:
            attributes[column.key] = value
