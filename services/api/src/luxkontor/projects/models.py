from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from luxkontor.accounts.models import UserReference
from luxkontor.change_feed import ChangeTracked
from luxkontor.database import Base, CreationTime, UuidPrimaryKey

ProjectKey = Annotated[UUID, mapped_column(ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True)]


class ProjectStatus(StrEnum):
    DRAFT = "draft"
    QUOTED = "quoted"
    ORDERED = "ordered"
    ARCHIVED = "archived"


class ProjectEventType(StrEnum):
    CREATED = "created"
    DETAILS_CHANGED = "details_changed"
    STATUS_CHANGED = "status_changed"
    ITEM_ADDED = "item_added"
    ITEM_CHANGED = "item_changed"
    ITEM_REMOVED = "item_removed"
    PRICES_UPDATED = "prices_updated"
    SHARED = "shared"
    EXPORTED = "exported"
    MOVED_TO_CART = "moved_to_cart"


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

    items: Mapped[list["ProjectItem"]] = relationship(order_by="ProjectItem.sort", lazy="raise", viewonly=True)


class ProjectItem(Base):
    __tablename__ = "project_items"

    project_id: Mapped[ProjectKey]
    id: Mapped[UuidPrimaryKey]
    variant_id: Mapped[UUID] = mapped_column(ForeignKey("variants.id"), index=True)
    quantity: Mapped[int]
    room: Mapped[str | None]
    unit_price_snapshot: Mapped[Decimal]
    sort: Mapped[int] = mapped_column(default=0)


class ProjectEvent(ChangeTracked, Base):
    __tablename__ = "project_events"
    __table_args__ = (Index(None, "project_id", "change_number"),)

    project_id: Mapped[ProjectKey]
    id: Mapped[UuidPrimaryKey]
    type: Mapped[ProjectEventType]
    detail: Mapped[str]
    at: Mapped[datetime]


class AppliedProjectChange(Base):
    """What the server decided for a changeId, so that a change that is resent gets the same answer."""

    __tablename__ = "applied_project_changes"

    project_id: Mapped[ProjectKey]
    change_id: Mapped[str] = mapped_column(primary_key=True)
    revision: Mapped[int]
    name: Mapped[str]
    is_deletion: Mapped[bool]
    created_at: Mapped[CreationTime]
