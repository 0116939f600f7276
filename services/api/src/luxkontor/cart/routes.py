from fastapi import APIRouter

from luxkontor.accounts.dependencies import CurrentUser
from luxkontor.cart.schemas import CartChangeRequest, CartResponse
from luxkontor.cart.service import apply_cart_change, read_cart
from luxkontor.database import DatabaseSession

router = APIRouter(tags=["cart"])


@router.get("/cart")
async def get_cart(session: DatabaseSession, user: CurrentUser) -> CartResponse:
    return await read_cart(session, user.id)


@router.patch("/cart")
async def update_cart(session: DatabaseSession, user: CurrentUser, body: CartChangeRequest) -> CartResponse:
    await apply_cart_change(session, user.id, body)
    return await read_cart(session, user.id)
