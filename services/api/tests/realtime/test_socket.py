"""The sockets connect to a second API instance, while the HTTP clients use the first."""

import asyncio
import json
from contextlib import AsyncExitStack
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import delete, text, update
from websockets import ConnectionClosed, connect

from luxkontor.accounts.models import LoginSession, User
from luxkontor.accounts.service import set_user_company
from luxkontor.app import create_app
from luxkontor.database import get_current_time
from luxkontor.realtime.events import ChangeEvent, publish_event
from tests.jobs.concurrency import DEADLOCK_TIMEOUT_SECONDS
from tests.notifications.api_calls import mark_read, save_settings
from tests.realtime.servers import serve_app

TERMINATE_LISTENERS_STATEMENT = text("""
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'luxkontor-event-listener'
""")


@pytest.fixture(scope="module")
async def socket_url(settings, running_app):
    second_app = create_app(settings, running_app.state.services)
    with second_app.state.event_hub.subscribe_topics({uuid4()}) as subscription:
        async with second_app.router.lifespan_context(second_app), serve_app(second_app) as address:
            # The first broadcast means that the listener is connected.
            await subscription.get_message()
            yield f"ws://{address}/socket"


@pytest.fixture
async def open_socket(socket_url):
    async with AsyncExitStack() as stack:

        async def open_socket(client):
            socket = await stack.enter_async_context(connect(socket_url, proxy=None))
            await socket.send(json.dumps({"accessToken": client.tokens.access_token}))
            assert await receive_event(socket) == {"type": "sync_required"}
            return socket

        yield open_socket


@pytest.fixture
async def socket(open_socket, customer_client):
    return await open_socket(customer_client)


@pytest.fixture
def publish_change(session_factory):
    async def publish_change(topic, event_type):
        async with session_factory.begin() as session:
            await publish_event(session, topic, ChangeEvent(type=event_type))

    return publish_change


@pytest.fixture
def commit_statement(session_factory):
    async def commit_statement(statement):
        async with session_factory.begin() as session:
            await session.execute(statement)

    return commit_statement


async def receive_event(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), DEADLOCK_TIMEOUT_SECONDS))


async def receive_close_code(socket):
    with pytest.raises(ConnectionClosed):
        await receive_event(socket)
    return socket.close_code


async def test_status_change_reaches_socket_of_other_instance(factory, customer, socket):
    order = await factory.create_order(customer, payment="online")
    assert [(await receive_event(socket))["type"] for _ in range(2)] == ["cart_changed", "orders_changed"]

    await factory.advance_order(order, "received")

    notification = (await receive_event(socket))["notification"]
    assert (notification["title"], notification["targetId"]) == ("Bestellung eingegangen", str(order.id))
    assert await receive_event(socket) == {"type": "orders_changed"}


async def test_colleague_receives_order_change_without_notification(factory, company, socket):
    await factory.create_order(await factory.create_user(company=company))

    assert await receive_event(socket) == {"type": "orders_changed"}


async def test_order_of_other_company_sends_nothing(factory, customer, socket, publish_change):
    await factory.create_order(await factory.create_user(company=await factory.create_company()))
    await publish_change(customer.id, "cart_changed")

    assert await receive_event(socket) == {"type": "cart_changed"}


async def test_rolled_back_event_is_not_sent(session_factory, customer, socket, publish_change):
    async with session_factory() as session:
        await publish_event(session, customer.id, ChangeEvent(type="orders_changed"))
    await publish_change(customer.id, "cart_changed")

    assert await receive_event(socket) == {"type": "cart_changed"}


async def test_reading_on_other_device_sends_notifications_changed(customer, create_client, socket):
    tablet_client = await create_client(customer)
    await tablet_client.post("/notifications/test")

    await mark_read(tablet_client, (await receive_event(socket))["notification"]["id"])

    assert await receive_event(socket) == {"type": "notifications_changed"}


async def test_settings_change_sends_notifications_changed(customer_client, socket):
    await save_settings(customer_client, news=True)

    assert await receive_event(socket) == {"type": "notifications_changed"}


