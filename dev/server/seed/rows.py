"""Converts seed products to table rows. IDs derive from names, so they are equal in every database."""

import json
from collections.abc import Iterator
from datetime import date, timedelta
from decimal import Decimal
from functools import cache
from random import Random
from uuid import NAMESPACE_URL, UUID, uuid5

from dev.server.seed.families import PRODUCT_RANGES, Translation
from dev.server.seed.fixed_values import AVAILABLE_QUANTITIES, CUSTOMER_PRICES, FIXED_ARTICLE_NOS
from dev.server.seed.products import PRICE_STEP, SPEC_UNITS, SeedProduct, VariantOptions
from luxkontor.localization import get_business_date

Row = dict[str, object]

# The share of the products that each price list covers, and its discounts in percent.
PRICE_LISTS = {"INSTALLER": (0.4, (15, 18, 20, 22)), "PLANNER": (0.25, (8, 10, 12))}
# The percentage of the variants with no, little and plenty of stock.
STOCK_WEIGHTS = {range(1): 8, range(1, 10): 12, range(25, 600): 80}


def create_category_rows() -> Iterator[Row]:
    for range_index, product_range in enumerate(PRODUCT_RANGES):
        yield _create_category_row(product_range.name, range_index, parent_id=None)
        names = {family.category.en: family.category for family in product_range.families}
        for index, name in enumerate(names.values()):
            yield _create_category_row(name, index, parent_id=_derive_id("categories", product_range.name.en))


def create_product_rows(products: list[SeedProduct]) -> Iterator[Row]:
    for product in products:
        specs = {key: {"value": value, "unit": SPEC_UNITS.get(key)} for key, value in product.specs.items()}
        yield {
            "id": _derive_id("products", product.article_no),
            "article_no": product.article_no,
            "category_id": _derive_id("categories", product.family.category.en),
            "name_de": product.name.de,
            "name_en": product.name.en,
            "description_de": product.description.de,
            "description_en": product.description.en,
            "specs": json.dumps(specs),
            "image_urls": product.image_urls,
            "thumbnail_url": product.thumbnail_url,
            "datasheet_url": product.datasheet_url,
            "list_price": product.list_price,
            "active": product.model.successor_size is None,
        }


def create_variant_rows(products: list[SeedProduct]) -> Iterator[Row]:
    for product in products:
        product_id = _derive_id("products", product.article_no)
        for index, variant in enumerate(product.variants):
            carton = {"gtin": variant.carton_gtin, "quantity": product.family.carton_quantity}
            yield {
                "id": _derive_id("variants", variant.article_no),
                "product_id": product_id,
                "article_no": variant.article_no,
                "ean": variant.ean,
                "attributes": _serialize_attributes(variant.options),
                "packagings": json.dumps([carton] if variant.carton_gtin else []),
                "price_delta": variant.price_delta,
                "successor_article_no": variant.successor_article_no,
                "energy_class": variant.energy_class,
                "eprel_id": variant.eprel_id,
                "sort": index,
                "active": variant.successor_article_no is None,
            }


def create_stock_rows(products: list[SeedProduct]) -> Iterator[Row]:
    random = Random("stock")
    variants = [item for product in products for item in product.variants if not item.successor_article_no]
    quantity_ranges = random.choices(list(STOCK_WEIGHTS), list(STOCK_WEIGHTS.values()), k=len(variants))
    for variant, quantity_range in zip(variants, quantity_ranges, strict=True):
        quantity = AVAILABLE_QUANTITIES.get(variant.article_no, random.choice(quantity_range))
        next_arrival = None if quantity else _get_relative_date(random.randint(7, 35))
        yield {"article_no": variant.article_no, "on_hand_quantity": quantity, "next_arrival": next_arrival}


def create_price_rows(products: list[SeedProduct]) -> Iterator[Row]:
    """The rows have the change numbers from 1 to their count."""
    prices = [*CUSTOMER_PRICES, *_generate_prices(products)]
    for change_number, (price_list_id, article_no, net_price, valid_day_count) in enumerate(prices, start=1):
        yield {
            "price_list_id": price_list_id,
            "article_no": article_no,
            "net_price": net_price,
            "valid_until": None if valid_day_count is None else _get_relative_date(valid_day_count),
            "change_number": change_number,
        }


def _generate_prices(products: list[SeedProduct]) -> Iterator[tuple[str, str, Decimal, int | None]]:
    random = Random("prices")
    for price_list_id, (coverage, discounts) in PRICE_LISTS.items():
        for product in random.sample(products, round(len(products) * coverage)):
            price_factor = 1 - Decimal(random.choice(discounts)) / 100
            valid_day_count = random.choice([None, None, None, 60, 180])
            for variant in product.variants:
                if variant.article_no not in FIXED_ARTICLE_NOS:
                    net_price = ((product.list_price + variant.price_delta) * price_factor).quantize(PRICE_STEP)
                    yield price_list_id, variant.article_no, net_price, valid_day_count


def _create_category_row(name: Translation, index: int, *, parent_id: UUID | None) -> Row:
    category_id = _derive_id("categories", name.en)
    return {"id": category_id, "parent_id": parent_id, "name_de": name.de, "name_en": name.en, "sort": index}


@cache
def _serialize_attributes(options: VariantOptions) -> str:
    color, color_temperature, beam_angle = options
    return json.dumps({"color": color, "colorTemperature": color_temperature, "beamAngle": beam_angle})


def _derive_id(table_name: str, key: str) -> UUID:
    return uuid5(NAMESPACE_URL, f"https://example.com/{table_name}/{key}")


def _get_relative_date(day_count: int) -> date:
    return get_business_date() + timedelta(days=day_count)
