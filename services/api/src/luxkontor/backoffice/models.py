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


class ApiKey(Base):
    """A credential of the supplier's ERP. Deleting the row revokes it."""

    __tablename__ = "api_keys"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str] = mapped_column(unique=True)
    key_hash: Mapped[str] = mapped_column(unique=True)
    # The last characters of the key, by which staff recognize it.
    key_suffix: Mapped[str]
    created_at: Mapped[CreationTime]
    last_used_at: Mapped[datetime | None]


class NewsItem(Base):
    __tablename__ = "news_items"

    id: Mapped[UuidPrimaryKey]
    title_de: Mapped[str]
    body_de: Mapped[str]
    title_en: Mapped[str]
    body_en: Mapped[str]
    recipient_count: Mapped[int]
    created_at: Mapped[CreationTime]
