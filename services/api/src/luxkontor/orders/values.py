"""The enumerations of an order and the values that it stores as JSON."""

from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from luxkontor.schemas import ApiModel, Money, limit_text


class OrderStatus(StrEnum):
    PENDING_PAYMENT = "pending_payment"
    RECEIVED = "received"
    CONFIRMED = "confirmed"
    SHIPPED = "shipped"
    DELIVERED = "delivered"
    CANCELLED = "cancelled"


class PaymentMethod(StrEnum):
    INVOICE = "invoice"
    ONLINE = "online"


class OrderLine(ApiModel):
    variant_id: UUID
    article_no: str
    name: str
    quantity: int
    unit_net: Money
    backorder_quantity: int = Field(description="The part of quantity that was not in stock at checkout.")
    next_arrival: date | None


class TimelineEntry(ApiModel):
    status: OrderStatus
    at: datetime


class Tracking(ApiModel):
    carrier: Annotated[str, limit_text(60)] | None = None
    tracking_number: Annotated[str, limit_text(80)] | None = None
    tracking_url: Annotated[str, StringConstraints(max_length=500, pattern=r"^https://[^\s\x00]+$")] | None = None

    def has_details(self) -> bool:
        return bool(self.carrier or self.tracking_number or self.tracking_url)
