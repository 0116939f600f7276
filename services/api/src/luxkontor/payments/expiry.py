"""Cancels orders whose payment has no result. The deadline follows from the order row, so downtime loses none."""

from datetime import datetime, timedelta

from sqlalchemy import select

from luxkontor.database import SessionFactory, get_current_time
from luxkontor.orders.models import Order
from luxkontor.orders.state_machine import update_order_status
from luxkontor.orders.values import OrderStatus

PAYMENT_TIMEOUT = timedelta(minutes=30)


def get_payment_deadline(order: Order) -> datetime:
    return order.created_at + PAYMENT_TIMEOUT


def is_payable(order: Order) -> bool:
    return order.status is OrderStatus.PENDING_PAYMENT and get_current_time() < get_payment_deadline(order)


async def cancel_expired_orders(session_factory: SessionFactory) -> None:
    # The row lock decides a race with a webhook: PostgreSQL checks the status again when it grants the lock.
    next_order_id = (
        select(Order.id)
        .where(Order.status == OrderStatus.PENDING_PAYMENT, Order.created_at <= get_current_time() - PAYMENT_TIMEOUT)
        .order_by(Order.created_at)
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
    )
    while True:
        async with session_factory.begin() as session:
            order_id = await session.scalar(next_order_id)
            if order_id is None:
                return
            await update_order_status(session, order_id=order_id, status=OrderStatus.CANCELLED)
