from fastapi import APIRouter

from luxkontor.accounts.dependencies import CurrentUser
from luxkontor.database import DatabaseSession
from luxkontor.notifications.models import NotificationSettings
from luxkontor.notifications.schemas import DEFAULT_NOTIFICATION_SETTINGS, NotificationSettingsFields
from luxkontor.notifications.service import save_notification_settings

router = APIRouter()


@router.get("/me/notification-settings")
async def get_notification_settings(session: DatabaseSession, user: CurrentUser) -> NotificationSettingsFields:
    settings = await session.get(NotificationSettings, user.id)
    return NotificationSettingsFields.model_validate(settings or DEFAULT_NOTIFICATION_SETTINGS)


@router.put("/me/notification-settings")
async def update_notification_settings(
    session: DatabaseSession, user: CurrentUser, body: NotificationSettingsFields
) -> NotificationSettingsFields:
    """Replace the settings, which apply to all devices of the user. They receive notifications_changed."""
    await save_notification_settings(session, user.id, body)
    return body
