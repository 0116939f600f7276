from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from luxkontor.database import Base, CreationTime, UuidPrimaryKey


class StaffMember(Base):
    """An employee of the supplier. Unrelated to User, even when both have the same email address."""

    __tablename__ = "staff_members"

    id: Mapped[UuidPrimaryKey]
    # Trimmed and in lower case.
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    created_at: Mapped[CreationTime]


class StaffSession(Base):
    __tablename__ = "staff_sessions"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    staff_member_id: Mapped[UUID] = mapped_column(ForeignKey("staff_members.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
