from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.database import acquire_advisory_lock
from luxkontor.errors import NotFoundError
from luxkontor.orders.models import Order
from luxkontor.orders.schemas import OrderResponse
from luxkontor.orders.values import OrderStatus
from luxkontor.settings import Settings
from luxkontor.tokens import derive_token


async def lock_order_feed(session: AsyncSession) -> None:
    """Take the lock of the order change feed. Call it before an order's attributes are assigned."""
    await acquire_advisory_lock(session, "orders")


async def lock_user_checkout(session: AsyncSession, user_id: UUID) -> None:
    """Keep other transactions from placing an order for the user."""
    await acquire_advisory_lock(session, f"checkout:{user_id}")


async def get_company_order(session: AsyncSession, *, company_id: UUID | None, order_id: UUID) -> Order:
    order = await session.get(Order, order_id)
    if order is None or order.company_id != company_id:
        raise NotFoundError("order", order_id)
    return order


async def get_order_for_update(session: AsyncSession, order_id: UUID) -> Order:
    order = await session.get(Order, order_id, with_for_update={"key_share": True}, populate_existing=True)
    if order is None:
        raise NotFoundError("order", order_id)
    return order


def create_payment_token(settings: Settings, order_id: UUID) -> str:
    """Return the token that grants a browser access to the payment page of one order."""
    return derive_token(settings.secret_key, purpose="payment", value=str(order_id))


def create_payment_url(settings: Settings, order_id: UUID) -> str:
    return f"{settings.public_url}/pay/{order_id}/{create_payment_token(settings, order_id)}"


def get_open_payment_url(settings: Settings, order_id: UUID, status: str) -> str | None:
    return create_payment_url(settings, order_id) if status == OrderStatus.PENDING_PAYMENT else None


def create_order_response(settings: Settings, order: Order) -> OrderResponse:
    response = OrderResponse.model_validate(order)
    response.payment_url = get_open_payment_url(settings, order.id, order.status)
    return response
