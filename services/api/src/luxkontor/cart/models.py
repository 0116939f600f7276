from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, UniqueConstraint, Uuid, func
from sqlalchemy.dialects.postgresql import ARRAY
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
    # Orders the lines. A timestamp can repeat within one statement.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())


class AppliedCartChange(Base):
    """Records a changeId, so that a change that is resent after a lost response is applied once."""

    __tablename__ = "applied_cart_changes"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    change_id: Mapped[UUID] = mapped_column(primary_key=True)
    skipped_variant_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    created_at: Mapped[CreationTime]
