import asyncio

import pytest

from tests.notifications.api_calls import read_feed_values, register_token, save_settings


async def test_only_news_is_off_by_default(customer_client):
    response = await customer_client.get("/me/notification-settings")

    assert response.json() == {"enabled": True, "orderStatus": True, "priceUpdate": True, "news": False}


async def test_settings_apply_to_second_device(customer, customer_client, create_client):
    await save_settings(customer_client, priceUpdate=False, news=True)

    response = await (await create_client(customer)).get("/me/notification-settings")

    assert response.json() == {"enabled": True, "orderStatus": True, "priceUpdate": False, "news": True}


async def test_settings_do_not_apply_to_other_user(customer_client, other_company_client):
    await save_settings(customer_client, enabled=False)

    assert (await other_company_client.get("/me/notification-settings")).json()["enabled"] is True


async def test_concurrent_first_updates_succeed(customer_client):
    await asyncio.gather(*(save_settings(customer_client, news=True) for _ in range(4)))

    assert (await customer_client.get("/me/notification-settings")).json()["news"] is True


async def test_incomplete_settings_are_rejected(customer_client):
    assert (await customer_client.put("/me/notification-settings", json={"enabled": False})).status_code == 422


@pytest.mark.parametrize(
    ("kind", "switch_name"),
    [("order_status", "enabled"), ("order_status", "orderStatus"), ("price_update", "priceUpdate"), ("news", "news")],
)
async def test_switch_stops_push_but_not_inbox(customer, customer_client, notify_user, send_pushes, kind, switch_name):
    await register_token(customer_client)
    await save_settings(customer_client, **{switch_name: False})

    await notify_user(customer, kind=kind)

    assert await send_pushes() == []
    assert await read_feed_values(customer_client, "muted") == [True]


async def test_news_is_pushed_only_after_opt_in(customer, customer_client, notify_user, send_pushes):
    await register_token(customer_client)

    await notify_user(customer, kind="news", title="Before")
    await save_settings(customer_client, news=True)
    await notify_user(customer, kind="news", title="After")

    assert [push.title for push in await send_pushes()] == ["After"]


async def test_main_switch_stops_queued_push(customer, customer_client, notify_user, send_pushes):
    await register_token(customer_client)
    await notify_user(customer)

    await save_settings(customer_client, enabled=False)

    assert await send_pushes() == []


@pytest.mark.parametrize(("enabled", "expected_titles"), [(True, ["Testmitteilung"]), (False, [])])
async def test_only_main_switch_mutes_test_notification(customer_client, send_pushes, enabled, expected_titles):
    await register_token(customer_client)
    await save_settings(customer_client, enabled=enabled, news=False)

    await customer_client.post("/notifications/test")

    assert [push.title for push in await send_pushes()] == expected_titles


async def test_test_notifications_are_limited_per_user(customer_client, other_company_client):
    for _ in range(10):
        await customer_client.post("/notifications/test")

    response = await customer_client.post("/notifications/test")

    assert response.json()["error"]["code"] == "too_many_attempts"
    assert len(await read_feed_values(customer_client, "id")) == 10
    assert (await other_company_client.post("/notifications/test")).status_code == 204
