from fastapi import APIRouter

from luxkontor.accounts.dependencies import CurrentCustomer
from luxkontor.checkout.schemas import CheckoutRequest
from luxkontor.checkout.service import check_out_cart, require_payment_service
from luxkontor.database import DatabaseSession
from luxkontor.dependencies import AppSettings
from luxkontor.orders.schemas import OrderResponse
from luxkontor.orders.service import create_order_response
from luxkontor.orders.values import PaymentMethod
from luxkontor.payments.dependencies import OptionalPaymentGateway

router = APIRouter(tags=["checkout"])


@router.post("/orders", name="create_order")
@router.post("/checkout")
async def submit_checkout(
    session: DatabaseSession,
    settings: AppSettings,
    gateway: OptionalPaymentGateway,
    customer: CurrentCustomer,
    body: CheckoutRequest,
) -> OrderResponse:
    """Place an order at the server's prices. A repeated idempotencyKey returns its first order."""
    if body.payment is PaymentMethod.ONLINE:
        await require_payment_service(session, gateway, customer, body)
    return create_order_response(settings, await check_out_cart(session, customer, body))
