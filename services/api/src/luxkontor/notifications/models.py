from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from luxkontor.accounts.models import UserReference
from luxkontor.change_feed import ChangeTracked
from luxkontor.database import Base, CreationTime, UuidPrimaryKey


class NotificationKind(StrEnum):
    ORDER_STATUS = "order_status"
    PRICE_UPDATE = "price_update"
    NEWS = "news"


class Notification(ChangeTracked, Base):
    """Each user has a change feed, whose lock is the user's row (see lock_recipients)."""

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "change_number"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserReference]
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    # The order's ID for order_status.
    target_id: Mapped[UUID | None]
    read: Mapped[bool] = mapped_column(default=False)
    # True if the user's settings excluded the notification when it was created.
    muted: Mapped[bool] = mapped_column(default=False)
    # The installations on which the gateway, and therefore not the sync, shows the system notification.
    pushed_installation_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    at: Mapped[CreationTime]

    @property
    def collapse_id(self) -> str:
        """Equal for all statuses of one order. APNs allows 64 bytes."""
        return f"{self.kind}:{self.target_id or self.id}"


class NotificationSettings(Base):
    """A user without a row has DEFAULT_NOTIFICATION_SETTINGS."""

    __tablename__ = "notification_settings"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    enabled: Mapped[bool]
    order_status: Mapped[bool]
    price_update: Mapped[bool]
    news: Mapped[bool]
