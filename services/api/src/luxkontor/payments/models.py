from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from luxkontor.database import Base, CreationTime, UuidPrimaryKey


class PaymentStatus(StrEnum):
    OPEN = "open"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class PaymentAttempt(Base):
    """A refund is due when the attempt has succeeded, its order is cancelled and refunded_at is None."""

    __tablename__ = "payment_attempts"

    id: Mapped[UuidPrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), unique=True)
    amount: Mapped[Decimal]
    status: Mapped[PaymentStatus] = mapped_column(default=PaymentStatus.OPEN)
    created_at: Mapped[CreationTime]
    refunded_at: Mapped[datetime | None]
