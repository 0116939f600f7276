"""Events hold enumerations, catalog IDs and numbers. No property takes free text or the ID of a user's record."""

from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import AwareDatetime, Field

from luxkontor.database import get_current_time
from luxkontor.schemas import ApiModel, Quantity

MAX_BATCH_SIZE = 100

Count = Annotated[int, Field(ge=0, le=1_000_000, strict=True)]


class AnalyticsEventName(StrEnum):
    SCREEN_VIEWED = "screen_viewed"
    PRODUCT_VIEWED = "product_viewed"
    DATASHEET_OPENED = "datasheet_opened"
    SEARCH_PERFORMED = "search_performed"
    CODE_SCANNED = "code_scanned"
    CART_LINE_ADDED = "cart_line_added"
    PROJECT_CREATED = "project_created"
    PROJECT_SHARED = "project_shared"
    QUOTE_EXPORTED = "quote_exported"
    ORDER_PLACED = "order_placed"


class AnalyticsScreen(StrEnum):
    DASHBOARD = "dashboard"
    CATALOG = "catalog"
    PRODUCT = "product"
    SCAN = "scan"
    PROJECTS = "projects"
    PROJECT = "project"
    CART = "cart"
    CHECKOUT = "checkout"
    ORDERS = "orders"
    ORDER = "order"
    NOTIFICATIONS = "notifications"
    ACCOUNT = "account"


class AnalyticsProperties(ApiModel, extra="forbid"):
    screen: AnalyticsScreen | None = Field(default=None, description="The screen on which the event occurred.")
    product_id: UUID | None = None
    variant_id: UUID | None = None
    quantity: Quantity | None = None
    result_count: Count | None = Field(default=None, description="The number of matches of a search or a scan.")
    line_count: Count | None = None
    code_type: Literal["barcode", "qr", "manual"] | None = None
    format: Literal["pdf", "csv"] | None = None
    payment: Literal["invoice", "online"] | None = None


class AnalyticsEventRequest(ApiModel, extra="forbid"):
    id: UUID = Field(default_factory=uuid4, description="An event that is sent twice with one id is stored once.")
    name: AnalyticsEventName
    at: AwareDatetime = Field(default_factory=get_current_time)
    properties: AnalyticsProperties = Field(default_factory=AnalyticsProperties)


class AnalyticsBatch(ApiModel):
    events: list[AnalyticsEventRequest] = Field(min_length=1, max_length=MAX_BATCH_SIZE)
