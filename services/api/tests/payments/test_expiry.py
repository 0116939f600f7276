import asyncio

import pytest

from luxkontor.payments.attempts import record_payment_result
from luxkontor.payments.expiry import cancel_expired_orders
from luxkontor.payments.refunds import list_due_refunds
from luxkontor.payments.schemas import PaymentResult
from tests.cart.support import get_cart_quantities
from tests.payments.support import get_order_statuses


@pytest.mark.parametrize(("age_minutes", "status"), [(29, "pending_payment"), (30, "cancelled")])
async def test_order_expires_after_30_minutes(
    session_factory, customer_client, order, backdate_orders, age_minutes, status
):
    await backdate_orders(minutes=age_minutes)

    await cancel_expired_orders(session_factory)

    assert (await get_order_statuses(customer_client, order))[-1] == status


async def test_first_run_after_downtime_restores_every_order(
    session_factory, factory, customer, customer_client, backdate_orders
):
    for quantity in (1, 2, 3):
        await factory.create_order(customer, quantity=quantity, payment="online")
    await backdate_orders(minutes=3 * 24 * 60)

    await cancel_expired_orders(session_factory)

    assert await get_cart_quantities(customer_client) == [1, 2, 3]


async def test_concurrent_workers_restore_cart_once(session_factory, customer_client, order, backdate_orders):
    await backdate_orders(minutes=30)

    await asyncio.gather(*(cancel_expired_orders(session_factory) for _ in range(5)))
    await cancel_expired_orders(session_factory)

    assert await get_cart_quantities(customer_client) == [2]


async def test_success_before_delayed_job_keeps_order(
    session_factory, customer_client, order, send_webhook, backdate_orders
):
    await backdate_orders(minutes=45)
    await send_webhook("succeeded")

    await cancel_expired_orders(session_factory)

    assert await get_order_statuses(customer_client, order) == ["pending_payment", "received"]


async def test_job_skips_order_whose_success_is_uncommitted(
    session_factory, customer_client, order, create_webhook_body, backdate_orders
):
    await backdate_orders(minutes=30)

    async with session_factory.begin() as session:
        await record_payment_result(session, PaymentResult.model_validate_json(create_webhook_body("succeeded")))
        await cancel_expired_orders(session_factory)

    assert await get_order_statuses(customer_client, order) == ["pending_payment", "received"]


async def test_success_racing_timeout_ends_in_one_state(
    session_factory, customer_client, order, send_webhook, backdate_orders
):
    await backdate_orders(minutes=30)

    await asyncio.gather(send_webhook("succeeded"), cancel_expired_orders(session_factory))

    async with session_factory() as session:
        refund_count = len(await list_due_refunds(session))
    state = (await get_order_statuses(customer_client, order), await get_cart_quantities(customer_client), refund_count)
    assert state in [(["pending_payment", "received"], [], 0), (["pending_payment", "cancelled"], [2], 1)]
