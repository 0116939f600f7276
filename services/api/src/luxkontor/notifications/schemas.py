from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AliasChoices, Field, StrictBool, StringConstraints

from luxkontor.accounts.models import PushPlatform
from luxkontor.notifications.models import NotificationKind
from luxkontor.schemas import ApiModel

MAX_READ_ID_COUNT = 500
VISIBLE_ASCII_PATTERN = r"^[!-~]+$"

InstallationId = Annotated[str, StringConstraints(max_length=64, pattern=VISIBLE_ASCII_PATTERN)]


class NotificationResponse(ApiModel):
    id: UUID
    user_id: UUID
    kind: NotificationKind
    title: str
    body: str
    target_id: UUID | None
    read: bool
    muted: bool = Field(description="True if the user's settings exclude a banner and a system notification.")
    collapse_id: str = Field(
        description="`<kind>:<targetId, or id if it is null>`. Use it as the identifier of a local notification, "
        "so that a newer status replaces the older one whichever channel showed it."
    )
    at: datetime


class SyncedNotification(NotificationResponse):
    pushed: bool = Field(
        description="True if the gateway shows the system notification on installationId, so the sync must not. "
        "If that delivery fails, the feed returns the notification again with false, and the sync must show it."
    )


class ReadNotificationsRequest(ApiModel):
    ids: list[UUID] = Field(max_length=MAX_READ_ID_COUNT)


class NotificationSettingsFields(ApiModel):
    """The switches for banners and system notifications. The inbox receives every notification."""

    enabled: StrictBool = Field(description="The main switch.")
    order_status: StrictBool
    price_update: StrictBool
    news: StrictBool

    def is_kind_enabled(self, kind: NotificationKind) -> bool:
        return {
            NotificationKind.ORDER_STATUS: self.order_status,
            NotificationKind.PRICE_UPDATE: self.price_update,
            NotificationKind.NEWS: self.news,
        }[kind]


# News is advertising, which requires an opt-in.
DEFAULT_NOTIFICATION_SETTINGS = NotificationSettingsFields(
    enabled=True, order_status=True, price_update=True, news=False
)


class PushTokenRequest(ApiModel):
    installation_id: InstallationId | None = Field(
        default=None, description="A random ID that the app creates once and keeps. Defaults to the login session's ID."
    )
    platform: PushPlatform | None = Field(
        default=None, description="Defaults to ios for a hexadecimal token, which only APNs issues, or else android."
    )
    token: Annotated[str, StringConstraints(max_length=1024, pattern=VISIBLE_ASCII_PATTERN)] = Field(
        validation_alias=AliasChoices("token", "pushToken"), description="Also accepted as pushToken."
    )


class PushData(ApiModel):
    """The `content.data` of a gateway push in expo-notifications, on both platforms."""

    id: UUID
    user_id: UUID
    kind: NotificationKind
    target_id: UUID | None = Field(default=None, description="Absent if the notification has no target.")
