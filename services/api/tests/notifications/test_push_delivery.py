import asyncio

import pytest
from sqlalchemy import func, update

from luxkontor.jobs.models import Job
from luxkontor.notifications.push_delivery import send_order_pushes
from tests.jobs.concurrency import SuspensionPoint, wait_until_blocked
from tests.notifications.api_calls import mark_read, read_feed, read_feed_values, register_token


class SlowGateway(SuspensionPoint):
    def __init__(self, gateway):
        super().__init__()
        self.gateway = gateway

    async def send_push(self, push):
        await self.suspend_caller()
        return await self.gateway.send_push(push)


@pytest.fixture
async def order(factory, customer, customer_client):
    """An order whose first push is queued for the installation "phone"."""
    await register_token(customer_client)
    return await factory.create_order(customer)


async def skip_retry_delay(session_factory):
    async with session_factory.begin() as session:
        await session.execute(update(Job).values(run_at=func.now()))


async def test_push_is_sent_once(order, send_pushes):
    await send_pushes()

    assert [push.title for push in await send_pushes()] == ["Bestellung eingegangen"]


async def test_statuses_of_one_order_share_collapse_id(factory, order, send_pushes):
    await send_pushes()
    await factory.advance_order(order, "confirmed")

    assert [push.collapse_id for push in await send_pushes()] == [f"order_status:{order.id}"] * 2


async def test_superseded_status_is_skipped(factory, order, send_pushes):
    await factory.advance_order(order, "confirmed", "shipped")

    assert [push.title for push in await send_pushes()] == ["Bestellung versendet"]


async def test_status_of_other_order_supersedes_nothing(factory, customer, order, send_pushes):
    await factory.create_order(customer)

    assert len(await send_pushes()) == 2


async def test_read_notification_is_skipped(customer_client, order, send_pushes):
    await mark_read(customer_client, *await read_feed_values(customer_client, "id"))

    assert await send_pushes() == []


async def test_badge_is_unread_count(customer, customer_client, notify_user, send_pushes):
    await mark_read(customer_client, (await notify_user(customer)).id)
    await notify_user(customer)
    await register_token(customer_client)

    await notify_user(customer)

    assert [push.badge for push in await send_pushes()] == [2]


async def test_failed_push_is_retried(session_factory, order, fake_gateway, send_pushes):
    fake_gateway.faults.failure_rate = 1
    await send_pushes()

    fake_gateway.faults.failure_rate = 0
    await skip_retry_delay(session_factory)

    assert [push.title for push in await send_pushes()] == ["Bestellung eingegangen"]


@pytest.mark.parametrize("platform", ["ios", "android"])
async def test_invalid_token_is_removed(customer, customer_client, notify_user, fake_gateway, send_pushes, platform):
    await register_token(customer_client, platform=platform)
    await notify_user(customer)
    fake_gateway.faults.invalid_tokens = ["token-1"]
    await send_pushes()

    fake_gateway.faults.invalid_tokens = []
    await notify_user(customer)

    assert await send_pushes() == []


async def test_token_registered_during_rejected_call_is_kept(
    session_factory, factory, customer_client, order, gateway, fake_gateway, send_pushes
):
    fake_gateway.faults.invalid_tokens = ["token-1"]
    slow_gateway = SlowGateway(gateway)

    async with slow_gateway.run_suspended(send_order_pushes(session_factory, slow_gateway)):
        await register_token(customer_client, "new-token")
    await factory.advance_order(order, "confirmed")

    assert [push.tokens for push in await send_pushes()] == [["new-token"]]


async def test_slow_call_does_not_block_other_order(session_factory, factory, customer, order, gateway, send_pushes):
    other_order = await factory.create_order(customer)
    slow_gateway = SlowGateway(gateway)

    async with slow_gateway.run_suspended(send_order_pushes(session_factory, slow_gateway)):
        assert [push.collapse_id for push in await send_pushes()] == [f"order_status:{other_order.id}"]


async def test_newer_status_is_sent_after_slow_older_status(session_factory, factory, order, gateway, send_pushes):
    slow_gateway = SlowGateway(gateway)

    async with slow_gateway.run_suspended(send_order_pushes(session_factory, slow_gateway)):
        await factory.advance_order(order, "confirmed")
        second_worker = asyncio.create_task(send_pushes())
        await wait_until_blocked(session_factory, second_worker)

    assert [push.title for push in await second_worker] == ["Bestellung eingegangen", "Bestellung bestätigt"]


async def test_sync_before_worker_leaves_notification_to_gateway(customer_client, order, send_pushes):
    assert await read_feed_values(customer_client, "pushed", installationId="phone") == [True]
    assert len(await send_pushes()) == 1


async def test_delivered_notification_stays_assigned_to_gateway(customer_client, order, send_pushes):
    await send_pushes()

    assert await read_feed_values(customer_client, "pushed", installationId="phone") == [True]


async def test_sync_shows_notification_on_installation_without_token(customer_client, order):
    assert await read_feed_values(customer_client, "pushed", installationId="tablet") == [False]


async def test_sync_shows_notification_without_gateway(session_factory, customer_client, order):
    await send_order_pushes(session_factory, None)

    assert await read_feed_values(customer_client, "pushed", installationId="phone") == [False]


async def test_sync_shows_notification_for_invalid_token(customer_client, order, fake_gateway, send_pushes):
    fake_gateway.faults.invalid_tokens = ["token-1"]

    await send_pushes()

    assert await read_feed_values(customer_client, "pushed", installationId="phone") == [False]


@pytest.mark.parametrize(("failure_count", "expected_values"), [(9, []), (10, [False])])
async def test_feed_returns_notification_again_after_last_attempt(
    session_factory, customer_client, order, fake_gateway, send_pushes, failure_count, expected_values
):
    cursor = (await read_feed(customer_client))["syncCursor"]
    fake_gateway.faults.failure_rate = 1

    for _ in range(failure_count):
        await skip_retry_delay(session_factory)
        await send_pushes()

    assert await read_feed_values(customer_client, "pushed", installationId="phone", cursor=cursor) == expected_values
