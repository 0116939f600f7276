"""One price_update notification for each user whose cart or live projects hold an article with a new price."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import TextClause, text
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.localization import Language, format_number, get_business_date, translate_message
from luxkontor.notifications.models import NotificationKind
from luxkontor.notifications.service import NotificationText, create_notifications, lock_recipients

COUNT_HELD_ARTICLES = """
    SELECT users.id, count(*)
    FROM (
        SELECT user_id, variant_id FROM cart_lines
        UNION
        SELECT owner_id, variant_id FROM project_items JOIN projects ON projects.id = project_id
        WHERE deleted_at IS NULL AND status <> 'archived'
    ) AS held
    JOIN variants ON variants.id = held.variant_id
    JOIN users ON users.id = held.user_id
    LEFT JOIN companies ON companies.id = users.company_id
"""
CUSTOMER_PRICE_RECIPIENTS_STATEMENT = text(f"""{COUNT_HELD_ARTICLES}
    WHERE (companies.price_list_id, variants.article_no) IN (
        SELECT * FROM unnest(CAST(:price_list_ids AS text[]), CAST(:article_nos AS text[]))
    )
    GROUP BY users.id
""")
LIST_PRICE_RECIPIENTS_STATEMENT = text(f"""{COUNT_HELD_ARTICLES}
    WHERE variants.article_no IN (SELECT unnest(CAST(:article_nos AS text[])))
    AND NOT EXISTS (
        SELECT FROM customer_prices AS price
        WHERE (price.price_list_id, price.article_no) = (companies.price_list_id, variants.article_no)
        AND price.net_price IS NOT NULL AND (price.valid_until IS NULL OR price.valid_until >= :today)
    )
    GROUP BY users.id
""")


async def notify_customer_price_changes(session: AsyncSession, price_keys: Sequence[tuple[str, str]]) -> None:
    """price_keys holds the price list ID and the article number of each changed price."""
    parameters = {
        "price_list_ids": [price_list_id for price_list_id, _ in price_keys],
        "article_nos": [article_no for _, article_no in price_keys],
    }
    await _notify_recipients(session, CUSTOMER_PRICE_RECIPIENTS_STATEMENT, parameters)


async def notify_list_price_changes(session: AsyncSession, article_nos: Sequence[str]) -> None:
    """A user who has a valid customer price for an article is not affected by its list price."""
    parameters = {"article_nos": article_nos, "today": get_business_date()}
    await _notify_recipients(session, LIST_PRICE_RECIPIENTS_STATEMENT, parameters)


async def _notify_recipients(session: AsyncSession, statement: TextClause, parameters: Mapping[str, object]) -> None:
    recipients = (await session.execute(statement, parameters)).all()
    # One statement locks all users in ID order. Locking them group by group could deadlock with another sender.
    await lock_recipients(session, [user_id for user_id, _ in recipients])

    user_ids_by_article_count: defaultdict[int, list[UUID]] = defaultdict(list)
    for user_id, article_count in recipients:
        user_ids_by_article_count[article_count].append(user_id)
    for article_count, user_ids in user_ids_by_article_count.items():
        texts = {language: _create_text(language, article_count) for language in Language}
        await create_notifications(session, user_ids=user_ids, kind=NotificationKind.PRICE_UPDATE, texts=texts)


def _create_text(language: Language, article_count: int) -> NotificationText:
    """The text appears on a lock screen, so it holds no price."""
    body_key = "imports.price_update_body_one" if article_count == 1 else "imports.price_update_body_other"
    return NotificationText(
        title=translate_message(language, "imports.price_update_title"),
        body=translate_message(language, body_key, count=format_number(language, article_count)),
    )
