"""Sets the media URLs of seed products. The functions block while they fill the cache."""

from collections.abc import Callable
from pathlib import Path

from dev.server.seed.catalogs import build_sample_catalog
from dev.server.seed.media.cache import MediaIndex, hash_files, load_media_index
from dev.server.seed.media.datasheets import render_datasheets
from dev.server.seed.media.illustrations import render_illustrations
from dev.server.seed.products import SeedProduct
from dev.server.settings import CACHE_DIRECTORY, MEDIA_DIRECTORY

SEED_DIRECTORY = Path(__file__).parents[1]
SEED_CACHE_DIRECTORY = CACHE_DIRECTORY / "seed"
INPUT_PATTERNS = ("**/*.toml", "**/*.jinja", "media/*.py", "catalogs.py", "fixed_values.py", "products.py")


def assign_images(products: list[SeedProduct]) -> None:
    """A generated product gets the images of a sample product of its family and size."""
    sample_products = build_sample_catalog()

    def render_media() -> MediaIndex:
        return {
            article_no: [images[0].thumbnail_url, *(image.url for image in images)]
            for article_no, images in render_illustrations(MEDIA_DIRECTORY, sample_products).items()
        }

    index = _load_index("images", render_media)
    model_urls = {(item.family.drawing, item.model.size): index[item.article_no] for item in sample_products}
    for product in products:
        urls = index.get(product.article_no) or model_urls[product.family.drawing, product.model.size]
        product.thumbnail_url, *product.image_urls = urls


def assign_datasheets(sample_products: list[SeedProduct]) -> None:
    """A datasheet shows the product's images, so call assign_images first."""

    def render_media() -> MediaIndex:
        urls = render_datasheets(MEDIA_DIRECTORY, SEED_CACHE_DIRECTORY / "jpeg", sample_products)
        return {article_no: [url] for article_no, url in urls.items()}

    index = _load_index("datasheets", render_media)
    for product in sample_products:
        [product.datasheet_url] = index[product.article_no]


def _load_index(name: str, render_media: Callable[[], MediaIndex]) -> MediaIndex:
    input_hash = hash_files([path for pattern in INPUT_PATTERNS for path in SEED_DIRECTORY.glob(pattern)])
    return load_media_index(SEED_CACHE_DIRECTORY / f"{name}-{input_hash}.json", MEDIA_DIRECTORY, render_media)
