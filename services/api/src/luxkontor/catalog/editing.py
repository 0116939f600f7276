"""Changes to a single product. Each one reaches the apps with their next catalog sync."""

import asyncio
from collections.abc import Sequence
from pathlib import Path
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from luxkontor.catalog.errors import NoActiveVariantError
from luxkontor.catalog.media import MEDIA_PATH, StoredImage, store_image
from luxkontor.catalog.models import Product
from luxkontor.catalog.service import lock_catalog
from luxkontor.errors import NotFoundError


async def get_product(session: AsyncSession, product_id: UUID) -> Product:
    """Return the product with its variants loaded."""
    product = await session.get(Product, product_id, options=[selectinload(Product.variants)], populate_existing=True)
    if product is None:
        raise NotFoundError("product", product_id)
    return product


async def set_product_active(session: AsyncSession, product_id: UUID, *, active: bool) -> None:
    product = await _lock_product(session, product_id)
    if active and not any(variant.active for variant in product.variants):
        raise NoActiveVariantError(product.article_no)
    product.active = active


async def set_variant_active(session: AsyncSession, product_id: UUID, variant_id: UUID, *, active: bool) -> None:
    product = await _lock_product(session, product_id)
    variant = next((variant for variant in product.variants if variant.id == variant_id), None)
    if variant is None:
        raise NotFoundError("variant", variant_id)
    has_active_sibling = any(sibling.active for sibling in product.variants if sibling is not variant)
    if product.active and not active and not has_active_sibling:
        raise NoActiveVariantError(product.article_no)
    variant.active = active
    product.updated_at = func.clock_timestamp()


async def set_product_datasheet(session: AsyncSession, product_id: UUID, datasheet_url: str | None) -> None:
    product = await _lock_product(session, product_id)
    product.datasheet_url = datasheet_url


async def add_product_images(session: AsyncSession, product_id: UUID, images: Sequence[StoredImage]) -> None:
    """Append the images that the product does not have yet. images must not be empty."""
    product = await _lock_product(session, product_id)
    if not product.image_urls:
        product.thumbnail_url = images[0].thumbnail_url
    product.image_urls = list(dict.fromkeys([*product.image_urls, *(image.url for image in images)]))


async def remove_product_image(session: AsyncSession, media_directory: Path, product_id: UUID, image_url: str) -> None:
    """The file stays, because another product or an app's cached catalog can refer to it."""
    product = await _lock_product(session, product_id)
    await _replace_image_urls(media_directory, product, [url for url in product.image_urls if url != image_url])


async def set_main_product_image(
    session: AsyncSession, media_directory: Path, product_id: UUID, image_url: str
) -> None:
    product = await _lock_product(session, product_id)
    if image_url not in product.image_urls:
        raise NotFoundError("imageUrl", image_url)
    await _replace_image_urls(media_directory, product, list(dict.fromkeys([image_url, *product.image_urls])))


async def _lock_product(session: AsyncSession, product_id: UUID) -> Product:
    await lock_catalog(session)
    return await get_product(session, product_id)


async def _replace_image_urls(media_directory: Path, product: Product, image_urls: list[str]) -> None:
    """Assign image_urls, and keep the thumbnail equal to the first image."""
    if not image_urls:
        product.thumbnail_url = None
    elif image_urls[0] != product.image_urls[0]:
        product.thumbnail_url = await asyncio.to_thread(_create_thumbnail, media_directory, image_urls[0])
    product.image_urls = image_urls


def _create_thumbnail(media_directory: Path, image_url: str) -> str:
    content = (media_directory / Path(image_url).relative_to(MEDIA_PATH)).read_bytes()
    return store_image(media_directory, content).thumbnail_url
