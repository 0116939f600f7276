import json
from datetime import date, datetime
from decimal import Decimal
from operator import itemgetter
from pathlib import Path

import pytest
import time_machine

from luxkontor.localization import get_business_date
from luxkontor.pricing.rules import Totals, calculate_totals, calculate_unit_price

PRICE_CASES = json.loads(Path(__file__).with_name("price_cases.json").read_text(encoding="utf-8"))


@pytest.mark.parametrize("case", PRICE_CASES["unitPrices"], ids=itemgetter("name"))
def test_unit_price_matches_shared_case(case):
    with time_machine.travel(datetime.fromisoformat(case["now"]), tick=False):
        today = get_business_date()

    unit_net = calculate_unit_price(
        list_price=Decimal(case["listPrice"]),
        price_delta=Decimal(case["priceDelta"]),
        customer_price=case["customerPrice"] and Decimal(case["customerPrice"]),
        valid_until=case["validUntil"] and date.fromisoformat(case["validUntil"]),
        today=today,
    )

    assert str(unit_net) == case["unitNet"]


@pytest.mark.parametrize("case", PRICE_CASES["totals"], ids=itemgetter("name"))
def test_totals_match_shared_case(case):
    line_amounts = [Decimal(line["unitNet"]) * line["quantity"] for line in case["lines"]] * case.get("repeatCount", 1)

    totals = calculate_totals(line_amounts, Decimal(str(case["vatRate"])))

    assert totals == Totals(net=Decimal(case["net"]), vat=Decimal(case["vat"]), gross=Decimal(case["gross"]))
