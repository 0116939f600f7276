"""The CSV export: one row per order line, in the dialect that Excel expects in the page's language."""

import csv
import re
from collections.abc import AsyncIterator, Iterable, Iterator, Sequence
from decimal import Decimal
from io import StringIO

from sqlalchemy import tuple_

from luxkontor.accounts.models import Company
from luxkontor.backoffice.orders import OrderQuery, select_orders
from luxkontor.database import SessionFactory
from luxkontor.localization import BUSINESS_TIME_ZONE, Language, translate_message
from luxkontor.orders.models import Order

BATCH_SIZE = 200
# Without it, Excel reads the file as Windows-1252.
BYTE_ORDER_MARK = "\ufeff"
DELIMITERS = {Language.DE: ";", Language.EN: ","}
DECIMAL_SEPARATORS = {Language.DE: ",", Language.EN: "."}
# A spreadsheet that expects the other delimiter ignores the quotes, so a cell can also start inside a value.
FORMULA_START_PATTERN = re.compile(r"""(^|[,;\t\r\n])(?=[ "]*[=+@-])""")
HEADER_KEYS = (
    *("order", "date", "status", "payment", "customer_number", "company", "reference", "note", "delivery_address"),
    *("tracking_number", "article_no", "article", "quantity", "unit_net", "line_net", "order_gross"),
)

Cell = str | int | Decimal | None


async def generate_order_csv(
    session_factory: SessionFactory, query: OrderQuery, language: Language
) -> AsyncIterator[str]:
    """Yield the file in chunks. No connection is held while the client receives a chunk."""
    header = [translate_message(language, f"backoffice.{key}") for key in HEADER_KEYS]
    yield BYTE_ORDER_MARK + _format_rows([header], language)

    first_batch_statement = select_orders(query).limit(BATCH_SIZE)
    statement = first_batch_statement
    while True:
        async with session_factory() as session:
            batch = (await session.execute(statement)).all()
        if not batch:
            return
        yield "".join(_format_rows(_generate_rows(order, company, language), language) for order, company in batch)
        last_order, _ = batch[-1]
        statement = first_batch_statement.where(
            tuple_(Order.created_at, Order.id) < (last_order.created_at, last_order.id)
        )


def _generate_rows(order: Order, company: Company, language: Language) -> Iterator[list[Cell]]:
    address = order.address
    order_cells = [
        order.number,
        f"{order.created_at.astimezone(BUSINESS_TIME_ZONE):%Y-%m-%d %H:%M}",
        translate_message(language, f"backoffice.status_{order.status}"),
        translate_message(language, f"backoffice.payment_{order.payment}"),
        company.customer_number,
        company.name,
        order.reference,
        order.note,
        f"{address.street}, {address.zip} {address.city}, {address.country}",
        order.tracking.tracking_number if order.tracking else None,
    ]
    for index, line in enumerate(order.lines):
        # Only the first row has the order's total, so that the column can be summed.
        order_gross = order.gross if index == 0 else None
        line_net = line.quantity * line.unit_net
        yield [*order_cells, line.article_no, line.name, line.quantity, line.unit_net, line_net, order_gross]


def _format_rows(rows: Iterable[Sequence[Cell]], language: Language) -> str:
    output = StringIO()
    writer = csv.writer(output, delimiter=DELIMITERS[language], quoting=csv.QUOTE_ALL)
    writer.writerows([_format_cell(cell, language) for cell in row] for row in rows)
    return output.getvalue()


def _format_cell(cell: Cell, language: Language) -> Cell:
    if isinstance(cell, Decimal):
        return f"{cell:.2f}".replace(".", DECIMAL_SEPARATORS[language])
    if isinstance(cell, str):
        return FORMULA_START_PATTERN.sub(r"\1'", cell)
    return cell
