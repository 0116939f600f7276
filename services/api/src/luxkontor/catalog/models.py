from datetime import datetime
from decimal import Decimal
from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, func
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from luxkontor.database import Base, UuidPrimaryKey

# A writer calls lock_catalog first, so that these timestamps follow the commit order.
UpdateTime = Annotated[datetime, mapped_column(server_default=func.clock_timestamp(), onupdate=func.clock_timestamp())]


class Category(Base):
    __tablename__ = "categories"

    id: Mapped[UuidPrimaryKey]
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("categories.id"))
    name_de: Mapped[str]
    name_en: Mapped[str]
    sort: Mapped[int] = mapped_column(server_default="0")
    updated_at: Mapped[UpdateTime]


class Product(Base):
    """Has at least one variant. Deactivated instead of deleted, because projects refer to it."""

    __tablename__ = "products"
    __table_args__ = (Index(None, "updated_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    article_no: Mapped[str] = mapped_column(unique=True)
    ean: Mapped[str | None]
    category_id: Mapped[UUID] = mapped_column(ForeignKey("categories.id"))
    name_de: Mapped[str]
    name_en: Mapped[str]
    description_de: Mapped[str] = mapped_column(server_default="")
    description_en: Mapped[str] = mapped_column(server_default="")
    # The JSON form of ProductResponse.specs.
    specs: Mapped[dict[str, Any]] = mapped_column(JSONB, server_default="{}")
    image_urls: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    thumbnail_url: Mapped[str | None]
    datasheet_url: Mapped[str | None]
    list_price: Mapped[Decimal]
    active: Mapped[bool] = mapped_column(server_default="true")
    updated_at: Mapped[UpdateTime]

    variants: Mapped[list["Variant"]] = relationship(
        back_populates="product", order_by="Variant.sort, Variant.article_no", lazy="raise"
    )


class Variant(Base):
    """The orderable article. A writer that changes a variant also updates its product's updated_at."""

    __tablename__ = "variants"

    id: Mapped[UuidPrimaryKey]
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"), index=True)
    article_no: Mapped[str] = mapped_column(unique=True)
    ean: Mapped[str | None]
    # The JSON forms of VariantResponse.attributes and VariantResponse.packagings.
    attributes: Mapped[dict[str, Any]] = mapped_column(JSONB, server_default="{}")
    packagings: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, server_default="[]")
    price_delta: Mapped[Decimal] = mapped_column(server_default="0")
    successor_article_no: Mapped[str | None]
    energy_class: Mapped[str | None]
    eprel_id: Mapped[str | None]
    # Position within the product. The first active variant is the default one.
    sort: Mapped[int] = mapped_column(server_default="0")
    active: Mapped[bool] = mapped_column(server_default="true")

    product: Mapped[Product] = relationship(back_populates="variants", lazy="raise")
