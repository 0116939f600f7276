from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Path, Query, Request, Response

from luxkontor.backoffice.listing import read_list_page
from luxkontor.backoffice.products import ProductFilter, ProductQuery, select_products
from luxkontor.backoffice.rendering import redirect_with_flash, render_staff_page
from luxkontor.catalog.editing import get_product, set_product_active, set_variant_active
from luxkontor.catalog.errors import NoActiveVariantError
from luxkontor.catalog.models import Category
from luxkontor.database import DatabaseSession
from luxkontor.dependencies import PathId
from luxkontor.stock.service import list_stock

router = APIRouter()


def redirect_to_product(request: Request, product_id: UUID, flash_name: str) -> Response:
    return redirect_with_flash(request, f"/backoffice/products/{product_id}", flash_name)


@router.get("/products")
async def show_products(
    request: Request, session: DatabaseSession, query: Annotated[ProductQuery, Query()]
) -> Response:
    page = await read_list_page(session, select_products(query), query.page)
    return render_staff_page(request, "products/list.html", {"query": query, "page": page, "statuses": ProductFilter})


@router.get("/products/{id}")
async def show_product(request: Request, session: DatabaseSession, product_id: PathId) -> Response:
    product = await get_product(session, product_id)
    stock_levels = await list_stock(session, [variant.article_no for variant in product.variants])
    context = {
        "product": product,
        "category": await session.get(Category, product.category_id),
        "available_quantities": {stock.article_no: stock.available for stock in stock_levels},
    }
    return render_staff_page(request, "products/detail.html", context)


@router.post("/products/{id}/active")
async def submit_product_activation(
    request: Request, session: DatabaseSession, product_id: PathId, active: Annotated[bool, Form()]
) -> Response:
    try:
        await set_product_active(session, product_id, active=active)
    except NoActiveVariantError:
        return redirect_to_product(request, product_id, "no_active_variant_error")
    return redirect_to_product(request, product_id, "product_activated" if active else "product_deactivated")


@router.post("/products/{id}/variants/{variantId}/active")
async def submit_variant_activation(
    request: Request,
    session: DatabaseSession,
    product_id: PathId,
    variant_id: Annotated[UUID, Path(alias="variantId")],
    active: Annotated[bool, Form()],
) -> Response:
    try:
        await set_variant_active(session, product_id, variant_id, active=active)
    except NoActiveVariantError:
        return redirect_to_product(request, product_id, "last_variant_error")
    return redirect_to_product(request, product_id, "variant_activated" if active else "variant_deactivated")
