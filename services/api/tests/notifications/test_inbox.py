import asyncio
from uuid import uuid4

import pytest

from luxkontor.notifications.service import NotificationText
from tests.jobs.concurrency import wait_until_blocked
from tests.notifications.api_calls import mark_read, read_feed, read_feed_values


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/notifications"),
        ("POST", "/notifications/read"),
        ("POST", "/notifications/test"),
        ("GET", "/me/notification-settings"),
        ("PUT", "/me/notification-settings"),
        ("PUT", "/me/push-token"),
        ("DELETE", "/me/push-token"),
    ],
)
async def test_route_requires_sign_in(anonymous_client, method, path):
    assert (await anonymous_client.request(method, path)).status_code == 401


async def test_feed_omits_notifications_of_colleague(factory, company, customer_client, notify_user):
    await notify_user(await factory.create_user(company=company))

    assert await read_feed_values(customer_client, "id") == []


async def test_feed_continues_at_next_cursor(customer, customer_client, notify_user):
    for title in ("First", "Second", "Third"):
        await notify_user(customer, title=title)

    cursor = (await read_feed(customer_client, limit=2))["nextCursor"]

    assert await read_feed_values(customer_client, "title", cursor=cursor) == ["Third"]


async def test_cursor_does_not_skip_slow_transaction(
    session_factory, customer, customer_client, add_notification, notify_user
):
    async with session_factory.begin() as slow_session:
        await add_notification(slow_session, customer, title="Slow")
        await slow_session.flush()
        fast_writer = asyncio.create_task(notify_user(customer, title="Fast"))
        await wait_until_blocked(session_factory, fast_writer)
        cursor = (await read_feed(customer_client))["syncCursor"]
    await fast_writer

    assert await read_feed_values(customer_client, "title", cursor=cursor) == ["Slow", "Fast"]


async def test_read_state_reaches_second_device(customer, customer_client, create_client, notify_user):
    notification = await notify_user(customer, title="Opened")
    await notify_user(customer, title="Unopened")
    tablet_client = await create_client(customer)
    cursor = (await read_feed(tablet_client))["syncCursor"]

    await mark_read(customer_client, notification.id)

    items = (await read_feed(tablet_client, cursor=cursor))["items"]
    assert [(item["title"], item["read"]) for item in items] == [("Opened", True)]


async def test_repeated_read_request_changes_nothing(customer, customer_client, notify_user):
    notification = await notify_user(customer)
    await mark_read(customer_client, notification.id)
    cursor = (await read_feed(customer_client))["syncCursor"]

    response = await mark_read(customer_client, notification.id)

    assert response.status_code == 204
    assert await read_feed_values(customer_client, "id", cursor=cursor) == []


async def test_read_request_ignores_unknown_id(customer, customer_client, notify_user):
    notification = await notify_user(customer)

    await mark_read(customer_client, uuid4(), notification.id)

    assert await read_feed_values(customer_client, "read") == [True]


async def test_other_user_cannot_mark_notification_read(customer, customer_client, other_company_client, notify_user):
    notification = await notify_user(customer)

    await mark_read(other_company_client, notification.id)

    assert await read_feed_values(customer_client, "read") == [False]


@pytest.mark.parametrize(("id_count", "expected_status"), [(0, 204), (500, 204), (501, 422)])
async def test_read_request_accepts_up_to_500_ids(customer_client, id_count, expected_status):
    response = await mark_read(customer_client, *(uuid4() for _ in range(id_count)))

    assert response.status_code == expected_status


@pytest.mark.parametrize("parameters", [{"cursor": "invalid"}, {"installationId": "\x00"}, {"limit": 501}])
async def test_feed_rejects_invalid_parameter(customer_client, parameters):
    assert (await customer_client.get("/notifications", params=parameters)).status_code == 422


@pytest.mark.parametrize(
    ("title", "body", "expected_message"),
    [("x" * 81, "", "title must have at most 80"), ("", "x" * 501, "body must have at most 500")],
    ids=["title", "body"],
)
def test_text_over_limit_is_rejected(title, body, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        NotificationText(title, body)
