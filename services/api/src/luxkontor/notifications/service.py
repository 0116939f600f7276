from collections.abc import Collection, Mapping
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.models import User
from luxkontor.database import get_current_time
from luxkontor.localization import Language
from luxkontor.notifications.models import Notification, NotificationKind
from luxkontor.notifications.schemas import NotificationResponse
from luxkontor.notifications.socket_schemas import NotificationEvent
from luxkontor.realtime.events import publish_events

# These limits keep a notification within a NOTIFY payload and a push payload.
MAX_TITLE_LENGTH = 80
MAX_BODY_LENGTH = 500

LOCK_RECIPIENTS_STATEMENT = (
    select(User.id, User.language)
    .where(User.id == any_(bindparam("user_ids")))
    .order_by(User.id)
    .with_for_update(key_share=True)
)


@dataclass(frozen=True)
class NotificationText:
    title: str
    body: str


async def lock_recipients(session: AsyncSession, user_ids: Collection[UUID]) -> dict[UUID, Language]:
    """Lock the notification feed of each user and return the language by user ID."""
    rows = await session.execute(LOCK_RECIPIENTS_STATEMENT, {"user_ids": list(user_ids)})
    return {row.id: row.language for row in rows}


async def create_notifications(
    session: AsyncSession,
    *,
    user_ids: Collection[UUID],
    kind: NotificationKind,
    texts: Mapping[Language, NotificationText],
    target_id: UUID | None = None,
) -> list[Notification]:
    """Create one notification per user, in that user's language, and deliver it when the transaction commits."""
    languages = await lock_recipients(session, user_ids)
    notifications = [
        Notification(
            id=uuid4(),
            user_id=user_id,
            kind=kind,
            title=texts[language].title,
            body=texts[language].body,
            target_id=target_id,
            read=False,
            at=get_current_time(),
        )
        for user_id, language in languages.items()
    ]
    session.add_all(notifications)
    await publish_events(session, [(item.user_id, _create_event(item)) for item in notifications])
    return notifications


def _create_event(notification: Notification) -> NotificationEvent:
    return NotificationEvent(type="notification", notification=NotificationResponse.model_validate(notification))
