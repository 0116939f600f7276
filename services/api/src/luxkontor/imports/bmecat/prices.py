from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from luxkontor.imports.bmecat.elements import Element, find_elements, find_text, find_texts, get_attribute
from luxkontor.imports.bmecat.header import CatalogDefaults
from luxkontor.imports.bmecat.validity import read_end_date, read_start_date
from luxkontor.imports.errors import InputError
from luxkontor.imports.report import Report
from luxkontor.imports.values.numbers import list_number_readings, round_price
from luxkontor.imports.values.texts import parse_text
from luxkontor.localization import get_business_date


@dataclass(frozen=True)
class ListPrice:
    amount: Decimal
    factor: Decimal
    currency: str
    territories: list[str]
    lower_bound: Decimal
    start_date: date
    end_date: date


def parse_xml_number(text: str) -> Decimal:
    """BMEcat has no thousands separator, so a single separator marks the decimals."""
    readings = list_number_readings(parse_text(text))
    if not readings:
        raise InputError("invalid_number", value=text)
    return readings[0]


def read_list_price(article: Element, defaults: CatalogDefaults, report: Report) -> Decimal:
    """Return the net_list price of one order unit."""
    today = get_business_date()
    price = _select_price(_list_prices(article, defaults), today)
    if price.end_date < today:
        report.add_warning("expired_list_price", row=article.sourceline, column="listPrice", value=price.end_date)
    # The factor is the discount of the buyer for whom the file was made.
    if price.factor != 1:
        report.add_warning("ignored_price_factor", row=article.sourceline, column="listPrice", value=price.factor)

    quantity_text = find_text(article, "ARTICLE_ORDER_DETAILS|PRODUCT_ORDER_DETAILS", "PRICE_QUANTITY") or "1"
    price_quantity = parse_xml_number(quantity_text)
    if price_quantity <= 0:
        raise InputError("invalid_price_quantity", value=quantity_text)
    unit_price = price.amount / price_quantity
    list_price = round_price(unit_price)
    if list_price != unit_price:
        report.add_warning(
            "rounded_list_price", row=article.sourceline, column="listPrice", value=unit_price, price=list_price
        )
    return list_price


def _list_prices(article: Element, defaults: CatalogDefaults) -> list[ListPrice]:
    return [
        ListPrice(
            amount=parse_xml_number(amount),
            factor=parse_xml_number(find_text(price, "PRICE_FACTOR") or "1"),
            currency=(find_text(price, "PRICE_CURRENCY") or defaults.currency).upper(),
            territories=[territory.upper() for territory in find_texts(price, "TERRITORY")],
            lower_bound=parse_xml_number(find_text(price, "LOWER_BOUND") or "1"),
            start_date=read_start_date(details),
            end_date=read_end_date(details),
        )
        for details in find_elements(article, "ARTICLE_PRICE_DETAILS|PRODUCT_PRICE_DETAILS")
        for price in find_elements(details, "ARTICLE_PRICE|PRODUCT_PRICE")
        if get_attribute(price, "price_type") == "net_list" and (amount := find_text(price, "PRICE_AMOUNT"))
    ]


def _select_price(prices: list[ListPrice], today: date) -> ListPrice:
    if not prices:
        raise InputError("no_list_price")
    euro_prices = [price for price in prices if price.currency == "EUR"]
    if not euro_prices:
        raise InputError("foreign_currency", value=prices[0].currency)
    started_prices = [price for price in euro_prices if price.start_date <= today]
    if not started_prices:
        raise InputError("future_list_price", value=min(price.start_date for price in euro_prices))

    best_price = max(started_prices, key=lambda price: _rank_price(price, today))
    for price in started_prices:
        if price.amount != best_price.amount and _rank_price(price, today) == _rank_price(best_price, today):
            raise InputError("ambiguous_list_price", first=best_price.amount, second=price.amount)
    return best_price


def _rank_price(price: ListPrice, today: date) -> tuple[bool, date, bool, Decimal, date]:
    """Prefer a price that applies in Germany, is valid today or expired last, and needs the smallest quantity."""
    names_germany = "DE" in price.territories
    applies_in_germany = names_germany or not price.territories
    return applies_in_germany, min(price.end_date, today), names_germany, -price.lower_bound, price.start_date
