import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

import asyncpg
import structlog
from sqlalchemy import make_url

from luxkontor.database import CONNECT_TIMEOUT_SECONDS
from luxkontor.realtime.events import EVENT_CHANNEL, ChangeEvent
from luxkontor.realtime.hub import EventHub

RECONNECT_DELAY_SECONDS = 0.5

logger = structlog.get_logger()


@asynccontextmanager
async def run_event_listener(database_url: str, hub: EventHub) -> AsyncIterator[None]:
    """Forward published events to hub for the duration of the context."""
    task = asyncio.create_task(_listen_with_reconnect(database_url, hub))
    try:
        yield
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task


async def _listen_with_reconnect(database_url: str, hub: EventHub) -> None:
    dsn = make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)
    while True:
        try:
            await _listen_until_disconnect(dsn, hub)
        except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
            logger.warning("event_listener_failed", error_type=type(error).__name__)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _listen_until_disconnect(dsn: str, hub: EventHub) -> None:
    def forward_payload(connection: object, process_id: int, channel: str, payload: str) -> None:
        topic, message = payload.split(" ", 1)
        hub.dispatch_message(UUID(topic), message)

    connection = await asyncpg.connect(dsn, timeout=CONNECT_TIMEOUT_SECONDS)
    try:
        disconnected = asyncio.Event()
        connection.add_termination_listener(lambda _: disconnected.set())
        await connection.add_listener(EVENT_CHANNEL, forward_payload)
        # PostgreSQL does not store the events that were published while no listener was connected.
        hub.broadcast_message(ChangeEvent(type="sync_required").model_dump_json())
        await disconnected.wait()
    finally:
        connection.terminate()
