"""The order search and the status changes of staff and the ERP."""

from datetime import date
from typing import Literal
from uuid import UUID

from sqlalchemy import Date, Select, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.models import Company
from luxkontor.backoffice.listing import ListQuery, match_search
from luxkontor.localization import BUSINESS_TIME_ZONE
from luxkontor.orders.models import Order
from luxkontor.orders.service import lock_order_feed
from luxkontor.orders.state_machine import update_order_status
from luxkontor.orders.values import OrderStatus, Tracking
from luxkontor.realtime.events import ChangeEvent, publish_event

# Excludes received, which only a checkout on invoice or a successful payment may set.
FulfillmentStatus = Literal["confirmed", "shipped", "delivered", "cancelled"]

ORDER_DATE = cast(func.timezone(BUSINESS_TIME_ZONE.key, Order.created_at), Date)


class OrderQuery(ListQuery):
    status: OrderStatus | None = None
    start_date: date | None = None
    end_date: date | None = None


def select_orders(query: OrderQuery) -> Select[Order, Company]:
    """Select the matching orders, newest first. The date range includes both ends."""
    statement = (
        select(Order, Company)
        .join(Company)
        .where(match_search(query.search, Order.number, Order.reference, Company.name, Company.customer_number))
        .order_by(Order.created_at.desc(), Order.id.desc())
    )
    if query.status:
        statement = statement.where(Order.status == query.status)
    if query.start_date or query.end_date:
        statement = statement.where(ORDER_DATE.between(query.start_date or date.min, query.end_date or date.max))
    return statement


async def set_fulfillment_status(
    session: AsyncSession, *, order_id: UUID, status: FulfillmentStatus, tracking: Tracking | None
) -> Order:
    """Apply the transition. Repeating shipped with a tracking replaces the stored one, without a notification."""
    # tracking can be an instance of a request's subclass, which equals no stored value.
    new_tracking = Tracking.model_validate(tracking.model_dump()) if tracking and tracking.has_details() else None
    order = await update_order_status(session, order_id=order_id, status=OrderStatus(status), tracking=new_tracking)
    if order.status is OrderStatus.SHIPPED and tracking is not None and order.tracking != new_tracking:
        await publish_event(session, order.company_id, ChangeEvent(type="orders_changed"))
        await lock_order_feed(session)
        order.tracking = new_tracking
        await session.flush()
    return order
