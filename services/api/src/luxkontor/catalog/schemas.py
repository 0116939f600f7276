from datetime import datetime
from uuid import UUID

from pydantic import Field

from luxkontor.schemas import ApiModel, Money


class CategoryResponse(ApiModel):
    id: UUID
    parent_id: UUID | None
    name_de: str
    name_en: str
    sort: int


class SpecValue(ApiModel):
    value: float | str
    unit: str | None


class Packaging(ApiModel):
    gtin: str = Field(description="GTIN of the carton, 8 to 14 digits.")
    quantity: int


class VariantResponse(ApiModel):
    id: UUID
    product_id: UUID
    article_no: str
    ean: str | None
    attributes: dict[str, float | str] = Field(
        description="color (such as white), beamAngle (degrees), colorTemperature (K), or another key of the "
        "product's specs, whose value it overrides."
    )
    packagings: list[Packaging]
    price_delta: Money
    successor_article_no: str | None
    energy_class: str | None
    eprel_id: str | None
    active: bool


class ProductResponse(ApiModel):
    id: UUID
    article_no: str
    ean: str | None
    category_id: UUID
    name_de: str
    name_en: str
    description_de: str
    description_en: str
    specs: dict[str, SpecValue] = Field(
        description="Search and filters read wattage (W), luminousFlux (lm), colorTemperature (K) and ipRating "
        "(such as IP44)."
    )
    image_urls: list[str] = Field(description="Like all media URLs, relative to the API's address.")
    thumbnail_url: str | None
    datasheet_url: str | None = Field(description="Changes whenever the content of the file changes.")
    list_price: Money
    variants: list[VariantResponse] = Field(description="The first active variant is the default one.")
    active: bool
    updated_at: datetime


class CatalogPage(ApiModel):
    categories: list[CategoryResponse]
    products: list[ProductResponse]
    next_cursor: str = Field(description="Value for ?since= that returns every change after this page, now or later.")
    has_more: bool
    remaining_count: int = Field(description="Number of changed products after this page.")
