import asyncio

import pytest
from sqlalchemy import select, update

from luxkontor.accounts.models import LoginSession, PushToken
from luxkontor.database import get_current_time
from tests.notifications.api_calls import register_token


async def list_tokens(session_factory):
    async with session_factory() as session:
        return sorted(await session.scalars(select(PushToken.token)))


async def test_each_installation_receives_one_push(customer, customer_client, create_client, notify_user, send_pushes):
    await register_token(customer_client, "phone-token")
    await register_token(customer_client, "phone-token")
    await register_token(await create_client(customer), "tablet-token", installation_id="tablet")

    await notify_user(customer)

    assert sorted(push.tokens for push in await send_pushes()) == [["phone-token"], ["tablet-token"]]


@pytest.mark.parametrize(
    ("body", "expected_platform"), [({"token": "0a1b2c3d"}, "ios"), ({"pushToken": "c3d:APA91b"}, "android")]
)
async def test_registration_requires_only_the_token(session_factory, customer_client, body, expected_platform):
    await customer_client.put("/me/push-token", json=body)

    async with session_factory() as session:
        assert await session.scalar(select(PushToken.platform)) == expected_platform


async def test_profile_holds_only_the_token_of_its_login_session(customer, customer_client, create_client):
    tablet_client = await create_client(customer)

    await register_token(customer_client, "phone-token")

    assert (await customer_client.get("/me")).json()["pushToken"] == "phone-token"
    assert (await tablet_client.get("/me")).json()["pushToken"] is None


async def test_queued_push_uses_rotated_token(customer, customer_client, notify_user, send_pushes):
    await register_token(customer_client, "old-token")
    await notify_user(customer)

    await register_token(customer_client, "new-token")

    assert [push.tokens for push in await send_pushes()] == [["new-token"]]


@pytest.mark.parametrize(
    ("token", "installation_id"), [("token-1", "phone"), ("rotated-token", "phone"), ("token-1", "reinstalled")]
)
async def test_second_user_on_same_phone_receives_nothing_for_first_user(
    customer, customer_client, other_company_client, notify_user, send_pushes, token, installation_id
):
    await register_token(customer_client, "token-1", installation_id="phone")
    await notify_user(customer, title="Before")

    await register_token(other_company_client, token, installation_id=installation_id)
    await notify_user(customer, title="After")

    assert await send_pushes() == []


async def test_concurrent_registrations_leave_one_owner(session_factory, factory, create_client):
    clients = [await create_client(await factory.create_user()) for _ in range(4)]

    await asyncio.gather(*(register_token(client) for client in clients))

    assert await list_tokens(session_factory) == ["token-1"]


async def test_sign_out_removes_only_its_token(session_factory, customer, customer_client, create_client):
    await register_token(customer_client, "phone-token")
    await register_token(await create_client(customer), "tablet-token", installation_id="tablet")

    await customer_client.post("/auth/logout", json={"refreshToken": customer_client.tokens.refresh_token})

    assert await list_tokens(session_factory) == ["tablet-token"]


async def test_delete_removes_only_own_token(session_factory, customer_client, other_company_client):
    await register_token(customer_client)
    await register_token(other_company_client, "other-token", installation_id="other")

    await customer_client.delete("/me/push-token")

    assert await list_tokens(session_factory) == ["other-token"]


async def test_expired_session_receives_no_push(session_factory, customer, customer_client, notify_user, send_pushes):
    await register_token(customer_client)
    await notify_user(customer, title="Before")

    async with session_factory.begin() as session:
        await session.execute(update(LoginSession).values(expires_at=get_current_time()))
    await notify_user(customer, title="After")

    assert await send_pushes() == []


@pytest.mark.parametrize(
    "fields",
    [
        {"token": ""},
        {"token": "a\x00b"},
        {"token": "a\n"},
        {"token": "x" * 1025},
        {"token": 1},
        {"platform": "web"},
        {"installationId": "x" * 65},
    ],
)
async def test_invalid_registration_is_rejected(customer_client, fields):
    body = {"installationId": "phone", "platform": "ios", "token": "token-1"} | fields

    assert (await customer_client.put("/me/push-token", json=body)).status_code == 422
