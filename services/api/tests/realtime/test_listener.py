import asyncio
from unittest.mock import AsyncMock
from uuid import uuid4

from luxkontor.realtime.hub import EventHub
from luxkontor.realtime.listener import run_event_listener
from tests.jobs.concurrency import DEADLOCK_TIMEOUT_SECONDS


async def test_listener_reconnects_when_health_check_times_out(settings, monkeypatch):
    monkeypatch.setattr("asyncpg.Connection.execute", AsyncMock(side_effect=TimeoutError))
    hub = EventHub()

    with hub.subscribe_topics({uuid4()}) as subscription:
        async with asyncio.timeout(DEADLOCK_TIMEOUT_SECONDS), run_event_listener(settings.database_url, hub):
            messages = [await subscription.get_message() for _ in range(2)]

    assert messages == ['{"type":"sync_required"}', '{"type":"sync_required"}']
