from datetime import date
from decimal import Decimal

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from luxkontor.change_feed import ChangeTracked
from luxkontor.database import Base


class CustomerPrice(ChangeTracked, Base):
    """A writer calls lock_prices first."""

    __tablename__ = "customer_prices"
    __table_args__ = (Index(None, "price_list_id", "change_number"),)

    price_list_id: Mapped[str] = mapped_column(primary_key=True)
    article_no: Mapped[str] = mapped_column(primary_key=True)
    # None marks a removed price. The row stays so that the change feed can report the removal.
    net_price: Mapped[Decimal | None]
    # The last day on which the price applies, in Europe/Berlin.
    valid_until: Mapped[date | None]
