import pytest

from luxkontor.errors import NotFoundError
from luxkontor.payments.refunds import list_due_refunds, mark_refunded
from tests.payments.support import get_order_statuses


async def list_due_amounts(session_factory):
    async with session_factory() as session:
        return [str(refund.amount) for refund in await list_due_refunds(session)]


async def test_success_after_cancellation_is_flagged(session_factory, factory, customer_client, order, send_webhook):
    await factory.advance_order(order, "cancelled")

    await send_webhook("succeeded")

    assert await list_due_amounts(session_factory) == ["238.00"]
    assert await get_order_statuses(customer_client, order) == ["pending_payment", "cancelled"]


async def test_cancellation_after_success_is_flagged(session_factory, factory, order, send_webhook):
    await send_webhook("succeeded")

    await factory.advance_order(order, "cancelled")

    assert await list_due_amounts(session_factory) == ["238.00"]


@pytest.mark.parametrize("status", ["succeeded", "failed"])
async def test_regular_result_needs_no_refund(session_factory, send_webhook, status):
    await send_webhook(status)

    assert await list_due_amounts(session_factory) == []


async def test_settled_refund_stays_settled_after_repeated_webhook(session_factory, payment_id, send_webhook):
    await send_webhook("failed")
    await send_webhook("succeeded")

    async with session_factory.begin() as session:
        await mark_refunded(session, payment_id)
    await send_webhook("succeeded")

    assert await list_due_amounts(session_factory) == []


async def test_payment_of_active_order_cannot_be_marked_refunded(session_factory, payment_id, send_webhook):
    await send_webhook("succeeded")

    async with session_factory() as session:
        with pytest.raises(NotFoundError):
            await mark_refunded(session, payment_id)
