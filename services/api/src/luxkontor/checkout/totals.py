from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.dependencies import Customer
from luxkontor.checkout.errors import ArticleUnavailableError
from luxkontor.checkout.schemas import CheckoutLine, CheckoutTotals, UnavailableArticles
from luxkontor.orders.values import OrderLine
from luxkontor.pricing.rules import calculate_totals
from luxkontor.pricing.service import PricedVariant, price_active_variants
from luxkontor.stock.schemas import StockResponse
from luxkontor.stock.service import lock_stock


async def price_checkout_lines(
    session: AsyncSession, customer: Customer, lines: Sequence[CheckoutLine]
) -> CheckoutTotals:
    """Price lines and lock their stock, so that two concurrent orders are not promised the same units."""
    article_nos = [line.article_no for line in lines]
    variants = await price_active_variants(
        session, article_nos, price_list_id=customer.company.price_list_id, language=customer.user.language
    )
    unavailable_article_nos = [article_no for article_no in article_nos if article_no not in variants]
    if unavailable_article_nos:
        raise ArticleUnavailableError(
            f"articleNo {unavailable_article_nos[0]!r} is unknown or discontinued",
            details=UnavailableArticles(article_nos=unavailable_article_nos),
        )

    stock = {item.article_no: item for item in await lock_stock(session, article_nos)}
    order_lines = [_create_order_line(line, variants[line.article_no], stock[line.article_no]) for line in lines]
    vat_rate = customer.company.vat_rate
    totals = calculate_totals((line.unit_net * line.quantity for line in order_lines), vat_rate)
    return CheckoutTotals(
        lines=order_lines, vat_rate=float(vat_rate), net=totals.net, vat=totals.vat, gross=totals.gross
    )


def _create_order_line(line: CheckoutLine, variant: PricedVariant, stock: StockResponse) -> OrderLine:
    backorder_quantity = max(line.quantity - stock.available, 0)
    return OrderLine(
        variant_id=variant.variant_id,
        article_no=line.article_no,
        name=variant.name,
        quantity=line.quantity,
        unit_net=variant.unit_net,
        backorder_quantity=backorder_quantity,
        next_arrival=stock.next_arrival if backorder_quantity else None,
    )