@pytest.mark.parametrize(
    "message",
    ["", "{", "[]", '{"accessToken": 1}', '{"accessToken": "ä"}', '{"accessToken": "\\ud800"}', b"\xff\x00"],
)
async def test_invalid_first_message_closes_socket(socket_url, message):
    async with connect(socket_url, proxy=None) as socket:
        await socket.send(message)

        assert await receive_close_code(socket) == 4401


async def test_missing_first_message_closes_socket(socket_url, monkeypatch):
    monkeypatch.setattr("luxkontor.notifications.routes.socket.AUTHENTICATION_TIMEOUT_SECONDS", 0)

    async with connect(socket_url, proxy=None) as socket:
        assert await receive_close_code(socket) == 4401


async def test_later_client_messages_are_ignored(customer, socket, publish_change):
    await socket.send("text")
    await socket.send(b"binary")
    await publish_change(customer.id, "cart_changed")

    assert await receive_event(socket) == {"type": "cart_changed"}


async def test_sign_out_closes_only_its_socket(customer, customer_client, create_client, open_socket, publish_change):
    phone_socket = await open_socket(customer_client)
    tablet_socket = await open_socket(await create_client(customer))

    await customer_client.post("/auth/logout", json={"refreshToken": customer_client.tokens.refresh_token})
    await publish_change(customer.id, "cart_changed")

    assert await receive_close_code(phone_socket) == 4401
    assert await receive_event(tablet_socket) == {"type": "cart_changed"}


async def test_session_expiry_closes_socket(customer_client, open_socket, commit_statement, time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    await commit_statement(update(LoginSession).values(expires_at=get_current_time() + timedelta(milliseconds=50)))
    socket = await open_socket(customer_client)

    time_machine.shift(timedelta(seconds=1))

    assert await receive_close_code(socket) == 4401


async def test_account_deletion_closes_socket(customer_client, socket):
    await customer_client.delete("/me")

    assert await receive_close_code(socket) == 4401


async def test_deletion_without_event_closes_socket(customer_client, open_socket, commit_statement, monkeypatch):
    monkeypatch.setattr("luxkontor.notifications.event_stream.MAX_ACCESS_AGE_SECONDS", 0.05)
    socket = await open_socket(customer_client)

    await commit_statement(delete(User))

    assert await receive_close_code(socket) == 4401


async def test_company_change_replaces_company_topic(session_factory, factory, customer, socket, publish_change):
    new_company = await factory.create_company()
    async with session_factory.begin() as session:
        await set_user_company(session, await session.get_one(User, customer.id), new_company.id)
    assert [(await receive_event(socket))["type"] for _ in range(2)] == ["account_changed", "sync_required"]

    await publish_change(customer.company_id, "orders_changed")
    await publish_change(new_company.id, "prices_changed")

    assert await receive_event(socket) == {"type": "prices_changed"}


async def test_dropped_listener_requests_sync_and_resumes(customer, socket, commit_statement, publish_change):
    await commit_statement(TERMINATE_LISTENERS_STATEMENT)
    assert await receive_event(socket) == {"type": "sync_required"}

    await publish_change(customer.id, "cart_changed")

    assert await receive_event(socket) == {"type": "cart_changed"}


async def test_missed_sign_out_closes_socket_on_listener_reconnect(socket, commit_statement):
    await commit_statement(delete(LoginSession))

    await commit_statement(TERMINATE_LISTENERS_STATEMENT)

    assert await receive_close_code(socket) == 4401


async def test_unavailable_database_does_not_close_as_unauthorized(app, settings, customer_client, tmp_path):
    missing_database = {"database_url": f"postgresql:///luxkontor?host={tmp_path}"}
    broken_app = create_app(settings.model_copy(update=missing_database), app.state.services)

    async with serve_app(broken_app) as address, connect(f"ws://{address}/socket", proxy=None) as socket:
        await socket.send(json.dumps({"accessToken": customer_client.tokens.access_token}))

        assert await receive_close_code(socket) == 1013
