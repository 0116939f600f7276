from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from luxkontor.accounts.models import UserReference
from luxkontor.change_feed import ChangeTracked
from luxkontor.database import Base, CreationTime, UuidPrimaryKey


class ProjectStatus(StrEnum):
    DRAFT = "draft"
    QUOTED = "quoted"
    ORDERED = "ordered"
    ARCHIVED = "archived"


class Project(ChangeTracked, Base):
    __tablename__ = "projects"
    __table_args__ = (Index(None, "owner_id", "change_number"),)

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UserReference]
    name: Mapped[str]
    client_name: Mapped[str] = mapped_column(default="")
    site: Mapped[str] = mapped_column(default="")
    notes: Mapped[str] = mapped_column(default="")
    status: Mapped[ProjectStatus] = mapped_column(default=ProjectStatus.DRAFT)
    share_token: Mapped[str | None] = mapped_column(unique=True)
    revision: Mapped[int] = mapped_column(default=1)
    updated_at: Mapped[CreationTime]
    # A deleted project stays as a tombstone without items, so that other devices learn of the deletion.
    deleted_at: Mapped[datetime | None]


class ProjectItem(Base):
    __tablename__ = "project_items"

    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UuidPrimaryKey]
    variant_id: Mapped[UUID] = mapped_column(ForeignKey("variants.id"), index=True)
    quantity: Mapped[int]
    room: Mapped[str | None]
    unit_price_snapshot: Mapped[Decimal]
    sort: Mapped[int] = mapped_column(default=0)
