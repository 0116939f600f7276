"""The price rule. The app implements it too, and both test suites run tests/pricing/price_cases.json."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from luxkontor.schemas import round_to_cent


@dataclass(frozen=True)
class Totals:
    net: Decimal
    vat: Decimal
    gross: Decimal


def calculate_unit_price(
    *, list_price: Decimal, price_delta: Decimal, customer_price: Decimal | None, valid_until: date | None, today: date
) -> Decimal:
    if customer_price is not None and (valid_until is None or today <= valid_until):
        return customer_price
    return list_price + price_delta


def calculate_totals(line_amounts: Iterable[Decimal], vat_rate: Decimal) -> Totals:
    """Sum the net line_amounts. VAT is rounded half up, once per document."""
    net = sum(line_amounts, Decimal(0))
    vat = round_to_cent(net * vat_rate)
    return Totals(net=net, vat=vat, gross=net + vat)
