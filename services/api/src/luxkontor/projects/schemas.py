from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import AwareDatetime, Field, field_validator

from luxkontor.database import get_current_time
from luxkontor.projects.models import ProjectEventType, ProjectStatus
from luxkontor.projects.names import MAX_NAME_LENGTH
from luxkontor.schemas import MAX_LINE_COUNT, ApiModel, Money, Quantity, limit_text

MAX_EVENT_COUNT = 5000
MAX_REVISION = 2**31 - 2
MAX_UNIT_PRICE = Decimal("99999999.99")

ChangeId = Annotated[str, limit_text(128, min_length=1)]
EventTime = Annotated[AwareDatetime, Field(ge=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC))]


class ProjectItemFields(ApiModel):
    id: UUID
    variant_id: UUID
    quantity: Quantity
    room: Annotated[str, limit_text(80)] | None = None
    unit_price_snapshot: Money = Field(ge=0, le=MAX_UNIT_PRICE)

    @field_validator("room")
    @classmethod
    def replace_blank_room(cls, room: str | None) -> str | None:
        return room or None


class ProjectFields(ApiModel):
    id: UUID
    name: Annotated[str, limit_text(MAX_NAME_LENGTH, min_length=1)]
    client_name: Annotated[str, limit_text(200)] = ""
    site: Annotated[str, limit_text(500)] = ""
    notes: Annotated[str, limit_text(5000)] = ""
    status: ProjectStatus = ProjectStatus.DRAFT
    items: list[ProjectItemFields] = Field(max_length=MAX_LINE_COUNT)

    @field_validator("items")
    @classmethod
    def require_unique_ids(cls, items: list[ProjectItemFields]) -> list[ProjectItemFields]:
        if len({item.id for item in items}) < len(items):
            raise ValueError("each item must have a different id")
        return items


class NewProjectEvent(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    type: ProjectEventType
    detail: Annotated[str, limit_text(4000)] = ""
    at: EventTime = Field(default_factory=get_current_time)


class ProjectEventResponse(ApiModel):
    id: UUID
    project_id: UUID
    type: ProjectEventType
    detail: str = Field(description="The app writes a JSON object and translates it. It shows other text unchanged.")
    at: datetime = Field(description="The device's time. It is shown, but orders nothing.")


class ProjectChangeRequest(ApiModel):
    """Replaces the whole project and appends events to its history."""

    change_id: ChangeId = Field(description="A repeated changeId returns its first result.")
    base_revision: int = Field(ge=0, le=MAX_REVISION, strict=True, description="0 for a new project.")
    project: ProjectFields
    events: list[NewProjectEvent] = Field(default_factory=list, max_length=MAX_EVENT_COUNT)


class ProjectItemResponse(ProjectItemFields):
    project_id: UUID


class ProjectResponse(ApiModel):
    id: UUID
    owner_id: UUID
    name: str = Field(description='Has a suffix such as " (2)" when the requested name was in use.')
    client_name: str
    site: str
    notes: str
    status: ProjectStatus
    items: list[ProjectItemResponse]
    share_token: str | None
    sync_state: Literal["synced"] = Field(default="synced", description="local and conflict exist only on a device.")
    revision: int
    updated_at: datetime
    deleted_at: datetime | None = Field(description="Set on a tombstone, whose texts and items are empty.")


class ShareLinkResponse(ApiModel):
    url: str


def is_absent(value: object) -> bool:
    return value is None


class SharedItem(ApiModel):
    variant_id: UUID
    article_no: str
    name_de: str
    name_en: str
    thumbnail_url: str | None
    attributes: dict[str, int | float | str]
    wattage: float | None
    active: bool
    quantity: int
    room: str | None
    unit_price_snapshot: Money | None = Field(default=None, exclude_if=is_absent)

    @field_validator("wattage", mode="before")
    @classmethod
    def ignore_text_wattage(cls, wattage: object) -> object:
        """An imported specification can be text, such as "10-20", which has no part in the connected load."""
        return None if isinstance(wattage, str) else wattage


class SharedTotals(ApiModel):
    net: Money
    vat: Money
    gross: Money
    vat_rate: float


class SharedProjectResponse(ApiModel):
    """Has totals and unitPriceSnapshot only for a viewer of the owner's company. It never has the notes."""

    name: str
    company_name: str | None
    client_name: str
    site: str
    updated_at: datetime
    items: list[SharedItem]
    totals: SharedTotals | None = Field(default=None, exclude_if=is_absent)
