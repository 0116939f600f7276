from fastapi import APIRouter

from luxkontor.accounts.dependencies import CurrentCustomer
from luxkontor.checkout.schemas import CheckoutRequest
from luxkontor.checkout.service import check_out_cart
from luxkontor.database import DatabaseSession
from luxkontor.dependencies import AppSettings
from luxkontor.orders.schemas import OrderResponse
from luxkontor.orders.service import create_order_response

router = APIRouter(tags=["checkout"])


@router.post("/checkout")
async def submit_checkout(
    session: DatabaseSession, settings: AppSettings, customer: CurrentCustomer, body: CheckoutRequest
) -> OrderResponse:
    return create_order_response(settings, await check_out_cart(session, customer, body))
