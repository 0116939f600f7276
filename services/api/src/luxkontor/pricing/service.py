from collections.abc import Collection
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import and_, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.catalog.models import Product, Variant
from luxkontor.database import acquire_advisory_lock
from luxkontor.localization import Language, get_business_date
from luxkontor.pricing.models import CustomerPrice
from luxkontor.pricing.rules import calculate_unit_price

ACTIVE_VARIANTS_STATEMENT = (
    select(
        Variant.id,
        Variant.article_no,
        Variant.price_delta,
        Product.name_de,
        Product.name_en,
        Product.list_price,
        CustomerPrice.net_price,
        CustomerPrice.valid_until,
    )
    .join(Product, Product.id == Variant.product_id)
    .outerjoin(
        CustomerPrice,
        and_(CustomerPrice.article_no == Variant.article_no, CustomerPrice.price_list_id == bindparam("price_list_id")),
    )
    .where(Variant.article_no == any_(bindparam("article_nos")), Variant.active, Product.active)
)


@dataclass(frozen=True)
class PricedVariant:
    variant_id: UUID
    name: str
    unit_net: Decimal


async def lock_prices(session: AsyncSession) -> None:
    """Take the lock of the customer price change feed."""
    await acquire_advisory_lock(session, "prices")


async def price_active_variants(
    session: AsyncSession, article_nos: Collection[str], *, price_list_id: str | None, language: Language
) -> dict[str, PricedVariant]:
    """Return today's price by article number. Unknown and discontinued articles are absent."""
    parameters = {"article_nos": list(article_nos), "price_list_id": price_list_id}
    today = get_business_date()
    return {
        row.article_no: PricedVariant(
            variant_id=row.id,
            name=row.name_de if language is Language.DE else row.name_en,
            unit_net=calculate_unit_price(
                list_price=row.list_price,
                price_delta=row.price_delta,
                customer_price=row.net_price,
                valid_until=row.valid_until,
                today=today,
            ),
        )
        for row in await session.execute(ACTIVE_VARIANTS_STATEMENT, parameters)
    }
