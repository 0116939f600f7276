from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from luxkontor.accounts.models import UserReference
from luxkontor.database import Base, CreationTime


class Cart(Base):
    __tablename__ = "carts"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    # Incremented by every change to the lines.
    revision: Mapped[int] = mapped_column(server_default="0")


class CartLine(Base):
    __tablename__ = "cart_lines"
    __table_args__ = (UniqueConstraint("user_id", "variant_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    user_id: Mapped[UserReference]
    variant_id: Mapped[UUID] = mapped_column(ForeignKey("variants.id"), index=True)
    quantity: Mapped[int]
    created_at: Mapped[CreationTime] = mapped_column(server_default=func.clock_timestamp())


class AppliedCartChange(Base):
    """Records a changeId, so that a change that is resent after a lost response is applied once."""

    __tablename__ = "applied_cart_changes"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    change_id: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[CreationTime]
