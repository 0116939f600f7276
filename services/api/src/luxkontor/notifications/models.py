from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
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
    at: Mapped[CreationTime]
