"""The messages of the protocol in docs/payments.md, and the availability that the app reads."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field, HttpUrl

from luxkontor.localization import Language
from luxkontor.schemas import ApiModel, Money


class PaymentAvailability(ApiModel):
    """Whether "pay now" can be used; also the details of the error payment_unavailable."""

    available: bool
    reason: Literal["not_configured", "unreachable"] | None = Field(description="null when available is true.")


class PaymentRequest(ApiModel):
    payment_id: UUID
    order_number: str
    amount: Money
    currency: Literal["EUR"]
    language: Language
    expires_at: datetime
    return_url: str
    webhook_url: str


class PaymentRedirect(ApiModel):
    redirect_url: HttpUrl


class PaymentResult(ApiModel):
    payment_id: UUID
    status: Literal["succeeded", "failed"]
    amount: Money
    currency: Literal["EUR"]
