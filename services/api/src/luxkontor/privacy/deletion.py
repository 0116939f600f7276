from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.login_sessions import end_deleted_user_sessions
from luxkontor.accounts.models import User
from luxkontor.orders.models import Order
from luxkontor.orders.service import lock_order_feed, lock_user_checkout
from luxkontor.orders.state_machine import update_order_status
from luxkontor.orders.values import OrderStatus
from luxkontor.realtime.events import ChangeEvent, publish_events
from luxkontor.stock.service import lock_stock

# An address label cannot be empty.
ANONYMIZED_ADDRESS_LABEL = "–"


async def delete_user_data(session: AsyncSession, user_id: UUID) -> None:
    """Cancel the unpaid orders, anonymize all orders and delete the user. Foreign keys cascade to every other row."""
    orders = await _lock_orders(session, user_id)
    unpaid_orders = [order for order in orders if order.status is OrderStatus.PENDING_PAYMENT]
    # The first cancellation takes the order feed lock, so the stock rows of all cancellations are locked before it.
    await lock_stock(session, [line.article_no for order in unpaid_orders for line in order.lines])
    # A cart change references the user row before it locks the cart, so the cancellations must lock the cart later.
    await session.execute(select(User.id).where(User.id == user_id).with_for_update())
    await end_deleted_user_sessions(session, user_id)

    for order in unpaid_orders:
        await update_order_status(session, order_id=order.id, status=OrderStatus.CANCELLED)
    await _anonymize_orders(session, orders)
    await session.execute(delete(User).where(User.id == user_id))


async def _lock_orders(session: AsyncSession, user_id: UUID) -> Sequence[Order]:
    """Lock the user's orders against status changes, and the user's checkout against new orders."""
    await lock_user_checkout(session, user_id)
    statement = select(Order).where(Order.user_id == user_id).order_by(Order.id).with_for_update()
    return (await session.scalars(statement)).all()


async def _anonymize_orders(session: AsyncSession, orders: Sequence[Order]) -> None:
    event = ChangeEvent(type="orders_changed")
    await publish_events(session, [(company_id, event) for company_id in {order.company_id for order in orders}])
    await lock_order_feed(session)
    for order in orders:
        order.user_id = None
        order.reference = ""
        order.note = ""
        order.address = order.address.model_copy(update={"label": ANONYMIZED_ADDRESS_LABEL})
        order.idempotency_key = ""
        order.request_hash = ""
    await session.flush()
