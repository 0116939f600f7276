"""The order change feed as JSON that PostgreSQL builds, which is several times faster than validating each line.

This bypasses OrderResponse, so a test compares an item with the response of GET /orders/{id}.
"""

import json
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.change_feed import ChangeCursor
from luxkontor.cursors import decode_cursor, encode_cursor
from luxkontor.orders.service import get_open_payment_url
from luxkontor.settings import Settings

# A page ends with the order that reaches this count, so that large orders download within the app's timeout.
PAGE_LINE_COUNT = 4000

# document is NULL for the orders beyond the page.
PAGE_STATEMENT = text("""
    SELECT id, status, change_number,
        CASE WHEN count(*) OVER earlier < :page_size
            AND coalesce(sum(jsonb_array_length(lines)) OVER earlier, 0) < :page_line_count
        THEN (
            SELECT CAST(row_to_json(fields) AS text) FROM (
                SELECT id, number, company_id AS "companyId", user_id AS "userId", address_id AS "addressId", address,
                    reference, note, payment, status, lines, timeline, tracking, vat_rate AS "vatRate",
                    CAST(net AS text), CAST(vat AS text), CAST(gross AS text), change_number AS "changeNumber",
                    to_char(created_at, 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"') AS "createdAt"
            ) fields
        ) END AS document
    FROM orders
    WHERE company_id = :company_id AND change_number > :change_number
    WINDOW earlier AS (ORDER BY change_number ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING)
    ORDER BY change_number
    LIMIT :page_size + 1
""")


async def read_order_page_json(
    session: AsyncSession, settings: Settings, *, company_id: UUID | None, cursor: str | None, page_size: int
) -> str:
    """Return a ChangePage of the company's orders that changed after cursor."""
    position = decode_cursor(cursor, ChangeCursor)
    parameters = {
        "company_id": company_id,
        "change_number": position.change_number,
        "page_size": page_size,
        "page_line_count": PAGE_LINE_COUNT,
    }
    rows = (await session.execute(PAGE_STATEMENT, parameters)).all()
    items = []
    for order_id, status, change_number, document in rows:
        if document is None:
            break
        payment_url = get_open_payment_url(settings, order_id, status)
        items.append(f'{{"paymentUrl":{json.dumps(payment_url)},{document.removeprefix("{")}')
        position.change_number = change_number

    sync_cursor = json.dumps(encode_cursor(position))
    next_cursor = sync_cursor if len(items) < len(rows) else "null"
    return f'{{"items":[{",".join(items)}],"nextCursor":{next_cursor},"syncCursor":{sync_cursor}}}'
