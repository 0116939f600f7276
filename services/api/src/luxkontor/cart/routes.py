from fastapi import APIRouter

from luxkontor.accounts.dependencies import CurrentUser
from luxkontor.cart.changes import apply_cart_change
from luxkontor.cart.schemas import CartChangeRequest, CartChangeResponse, CartResponse
from luxkontor.cart.service import read_cart
from luxkontor.database import DatabaseSession

router = APIRouter(tags=["cart"])


@router.get("/cart")
async def get_cart(session: DatabaseSession, user: CurrentUser) -> CartResponse:
    return await read_cart(session, user.id)


@router.patch("/cart")
async def update_cart(session: DatabaseSession, user: CurrentUser, body: CartChangeRequest) -> CartChangeResponse:
    skipped_variant_ids = await apply_cart_change(session, user.id, body)
    cart = await read_cart(session, user.id)
    return CartChangeResponse(revision=cart.revision, lines=cart.lines, skipped_variant_ids=skipped_variant_ids)
