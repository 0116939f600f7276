from uuid import UUID

from pydantic import Field

from luxkontor.schemas import MAX_LINE_COUNT, MAX_QUANTITY, ApiModel

# Above MAX_LINE_COUNT, so that two full carts from different devices merge without loss.
MAX_CART_LINE_COUNT = 5000


class CartLineResponse(ApiModel):
    id: UUID
    variant_id: UUID
    quantity: int


class CartResponse(ApiModel):
    revision: int
    lines: list[CartLineResponse]


class CartChangeResponse(CartResponse):
    skipped_variant_ids: list[UUID] = Field(
        description=f"Variants that were not added because they are unknown or the cart holds {MAX_CART_LINE_COUNT}"
        " lines. The rest of the change is applied."
    )


class CartLineChange(ApiModel):
    variant_id: UUID
    quantity: int = Field(ge=0, le=MAX_QUANTITY, strict=True, description="0 removes the line.")


class CartChangeRequest(ApiModel):
    """Sets the quantity of the listed variants and leaves the other lines alone. The last write wins per line."""

    change_id: UUID
    lines: list[CartLineChange] = Field(max_length=MAX_LINE_COUNT)
