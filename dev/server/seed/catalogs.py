"""The sample catalog, and a generated one of any size for benchmarks."""

from collections.abc import Iterator
from itertools import chain, count, islice
from random import Random

from dev.server.seed.families import FAMILIES, Family, Series
from dev.server.seed.fixed_values import FIXED_ARTICLE_NOS
from dev.server.seed.products import ProductBuilder, SeedProduct, VariantOptions, list_variant_options

SAMPLE_SERIES = [(family, series) for family in FAMILIES for series in family.series]
MAX_PRODUCT_COUNT = 40_000
GENERATED_VARIANT_COUNT = 5
COLOR_TEMPERATURES = [2700, 3000, 4000, 5000, 6500]
NAME_SYLLABLES = (
    ("Al", "Bel", "Cor", "Dal", "El", "Fen", "Gal", "Hel", "Ir", "Jun", "Kal", "Lor", "Mer", "Nor", "Or", "Sol", "Val"),
    ("a", "e", "i", "o", "u", "an", "en", "in", "ar", "er", "or", "es"),
    ("do", "ka", "lis", "ma", "na", "ra", "ris", "sa", "ta", "to", "va", "vo", "x", "zo"),
)


def build_sample_catalog() -> list[SeedProduct]:
    products = []
    for builder in _iterate_sample_builders():
        options = list_variant_options(builder.family, builder.series)
        product = builder.build_product([item for item in options if _is_offered(item, default_options=options[0])])
        _discontinue_daylight_variants(product)
        products.append(product)
    return products


def generate_catalog(product_count: int) -> list[SeedProduct]:
    """Return product_count products with five variants each, starting with those of the fixed articles."""
    if not len(FIXED_ARTICLE_NOS) <= product_count <= MAX_PRODUCT_COUNT:
        raise ValueError(
            f"product_count must be between {len(FIXED_ARTICLE_NOS)} and {MAX_PRODUCT_COUNT}, got {product_count}"
        )
    return list(islice(chain(_generate_fixed_products(), _generate_random_products()), product_count))


def _iterate_sample_builders() -> Iterator[ProductBuilder]:
    for series_index, (family, series) in enumerate(SAMPLE_SERIES):
        for model in family.models:
            yield ProductBuilder(family, series, series_index, model)


def _is_offered(options: VariantOptions, *, default_options: VariantOptions) -> bool:
    """Only the default color comes with every beam angle, which leaves gaps in the combination matrix."""
    return options.color == default_options.color or options.beam_angle == default_options.beam_angle


def _discontinue_daylight_variants(product: SeedProduct) -> None:
    default_variant = product.variants[0]
    for variant in product.variants:
        if variant.options.color_temperature == 6500 and default_variant.options.color_temperature == 4000:
            variant.successor_article_no = default_variant.article_no


def _list_extended_options(family: Family, series: Series) -> list[VariantOptions]:
    """Return the combinations for all color temperatures, so that there are at least five."""
    color_temperatures = list(dict.fromkeys(series.color_temperatures + COLOR_TEMPERATURES))
    return list_variant_options(family, series.model_copy(update={"color_temperatures": color_temperatures}))


def _generate_fixed_products() -> Iterator[SeedProduct]:
    for builder in _iterate_sample_builders():
        options = _list_extended_options(builder.family, builder.series)
        product = builder.build_product(options[:GENERATED_VARIANT_COUNT])
        if product.variants[0].article_no in FIXED_ARTICLE_NOS:
            yield product


def _generate_random_products() -> Iterator[SeedProduct]:
    random = Random("catalog")
    for series_index in count(len(SAMPLE_SERIES)):
        family, sample_series = random.choice(SAMPLE_SERIES)
        name = "".join(random.choice(syllables) for syllables in NAME_SYLLABLES)
        series = sample_series.model_copy(update={"code": f"{sample_series.code}{series_index}", "name": name})
        options = random.sample(_list_extended_options(family, series), GENERATED_VARIANT_COUNT)
        for model in family.models:
            yield ProductBuilder(family, series, series_index, model).build_product(options)
