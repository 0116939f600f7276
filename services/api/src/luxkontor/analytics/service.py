from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import delete, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.models import User
from luxkontor.analytics.errors import ConsentRequiredError
from luxkontor.analytics.models import AnalyticsEvent
from luxkontor.analytics.schemas import AnalyticsEventRequest
from luxkontor.database import SessionFactory, get_current_time

RETENTION_MONTHS = 13
# An older or a future timestamp comes from a wrong device clock and is replaced by the time of receipt.
MAX_EVENT_AGE = timedelta(days=365)


async def store_events(session: AsyncSession, user: User | None, events: Sequence[AnalyticsEventRequest]) -> None:
    """Store each event ID once. With user None, the events are anonymous."""
    if user and not user.analytics_consent:
        raise ConsentRequiredError("the user's analyticsConsent must be true, got false")

    current_time = get_current_time()
    rows = [
        {
            "id": event.id,
            "user_id": user.id if user else None,
            "name": event.name,
            "properties": event.properties.model_dump(mode="json", exclude_none=True),
            "at": event.at if current_time - MAX_EVENT_AGE <= event.at <= current_time else current_time,
        }
        # Sorted, so that concurrent batches with the same IDs cannot deadlock.
        for event in sorted(events, key=lambda event: event.id)
    ]
    await session.execute(insert(AnalyticsEvent).on_conflict_do_nothing(), rows)


async def delete_expired_events(session_factory: SessionFactory) -> None:
    retention_start = func.now() - func.make_interval(0, RETENTION_MONTHS)
    async with session_factory.begin() as session:
        await session.execute(
            delete(AnalyticsEvent).where(AnalyticsEvent.at < retention_start),
            execution_options={"synchronize_session": False},
        )
