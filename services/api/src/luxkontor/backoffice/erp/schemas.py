from collections import Counter
from collections.abc import Hashable, Iterable
from datetime import date
from typing import Annotated, Self

from pydantic import Field, model_validator

from luxkontor.backoffice.orders import FulfillmentStatus
from luxkontor.imports.limits import MAX_ON_HAND_QUANTITY
from luxkontor.imports.values.numbers import MAX_PRICE
from luxkontor.orders.schemas import OrderResponse
from luxkontor.orders.values import Tracking
from luxkontor.schemas import ApiModel, ArticleNo, Money, limit_text

MAX_ITEM_COUNT = 10_000


class ErpRequest(ApiModel, extra="forbid"):
    """Rejects unknown fields, because a misspelled optional field would clear the stored value."""


class ErpContact(ApiModel):
    display_name: str
    email: str


class ErpOrder(OrderResponse):
    customer_number: str
    company_name: str
    ordered_by: ErpContact | None = Field(description="Null after the user has deleted the account.")


class ErpTracking(ErpRequest, Tracking):
    """Replaces all stored tracking details."""


class ErpStatusUpdate(ErpRequest):
    status: FulfillmentStatus
    tracking: ErpTracking | None = Field(default=None, description="Allowed only with the status shipped.")

    @model_validator(mode="after")
    def check_tracking_status(self) -> Self:
        if self.tracking is not None and self.status != "shipped":
            raise ValueError(f"tracking requires the status shipped, got {self.status}")
        return self


class ErpStockItem(ErpRequest):
    article_no: ArticleNo
    on_hand_quantity: int = Field(
        ge=0, le=MAX_ON_HAND_QUANTITY, strict=True, description="Includes what is ordered and not yet shipped."
    )
    next_arrival: date | None = None


class ErpStockUpdate(ErpRequest):
    items: list[ErpStockItem] = Field(max_length=MAX_ITEM_COUNT)

    @model_validator(mode="after")
    def check_unique_items(self) -> Self:
        reject_duplicates("articleNo", (item.article_no for item in self.items))
        return self


class ErpPriceItem(ErpRequest):
    price_list_id: Annotated[str, limit_text(64, min_length=1)]
    article_no: ArticleNo
    net_price: Annotated[Money, Field(gt=0, le=MAX_PRICE)] | None = Field(description="Null removes the price.")
    valid_until: date | None = None


class ErpPriceUpdate(ErpRequest):
    items: list[ErpPriceItem] = Field(max_length=MAX_ITEM_COUNT)

    @model_validator(mode="after")
    def check_unique_items(self) -> Self:
        reject_duplicates("(priceListId, articleNo)", ((item.price_list_id, item.article_no) for item in self.items))
        return self


class ErpUpdateResult(ApiModel):
    changed_count: int = Field(description="The number of items that differed from the stored values.")


def reject_duplicates(key_name: str, keys: Iterable[Hashable]) -> None:
    for key, occurrence_count in Counter(keys).items():
        if occurrence_count > 1:
            raise ValueError(f"{key_name} must be unique in items, got {key!r} {occurrence_count} times")
