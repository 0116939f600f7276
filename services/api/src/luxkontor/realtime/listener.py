import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

import asyncpg
import structlog
from sqlalchemy import make_url

from luxkontor.database import CONNECT_TIMEOUT_SECONDS
from luxkontor.realtime.events import EVENT_CHANNEL
from luxkontor.realtime.hub import SYNC_REQUIRED_MESSAGE, EventHub

LISTENER_APPLICATION_NAME = "luxkontor-event-listener"
RECONNECT_DELAY_SECONDS = 0.5
HEALTH_CHECK_INTERVAL_SECONDS = 5
COMMAND_TIMEOUT_SECONDS = 5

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
        # If this task ended, the sockets of this process would stay open and receive nothing.
        except Exception as error:
            logger.warning("event_listener_failed", error_type=type(error).__name__)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _listen_until_disconnect(dsn: str, hub: EventHub) -> None:
    def forward_payload(connection: object, process_id: int, channel: str, payload: str) -> None:
        topic, message = payload.split(" ", 1)
        hub.dispatch_message(UUID(topic), message)

    connection = await asyncpg.connect(
        dsn,
        timeout=CONNECT_TIMEOUT_SECONDS,
        command_timeout=COMMAND_TIMEOUT_SECONDS,
        server_settings={"application_name": LISTENER_APPLICATION_NAME},
    )
    try:
        disconnected = asyncio.Event()
        connection.add_termination_listener(lambda _: disconnected.set())
        await connection.add_listener(EVENT_CHANNEL, forward_payload)
        # PostgreSQL does not store the events that were published while no listener was connected.
        hub.broadcast_message(SYNC_REQUIRED_MESSAGE)
        while not disconnected.is_set():
            # A connection that the network dropped raises no error until a command times out.
            await connection.execute("SELECT 1")
            with suppress(TimeoutError):
                async with asyncio.timeout(HEALTH_CHECK_INTERVAL_SECONDS):
                    await disconnected.wait()
    finally:
        connection.terminate()
