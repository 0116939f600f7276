from collections.abc import Sequence
from typing import Literal
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.schemas import ApiModel

EVENT_CHANNEL = "luxkontor_events"
NOTIFY_STATEMENT = text(f"SELECT pg_notify('{EVENT_CHANNEL}', payload) FROM unnest(CAST(:payloads AS text[])) payload")


class ChangeEvent(ApiModel):
    """Tells the app which data to sync. sync_required means all data, because events may have been missed."""

    type: Literal[
        "sync_required",
        "account_changed",
        "addresses_changed",
        "cart_changed",
        "notifications_changed",
        "orders_changed",
        "prices_changed",
        "projects_changed",
    ]


async def publish_events(session: AsyncSession, events: Sequence[tuple[UUID, ApiModel]]) -> None:
    """Deliver each (topic, event) when the transaction commits.

    A topic is the ID of a user, a company or a login session. PostgreSQL limits an event to 8000 bytes.
    """
    payloads = [f"{topic} {event.model_dump_json()}" for topic, event in events]
    await session.execute(NOTIFY_STATEMENT, {"payloads": payloads})


async def publish_event(session: AsyncSession, topic: UUID, event: ApiModel) -> None:
    await publish_events(session, [(topic, event)])
