from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from luxkontor.orders.values import OrderLine, PaymentMethod
from luxkontor.schemas import MAX_LINE_COUNT, ApiModel, ArticleNo, Money, Quantity, limit_text


class CheckoutLine(ApiModel):
    article_no: ArticleNo
    quantity: Quantity


class CheckoutRequest(ApiModel):
    idempotency_key: Annotated[str, limit_text(128, min_length=1)]
    lines: list[CheckoutLine] = Field(min_length=1, max_length=MAX_LINE_COUNT)
    address_id: UUID
    payment: PaymentMethod
    reference: Annotated[str, limit_text(80)] = ""
    note: Annotated[str, limit_text(500)] = ""
    expected_gross: Money
    cart_revision: int | None = None

    @field_validator("lines")
    @classmethod
    def require_distinct_articles(cls, lines: list[CheckoutLine]) -> list[CheckoutLine]:
        if len({line.article_no for line in lines}) < len(lines):
            raise ValueError("each articleNo must occur once")
        return lines


class CheckoutTotals(ApiModel):
    """The lines and totals at the server's prices; the details of the error total_changed."""

    lines: list[OrderLine]
    vat_rate: float
    net: Money
    vat: Money
    gross: Money


class UnavailableArticles(ApiModel):
    """The details of the error article_unavailable."""

    article_nos: list[str]
