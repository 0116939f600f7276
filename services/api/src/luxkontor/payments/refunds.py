"""Payments that succeeded for an order that is cancelled. Staff refund them at the payment service."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.database import get_current_time
from luxkontor.errors import NotFoundError
from luxkontor.orders.models import Order
from luxkontor.orders.values import OrderStatus
from luxkontor.payments.models import PaymentAttempt, PaymentStatus

REFUNDABLE_ATTEMPTS_STATEMENT = (
    select(PaymentAttempt, Order)
    .join(Order, Order.id == PaymentAttempt.order_id)
    .where(PaymentAttempt.status == PaymentStatus.SUCCEEDED, Order.status == OrderStatus.CANCELLED)
)


@dataclass(frozen=True)
class DueRefund:
    # The paymentId at the payment service.
    attempt_id: UUID
    amount: Decimal
    order: Order


async def list_due_refunds(session: AsyncSession) -> list[DueRefund]:
    """Return the refunds that staff have yet to make, oldest payment first."""
    statement = REFUNDABLE_ATTEMPTS_STATEMENT.where(PaymentAttempt.refunded_at.is_(None))
    rows = await session.execute(statement.order_by(PaymentAttempt.created_at))
    return [DueRefund(attempt_id=attempt.id, amount=attempt.amount, order=order) for attempt, order in rows]


async def mark_refunded(session: AsyncSession, attempt_id: UUID) -> None:
    """Record that staff have made the refund. Repeating the call keeps the first time."""
    attempt = await session.scalar(REFUNDABLE_ATTEMPTS_STATEMENT.where(PaymentAttempt.id == attempt_id))
    if attempt is None:
        raise NotFoundError("refundable payment", attempt_id)
    attempt.refunded_at = attempt.refunded_at or get_current_time()
