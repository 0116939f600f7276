from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from luxkontor.analytics.schemas import AnalyticsEventName
from luxkontor.database import Base, UuidPrimaryKey


class AnalyticsEvent(Base):
    __tablename__ = "analytics_events"

    id: Mapped[UuidPrimaryKey]
    # None for a guest's event.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[AnalyticsEventName]
    properties: Mapped[dict[str, Any]] = mapped_column(JSONB)
    at: Mapped[datetime] = mapped_column(index=True)
