from datetime import UTC, datetime, timedelta

import httpx2
import pytest
from sqlalchemy import select

from dev.server.app import create_dev_app
from luxkontor.analytics.models import AnalyticsEvent
from luxkontor.analytics.service import delete_expired_events
from luxkontor.database import get_current_time
from tests.analytics.support import create_event, send_events


async def read_column(session_factory, column):
    async with session_factory() as session:
        return list(await session.scalars(select(column)))


async def test_consenting_users_event_is_stored(customer_client, customer, session_factory):
    await customer_client.patch("/me", json={"analyticsConsent": True})

    await send_events(customer_client, create_event(name="search_performed", properties={"resultCount": 3}))

    assert await read_column(session_factory, AnalyticsEvent.user_id) == [customer.id]
    assert await read_column(session_factory, AnalyticsEvent.properties) == [{"resultCount": 3}]


async def test_user_without_consent_is_refused(customer_client, session_factory):
    response = await send_events(customer_client, create_event())

    assert (response.status_code, response.json()["error"]["code"]) == (403, "consent_required")
    assert await read_column(session_factory, AnalyticsEvent.id) == []


async def test_guests_event_is_anonymous(anonymous_client, session_factory):
    await send_events(anonymous_client, create_event())

    assert await read_column(session_factory, AnalyticsEvent.user_id) == [None]


async def test_event_requires_only_its_name(anonymous_client, session_factory):
    await send_events(anonymous_client, {"name": "product_viewed"}, {"name": "product_viewed"})

    assert await read_column(session_factory, AnalyticsEvent.name) == ["product_viewed", "product_viewed"]


async def test_invalid_token_is_not_treated_as_a_guest(anonymous_client):
    anonymous_client.headers["Authorization"] = "Bearer expired"

    assert (await send_events(anonymous_client, create_event())).status_code == 401


async def test_resent_event_is_stored_once(anonymous_client, session_factory):
    event = create_event()
    await send_events(anonymous_client, event, event)

    response = await send_events(anonymous_client, event, create_event(name="order_placed"))

    assert response.status_code == 204
    assert sorted(await read_column(session_factory, AnalyticsEvent.name)) == ["order_placed", "product_viewed"]


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "free text"},
        {"query": "free text"},
        {"properties": {"query": "free text"}},
        {"properties": {"screen": "free text"}},
        {"properties": {"productId": "free text"}},
    ],
)
async def test_free_text_is_refused(anonymous_client, fields):
    assert (await send_events(anonymous_client, create_event(**fields))).status_code == 422


@pytest.mark.parametrize(("event_count", "expected_status"), [(0, 422), (100, 204), (101, 422)])
async def test_batch_holds_1_to_100_events(anonymous_client, event_count, expected_status):
    events = [create_event() for _ in range(event_count)]

    assert (await send_events(anonymous_client, *events)).status_code == expected_status


@pytest.mark.parametrize(
    ("device_time", "expected_time"),
    [
        ("2027-02-20T10:00:00+01:00", datetime(2027, 2, 20, 9, tzinfo=UTC)),
        ("9999-12-31T23:59:59-12:00", datetime(2027, 3, 1, tzinfo=UTC)),
        ("0001-01-01T00:00:00+12:00", datetime(2027, 3, 1, tzinfo=UTC)),
    ],
)
async def test_only_a_plausible_device_time_is_kept(
    anonymous_client, session_factory, time_machine, device_time, expected_time
):
    time_machine.move_to(datetime(2027, 3, 1, tzinfo=UTC), tick=False)

    await send_events(anonymous_client, create_event(at=device_time))

    assert await read_column(session_factory, AnalyticsEvent.at) == [expected_time]


@pytest.mark.parametrize(("age_days", "expected_count"), [(390, 1), (400, 0)])
async def test_events_are_deleted_after_13_months(factory, session_factory, age_days, expected_count):
    event_time = get_current_time() - timedelta(days=age_days)
    await factory.insert_row(AnalyticsEvent(name="order_placed", properties={}, at=event_time))

    await delete_expired_events(session_factory)

    assert len(await read_column(session_factory, AnalyticsEvent.id)) == expected_count


async def test_development_counter_includes_refused_events(app, settings, session_factory, customer_client):
    dev_app = create_dev_app(settings, app.state.services)
    dev_app.state.session_factory = session_factory
    transport = httpx2.ASGITransport(dev_app)
    client = httpx2.AsyncClient(transport=transport, base_url=settings.public_url, headers=customer_client.headers)

    response = await send_events(client, create_event(), create_event())

    assert response.status_code == 403
    assert (await client.get("/dev/analytics")).json() == {"eventCount": 2}
