from collections.abc import Collection, Mapping
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import any_, bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.models import LoginSession, PushToken, User
from luxkontor.database import get_current_time
from luxkontor.localization import Language, translate_message
from luxkontor.notifications.models import Notification, NotificationKind, NotificationSettings
from luxkontor.notifications.push_jobs import enqueue_push_jobs
from luxkontor.notifications.schemas import (
    DEFAULT_NOTIFICATION_SETTINGS,
    NotificationResponse,
    NotificationSettingsFields,
)
from luxkontor.notifications.socket_schemas import NotificationEvent
from luxkontor.realtime.events import ChangeEvent, publish_event, publish_events

# These limits keep a notification within a NOTIFY payload and a push payload.
MAX_TITLE_LENGTH = 80
MAX_BODY_LENGTH = 500

# An expired login session keeps its row, and thus its token, until a periodic task deletes it.
ACTIVE_PUSH_TOKENS = (
    select(PushToken)
    .join(LoginSession, LoginSession.id == PushToken.login_session_id)
    .where(LoginSession.expires_at > bindparam("current_time", callable_=get_current_time))
)
INSTALLATION_IDS = (
    ACTIVE_PUSH_TOKENS.with_only_columns(func.array_agg(PushToken.installation_id))
    .where(PushToken.user_id == User.id)
    .scalar_subquery()
)
LOCK_RECIPIENTS_STATEMENT = (
    select(User.id, User.company_id, User.language, NotificationSettings, INSTALLATION_IDS)
    .outerjoin(NotificationSettings, NotificationSettings.user_id == User.id)
    .where(User.id == any_(bindparam("user_ids")))
    .order_by(User.id)
    .with_for_update(key_share=True, of=User)
)


@dataclass(frozen=True)
class Recipient:
    user_id: UUID
    company_id: UUID | None
    language: Language
    settings: NotificationSettingsFields
    # The installations that have an active push token.
    installation_ids: list[str]


@dataclass(frozen=True)
class NotificationText:
    title: str
    body: str

    def __post_init__(self) -> None:
        if len(self.title) > MAX_TITLE_LENGTH:
            raise ValueError(f"title must have at most {MAX_TITLE_LENGTH} characters, got {len(self.title)}")
        if len(self.body) > MAX_BODY_LENGTH:
            raise ValueError(f"body must have at most {MAX_BODY_LENGTH} characters, got {len(self.body)}")


def translate_notification(key_prefix: str, **parameters: object) -> dict[Language, NotificationText]:
    """Return the messages key_prefix + "_title" and key_prefix + "_body" in every language."""
    return {
        language: NotificationText(
            title=translate_message(language, f"{key_prefix}_title", **parameters),
            body=translate_message(language, f"{key_prefix}_body", **parameters),
        )
        for language in Language
    }


async def lock_recipients(session: AsyncSession, user_ids: Collection[UUID]) -> list[Recipient]:
    """Lock the notification feed of each user until the transaction ends. Unknown user IDs are omitted."""
    rows = await session.execute(LOCK_RECIPIENTS_STATEMENT, {"user_ids": list(user_ids)})
    return [
        Recipient(
            user_id=user_id,
            company_id=company_id,
            language=language,
            settings=NotificationSettingsFields.model_validate(settings or DEFAULT_NOTIFICATION_SETTINGS),
            installation_ids=list(installation_ids or ()),
        )
        for user_id, company_id, language, settings, installation_ids in rows
    ]


async def create_notifications(
    session: AsyncSession,
    *,
    user_ids: Collection[UUID],
    kind: NotificationKind,
    texts: Mapping[Language, NotificationText],
    target_id: UUID | None = None,
    company_id: UUID | None = None,
    ignore_kind_setting: bool = False,
) -> list[Notification]:
    """Create one notification per user, in that user's language, and deliver it when the transaction commits.

    With company_id, users who do not belong to that company are skipped.
    With ignore_kind_setting, only the user's main switch can mute it.
    """
    notifications = []
    for recipient in await lock_recipients(session, user_ids):
        if company_id is not None and recipient.company_id != company_id:
            continue
        is_enabled = recipient.settings.enabled and (ignore_kind_setting or recipient.settings.is_kind_enabled(kind))
        notification = Notification(
            id=uuid4(),
            user_id=recipient.user_id,
            kind=kind,
            title=texts[recipient.language].title,
            body=texts[recipient.language].body,
            target_id=target_id,
            read=False,
            muted=not is_enabled,
            pushed_installation_ids=recipient.installation_ids if is_enabled else [],
            at=get_current_time(),
        )
        session.add(notification)
        enqueue_push_jobs(session, notification)
        notifications.append(notification)
    await publish_events(session, [(item.user_id, _create_event(item)) for item in notifications])
    return notifications


async def mark_notifications_read(session: AsyncSession, user_id: UUID, notification_ids: Collection[UUID]) -> None:
    """Ignore each ID that is unknown, already read or of another user."""
    await lock_recipients(session, [user_id])
    changed_ids = await session.scalars(
        update(Notification)
        .where(Notification.user_id == user_id, Notification.id.in_(notification_ids), ~Notification.read)
        .values(read=True)
        .returning(Notification.id)
    )
    if changed_ids.all():
        await publish_event(session, user_id, ChangeEvent(type="notifications_changed"))


async def save_notification_settings(session: AsyncSession, user_id: UUID, fields: NotificationSettingsFields) -> None:
    # The lock keeps two concurrent requests from both inserting the row.
    if await lock_recipients(session, [user_id]):
        await session.merge(NotificationSettings(user_id=user_id, **fields.model_dump(by_alias=False)))
        await publish_event(session, user_id, ChangeEvent(type="notifications_changed"))


def _create_event(notification: Notification) -> NotificationEvent:
    return NotificationEvent(type="notification", notification=NotificationResponse.model_validate(notification))
