from datetime import datetime
from uuid import UUID

from pydantic import Field

from luxkontor.accounts.schemas import AddressFields
from luxkontor.orders.values import OrderLine, OrderStatus, PaymentMethod, TimelineEntry, Tracking
from luxkontor.schemas import ApiModel, Money


class OrderResponse(ApiModel):
    id: UUID
    number: str
    company_id: UUID
    user_id: UUID | None
    address_id: UUID
    address: AddressFields
    reference: str
    note: str
    payment: PaymentMethod
    payment_url: str | None = Field(default=None, description="Set while the status is pending_payment.")
    status: OrderStatus
    lines: list[OrderLine]
    timeline: list[TimelineEntry]
    tracking: Tracking | None
    vat_rate: float
    net: Money
    vat: Money
    gross: Money
    created_at: datetime
    change_number: int = Field(description="Increases with every change, so a client can discard an older copy.")
