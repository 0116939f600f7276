from datetime import date

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from luxkontor.database import Base


class StockLevel(Base):
    """A variant without a row has no stock. To avoid deadlocks, a statement writes rows in article_no order."""

    __tablename__ = "stock_levels"

    article_no: Mapped[str] = mapped_column(ForeignKey("variants.article_no"), primary_key=True)
    on_hand_quantity: Mapped[int] = mapped_column(BigInteger, server_default="0")
    reserved_quantity: Mapped[int] = mapped_column(BigInteger, server_default="0")
    next_arrival: Mapped[date | None]
