from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.localization import Language, translate_message
from luxkontor.notifications.models import NotificationKind
from luxkontor.notifications.service import NotificationText, create_notifications
from luxkontor.orders.models import Order
from luxkontor.orders.values import OrderStatus


async def notify_order_status(session: AsyncSession, order: Order, status: OrderStatus) -> None:
    """Notify the user who ordered. The texts appear on a lock screen, so they hold no price and no address."""
    if order.user_id is None or status is OrderStatus.PENDING_PAYMENT:
        return
    texts = {
        language: NotificationText(
            title=translate_message(language, f"orders.{status}_title"),
            body=translate_message(language, f"orders.{status}_body", number=order.number),
        )
        for language in Language
    }
    await create_notifications(
        session, user_ids=[order.user_id], kind=NotificationKind.ORDER_STATUS, texts=texts, target_id=order.id
    )
