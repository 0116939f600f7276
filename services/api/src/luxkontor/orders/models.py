from collections import Counter
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Numeric, Sequence, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from luxkontor.accounts.schemas import AddressFields
from luxkontor.change_feed import ChangeTracked
from luxkontor.column_types import ValidatedJson
from luxkontor.database import Base, UuidPrimaryKey
from luxkontor.orders.values import OrderLine, OrderStatus, PaymentMethod, TimelineEntry, Tracking

ORDER_NUMBERS = Sequence("order_numbers", metadata=Base.metadata)


class Order(ChangeTracked, Base):
    """A self-contained document with its own copy of the address, VAT rate, names and prices.

    Its lines never change and are always read with it, so they are stored in the same row.
    """

    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(None, "company_id", "change_number"),
        Index(None, "change_number"),
        Index(None, "status", "created_at"),
    )

    id: Mapped[UuidPrimaryKey]
    number: Mapped[str] = mapped_column(unique=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    # None after the user has deleted the account.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # Not a foreign key: the address can be edited or deleted later.
    address_id: Mapped[UUID]
    address: Mapped[AddressFields] = mapped_column(ValidatedJson(AddressFields))
    reference: Mapped[str]
    note: Mapped[str]
    payment: Mapped[PaymentMethod]
    status: Mapped[OrderStatus]
    lines: Mapped[list[OrderLine]] = mapped_column(ValidatedJson(list[OrderLine]))
    timeline: Mapped[list[TimelineEntry]] = mapped_column(ValidatedJson(list[TimelineEntry]))
    tracking: Mapped[Tracking | None] = mapped_column(ValidatedJson(Tracking))
    vat_rate: Mapped[Decimal] = mapped_column(Numeric(5, 4))
    net: Mapped[Decimal]
    vat: Mapped[Decimal]
    gross: Mapped[Decimal]
    idempotency_key: Mapped[str]
    # SHA-256 of the checkout request, to detect a key that is reused with another body.
    request_hash: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(index=True)

    def get_article_quantities(self) -> Counter[str]:
        quantities: Counter[str] = Counter()
        for line in self.lines:
            quantities[line.article_no] += line.quantity
        return quantities
