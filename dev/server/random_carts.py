"""Prints seeded random carts with the server's totals: python -m dev.server.random_carts

The output is a JSON array of about 4 MB. A cart has the shape of an entry of "totals" in price_cases.json.
"""

import json
from decimal import Decimal
from random import Random

from luxkontor.pricing.rules import calculate_totals
from luxkontor.schemas import CENT, MAX_QUANTITY, serialize_money

CART_COUNT = 10_000
SEED = 1
MAX_RANDOM_LINE_COUNT = 12
VAT_RATES = [Decimal(rate) for rate in ("0", "0.07", "0.081", "0.19", "0.2", "0.255", "0.1234")]


def create_random_line(random: Random) -> tuple[Decimal, int]:
    """Return a unit price and a quantity. Small values are as likely as large ones."""
    unit_cents = random.randint(1, 10 ** random.randint(1, 7))
    return unit_cents * CENT, random.randint(1, random.choice([5, 100, MAX_QUANTITY]))


def create_random_cart(random: Random) -> dict[str, object]:
    lines = [create_random_line(random) for _ in range(random.randint(1, MAX_RANDOM_LINE_COUNT))]
    vat_rate = random.choice(VAT_RATES)
    totals = calculate_totals((unit_net * quantity for unit_net, quantity in lines), vat_rate)
    return {
        "lines": [{"unitNet": serialize_money(unit_net), "quantity": quantity} for unit_net, quantity in lines],
        "vatRate": float(vat_rate),
        "net": serialize_money(totals.net),
        "vat": serialize_money(totals.vat),
        "gross": serialize_money(totals.gross),
    }


def print_random_carts() -> None:
    random = Random(SEED)
    print(json.dumps([create_random_cart(random) for _ in range(CART_COUNT)], separators=(",", ":")))


if __name__ == "__main__":
    print_random_carts()
