"""What the return page tells the payer. It follows from stored state, never from the browser's redirect."""

from enum import StrEnum

from luxkontor.orders.models import Order
from luxkontor.orders.values import OrderStatus
from luxkontor.payments.expiry import get_payment_deadline, is_payable
from luxkontor.payments.models import PaymentAttempt, PaymentStatus


class PaymentOutcome(StrEnum):
    OPEN = "open"
    PAID = "paid"
    FAILED = "failed"
    EXPIRED = "expired"
    CANCELLED = "cancelled"
    REFUND_DUE = "refund_due"
    REFUNDED = "refunded"


def get_payment_outcome(order: Order, attempt: PaymentAttempt | None) -> PaymentOutcome:
    if order.status is OrderStatus.PENDING_PAYMENT:
        return PaymentOutcome.OPEN if is_payable(order) else PaymentOutcome.EXPIRED
    if order.status is not OrderStatus.CANCELLED:
        return PaymentOutcome.PAID
    if attempt and attempt.status is PaymentStatus.SUCCEEDED:
        return PaymentOutcome.REFUNDED if attempt.refunded_at else PaymentOutcome.REFUND_DUE
    if attempt and attempt.status is PaymentStatus.FAILED:
        return PaymentOutcome.FAILED
    cancelled_at = order.timeline[-1].at
    return PaymentOutcome.EXPIRED if cancelled_at >= get_payment_deadline(order) else PaymentOutcome.CANCELLED
