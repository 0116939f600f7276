"""Applies the records of a group to a product. An absent column changes nothing."""

from dataclasses import replace

from luxkontor.imports.catalog.categories import CategoryTree
from luxkontor.imports.catalog.grouping import ProductGroup
from luxkontor.imports.catalog.media import ImportedMedia
from luxkontor.imports.catalog.specs import merge_specs
from luxkontor.imports.catalog.storage import ProductState, VariantState
from luxkontor.imports.report import Record

VARIANT_FIELDS = {
    "ean": "ean",
    "successorArticleNo": "successor_article_no",
    "energyClass": "energy_class",
    "eprelId": "eprel_id",
}
TEXT_FIELDS = {"nameEn": "name_en", "descriptionDe": "description_de", "descriptionEn": "description_en"}


def merge_product(
    stored_product: ProductState | None, group: ProductGroup, categories: CategoryTree, media: ImportedMedia
) -> ProductState:
    """Return the product after the import. stored_product is not modified."""
    product = _copy_product(stored_product) if stored_product else ProductState(group.article_no)
    for record in group.variant_records:
        _merge_variant(product, record)
    if group.parent_record and "ean" in group.parent_record.values:
        product.ean = group.parent_record.values["ean"]

    # Files often state a product's values in one of its rows only, so a file without that row must not clear them.
    is_complete = group.parent_record is not None or len(group.records) == len(product.variants)
    _merge_texts(product, group, is_complete=is_complete)
    _merge_media(product, group, media, is_complete=is_complete)
    merge_specs(product, group, is_complete=is_complete)
    _merge_category(product, group, categories)
    _merge_prices(product, group)
    _merge_active(product, group)
    return product


def _copy_product(product: ProductState) -> ProductState:
    variants = {key: replace(item, attributes=dict(item.attributes)) for key, item in product.variants.items()}
    return replace(product, specs=dict(product.specs), variants=variants)


def _merge_variant(product: ProductState, record: Record) -> None:
    values = record.values
    variant = product.variants.get(record.article_no) or _add_variant(product, record.article_no)
    for key, field_name in VARIANT_FIELDS.items():
        if key in values:
            setattr(variant, field_name, values[key])
    if values.get("active") is not None:
        variant.active = values["active"]
    if values.get("color"):
        variant.attributes["color"] = values["color"]
    elif "color" in values:
        variant.attributes.pop("color", None)
    if values.get("cartonGtin"):
        other_packagings = [item for item in variant.packagings[1:] if item["gtin"] != values["cartonGtin"]]
        variant.packagings = [{"gtin": values["cartonGtin"], "quantity": values["cartonQuantity"]}, *other_packagings]
    elif "cartonGtin" in values:
        variant.packagings = []


def _add_variant(product: ProductState, article_no: str) -> VariantState:
    sort = next(reversed(product.variants.values())).sort + 1 if product.variants else 0
    product.variants[article_no] = VariantState(article_no, product.id, sort)
    return product.variants[article_no]


def _merge_texts(product: ProductState, group: ProductGroup, *, is_complete: bool) -> None:
    # An English name that equals the German one is its fallback, and follows it.
    if product.name_en == product.name_de:
        product.name_en = ""
    for key, field_name in TEXT_FIELDS.items():
        text = group.find_first_value(key)
        if text or (is_complete and group.has_column(key)):
            setattr(product, field_name, text or "")
    product.name_de = group.find_first_value("nameDe") or product.name_de or group.records[0].fallback_name
    product.name_en = product.name_en or product.name_de


def _merge_media(product: ProductState, group: ProductGroup, media: ImportedMedia, *, is_complete: bool) -> None:
    """An empty cell keeps the media, because staff also upload them on the product page.

    A name without a file in media has been reported as a warning.
    """
    image_names = [name for record in group.records for name in record.values.get("images") or ()]
    if images := [media.images[name] for name in image_names if name in media.images]:
        kept_urls = [] if is_complete and len(images) == len(image_names) else product.image_urls
        product.image_urls = list(dict.fromkeys([*kept_urls, *(image.url for image in images)]))
        product.thumbnail_url = product.thumbnail_url if kept_urls else images[0].thumbnail_url
    product.datasheet_url = media.datasheet_urls.get(group.find_first_value("datasheet"), product.datasheet_url)


def _merge_category(product: ProductState, group: ProductGroup, categories: CategoryTree) -> None:
    for record in group.records:
        if path := record.values.get("category"):
            product.category_id = categories.resolve_path(path, record.values.get("categoryEn"))
            return
    product.category_id = product.category_id or categories.resolve_default_category()


def _merge_prices(product: ProductState, group: ProductGroup) -> None:
    """The product has the price of its first variant. A variant that the file omits keeps its own price."""
    stored_prices = {key: product.list_price + variant.price_delta for key, variant in product.variants.items()}
    prices = stored_prices | {
        record.article_no: record.values["listPrice"]
        for record in group.variant_records
        if "listPrice" in record.values
    }
    if prices != stored_prices:
        product.list_price = next(iter(prices.values()))
        for article_no, price in prices.items():
            product.variants[article_no].price_delta = price - product.list_price


def _merge_active(product: ProductState, group: ProductGroup) -> None:
    variant_values = {record.values.get("active") for record in group.variant_records}
    if group.product_record and group.product_record.values.get("active") is not None:
        product.active = group.product_record.values["active"]
    elif True in variant_values:
        product.active = True
    if False in variant_values and not any(variant.active for variant in product.variants.values()):
        product.active = False
