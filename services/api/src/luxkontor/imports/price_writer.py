"""The only writer of customer prices."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from sqlalchemy import any_, bindparam, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.models import Company
from luxkontor.imports.price_notifications import notify_customer_price_changes
from luxkontor.localization import get_business_date
from luxkontor.pricing.service import lock_prices
from luxkontor.realtime.events import ChangeEvent, publish_events

# The outer join also drops the removal of a price that was never stored.
# is_repriced is false when today's price stays the same, for example when only valid_until is extended.
UPSERT_STATEMENT = text("""
    WITH changes AS (
        SELECT incoming.*,
            CASE WHEN incoming.valid_until < :today THEN NULL ELSE incoming.net_price END
            IS DISTINCT FROM CASE WHEN stored.valid_until < :today THEN NULL ELSE stored.net_price END AS is_repriced
        FROM unnest(
            CAST(:price_list_ids AS text[]), CAST(:article_nos AS text[]),
            CAST(:net_prices AS numeric(18, 2)[]), CAST(:valid_until_dates AS date[])
        ) AS incoming (price_list_id, article_no, net_price, valid_until)
        LEFT JOIN customer_prices AS stored USING (price_list_id, article_no)
        WHERE (incoming.net_price, incoming.valid_until) IS DISTINCT FROM (stored.net_price, stored.valid_until)
    ), upsert AS (
        INSERT INTO customer_prices (price_list_id, article_no, net_price, valid_until, change_number)
        SELECT price_list_id, article_no, net_price, valid_until, nextval('change_numbers') FROM changes
        ON CONFLICT (price_list_id, article_no) DO UPDATE
        SET net_price = excluded.net_price, valid_until = excluded.valid_until, change_number = excluded.change_number
    )
    SELECT price_list_id, article_no, is_repriced FROM changes
""")
COMPANY_IDS_STATEMENT = select(Company.id).where(Company.price_list_id == any_(bindparam("price_list_ids")))


@dataclass(frozen=True, slots=True)
class PriceRow:
    price_list_id: str
    article_no: str
    # None removes the price.
    net_price: Decimal | None
    valid_until: date | None = None


async def write_prices(session: AsyncSession, rows: Iterable[PriceRow]) -> int:
    """Store rows, notify the affected users and companies, and return the number of prices that changed.

    Of several rows for one price, the last one applies. The caller rejects unknown articles first (see
    find_unknown_article_nos).
    """
    distinct_rows = {(row.price_list_id, row.article_no): row for row in rows}.values()
    parameters = {
        "price_list_ids": [row.price_list_id for row in distinct_rows],
        "article_nos": [row.article_no for row in distinct_rows],
        "net_prices": [row.net_price for row in distinct_rows],
        "valid_until_dates": [None if row.net_price is None else row.valid_until for row in distinct_rows],
        "today": get_business_date(),
    }
    await lock_prices(session)
    changes = (await session.execute(UPSERT_STATEMENT, parameters)).all()

    repriced_keys = [(change.price_list_id, change.article_no) for change in changes if change.is_repriced]
    await notify_customer_price_changes(session, repriced_keys)
    price_list_ids = list({change.price_list_id for change in changes})
    company_ids = await session.scalars(COMPANY_IDS_STATEMENT, {"price_list_ids": price_list_ids})
    await publish_events(session, [(company_id, ChangeEvent(type="prices_changed")) for company_id in company_ids])
    return len(changes)
