"""The public page behind a label's QR code, for a phone that scans it with its own camera."""

from typing import Annotated
from urllib.parse import quote

from fastapi import APIRouter, Path, Request, Response
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from luxkontor.catalog.models import Product, Variant
from luxkontor.database import DatabaseSession
from luxkontor.pages.rendering import render_page
from luxkontor.schemas import ArticleNo

router = APIRouter(include_in_schema=False)

KEY_SPEC_NAMES = ["wattage", "luminousFlux", "colorTemperature", "beamAngle", "ipRating"]


async def find_variant(session: AsyncSession, article_no: str) -> Variant | None:
    """Return the variant with article_no, or the default variant of the product with it. The exact case wins."""
    statement = (
        select(Variant)
        .join(Variant.product)
        .options(contains_eager(Variant.product))
        .order_by(Variant.active.desc(), Variant.sort, Variant.article_no)
        .limit(1)
    )
    # Only the first two conditions use an index.
    for condition in [
        Variant.article_no == article_no,
        Product.article_no == article_no,
        func.upper(Variant.article_no) == func.upper(article_no),
    ]:
        if variant := await session.scalar(statement.where(condition)):
            return variant
    return None


def get_key_specs(variant: Variant) -> dict[str, float | str]:
    values = {name: spec["value"] for name, spec in variant.product.specs.items()} | variant.attributes
    return {name: values[name] for name in KEY_SPEC_NAMES if name in values}


# The path converter admits article numbers that contain a slash.
@router.get("/p/{articleNo:path}")
async def show_product_page(
    request: Request, session: DatabaseSession, article_no: Annotated[ArticleNo, Path(alias="articleNo")]
) -> Response:
    variant = await find_variant(session, article_no)
    if variant is None:
        return render_page(
            request, "catalog/templates/product_not_found.html", {"article_no": article_no}, status_code=404
        )
    context = {
        "variant": variant,
        "product": variant.product,
        "key_specs": get_key_specs(variant),
        "app_url": f"luxkontor://p/{quote(variant.article_no, safe='')}",
        "successor_path": f"/p/{quote(variant.successor_article_no or '', safe='')}",
    }
    return render_page(request, "catalog/templates/product.html", context)
