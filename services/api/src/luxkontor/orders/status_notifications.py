from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.notifications.models import NotificationKind
from luxkontor.notifications.service import create_notifications, translate_notification
from luxkontor.orders.models import Order
from luxkontor.orders.status_mails import enqueue_order_mail
from luxkontor.orders.values import OrderStatus


async def notify_order_status(session: AsyncSession, order: Order, status: OrderStatus) -> None:
    """Notify the user who ordered. The texts appear on a lock screen, so they hold no price and no address."""
    if order.user_id is None or status is OrderStatus.PENDING_PAYMENT:
        return
    texts = translate_notification(f"orders.{status}", number=order.number)
    # A user who has left the company since ordering must not learn about its orders.
    notifications = await create_notifications(
        session,
        user_ids=[order.user_id],
        kind=NotificationKind.ORDER_STATUS,
        texts=texts,
        target_id=order.id,
        company_id=order.company_id,
    )
    if notifications:
        enqueue_order_mail(session, order, status)
