from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy import select

from luxkontor.accounts.dependencies import CurrentUser
from luxkontor.accounts.rate_limits import ClientRateLimiter, RateLimit
from luxkontor.change_feed import ChangePage, PageSizeQuery, read_change_page
from luxkontor.cursors import CursorQuery
from luxkontor.database import DatabaseSession
from luxkontor.notifications.models import Notification, NotificationKind
from luxkontor.notifications.schemas import (
    InstallationId,
    NotificationResponse,
    ReadNotificationsRequest,
    SyncedNotification,
)
from luxkontor.notifications.service import create_notifications, mark_notifications_read, translate_notification

TEST_NOTIFICATION_LIMIT = RateLimit(name="test_notification")

router = APIRouter()


@router.get("/notifications")
async def list_notifications(
    session: DatabaseSession,
    user: CurrentUser,
    cursor: CursorQuery = None,
    limit: PageSizeQuery = 200,
    installation_id: Annotated[InstallationId | None, Query(alias="installationId")] = None,
) -> ChangePage[SyncedNotification]:
    """Return the notifications that were created after cursor, or whose read or pushed value changed after it."""

    def convert_row(notification: Notification) -> SyncedNotification:
        fields = dict(NotificationResponse.model_validate(notification))
        return SyncedNotification(**fields, pushed=installation_id in notification.pushed_installation_ids)

    statement = select(Notification).where(Notification.user_id == user.id)
    return await read_change_page(session, statement, cursor=cursor, page_size=limit, convert_row=convert_row)


@router.post("/notifications/read", status_code=204)
async def update_read_state(session: DatabaseSession, user: CurrentUser, body: ReadNotificationsRequest) -> None:
    """Mark ids as read. Unknown IDs are ignored, so a queued request can always be sent or repeated."""
    await mark_notifications_read(session, user.id, body.ids)


@router.post("/notifications/test", status_code=204)
async def send_test_notification(session: DatabaseSession, user: CurrentUser, rate_limiter: ClientRateLimiter) -> None:
    """Send the user a notification of the kind news on all channels, even if the switch for news is off."""
    await rate_limiter.record_user_action(session, TEST_NOTIFICATION_LIMIT, user.email)
    await create_notifications(
        session,
        user_ids=[user.id],
        kind=NotificationKind.NEWS,
        texts=translate_notification("notifications.test"),
        ignore_kind_setting=True,
    )
