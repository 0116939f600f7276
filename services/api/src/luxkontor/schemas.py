"""The base model and the value types of the HTTP API."""

from decimal import ROUND_HALF_UP, Decimal
from typing import Annotated, Generic, TypeVar

from pydantic import BaseModel, ConfigDict, Field, PlainSerializer, StringConstraints, WithJsonSchema
from pydantic.alias_generators import to_camel

MAX_QUANTITY = 9999
MAX_LINE_COUNT = 2000
CENT = Decimal("0.01")


class ApiModel(BaseModel):
    """A request or response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, from_attributes=True
    )


def round_to_cent(amount: Decimal) -> Decimal:
    return amount.quantize(CENT, rounding=ROUND_HALF_UP)


def serialize_money(amount: Decimal) -> str:
    return str(round_to_cent(amount))


def limit_text(max_length: int, *, min_length: int = 0) -> StringConstraints:
    """Constrain a request string: trimmed, bounded, and without NUL, which PostgreSQL cannot store."""
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$")


Money = Annotated[
    Decimal,
    Field(max_digits=18, decimal_places=2),
    PlainSerializer(serialize_money, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": r"^-?\d{1,16}\.\d{2}$", "examples": ["80.00"]}),
]
Quantity = Annotated[int, Field(ge=1, le=MAX_QUANTITY, strict=True)]
ArticleNo = Annotated[str, limit_text(64, min_length=1)]

ItemT = TypeVar("ItemT")


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = Field(description="Value for ?cursor= that returns the next page; null on the last page.")
