"""Replays the order history in data/orders.toml through the real state machine, with the clock set back."""

from datetime import UTC, datetime, time, timedelta

import time_machine
from pydantic import BaseModel
from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.accounts import ACCOUNTS, AccountName
from dev.server.routes.orders import SAMPLE_TRACKING
from dev.server.seed.families import read_data_file
from luxkontor.accounts.dependencies import Customer
from luxkontor.accounts.models import Address, User
from luxkontor.checkout.schemas import CheckoutLine
from luxkontor.checkout.totals import price_checkout_lines
from luxkontor.database import get_current_time
from luxkontor.jobs.models import Job
from luxkontor.localization import BUSINESS_TIME_ZONE, get_business_date
from luxkontor.notifications.models import Notification
from luxkontor.orders.models import ORDER_NUMBERS, Order
from luxkontor.orders.state_machine import place_order, update_order_status
from luxkontor.orders.values import OrderStatus, PaymentMethod
from luxkontor.payments.models import PaymentAttempt, PaymentStatus
from luxkontor.stock.models import StockLevel

LAST_ORDER_NUMBER_BEFORE_SEED = 404
UNREAD_NOTIFICATION_COUNT = 2
PLACEMENT_TIME = time(10, 2)
# The previous status, the working days since placement and the local time of each transition.
TRANSITIONS = {
    OrderStatus.RECEIVED: (OrderStatus.PENDING_PAYMENT, 0, time(10, 4)),
    OrderStatus.CONFIRMED: (OrderStatus.RECEIVED, 0, time(11, 40)),
    OrderStatus.CANCELLED: (OrderStatus.RECEIVED, 1, time(9, 25)),
    OrderStatus.SHIPPED: (OrderStatus.CONFIRMED, 1, time(13, 15)),
    OrderStatus.DELIVERED: (OrderStatus.SHIPPED, 3, time(8, 50)),
}


class OrderTemplate(BaseModel):
    account: AccountName
    reference: str
    note: str = ""
    address_index: int = 0
    status: OrderStatus
    age_days: int
    quantities: dict[str, int]


async def seed_orders(session: AsyncSession, users: dict[AccountName, User]) -> None:
    await session.execute(select(func.setval(ORDER_NUMBERS.name, LAST_ORDER_NUMBER_BEFORE_SEED)))
    for template in map(OrderTemplate.model_validate, read_data_file("orders")["orders"]):
        if template.status is not OrderStatus.CANCELLED:
            await _add_stock(session, template.quantities)
        with time_machine.travel(_get_event_time(template, 0, PLACEMENT_TIME)):
            order = await _place_sample_order(session, users[template.account], template)
        await _advance_order(session, order, template, template.status)

    newest_ids = select(Notification.id).order_by(Notification.at.desc()).limit(UNREAD_NOTIFICATION_COUNT)
    await session.execute(update(Notification).where(Notification.id.not_in(newest_ids)).values(read=True))
    # The worker must not send mail or pushes about past events.
    await session.execute(delete(Job))


async def _add_stock(session: AsyncSession, quantities: dict[str, int]) -> None:
    """Add what an order consumes, so that the available quantities keep their seeded values."""
    for article_no, quantity in quantities.items():
        stock_level = update(StockLevel).where(StockLevel.article_no == article_no)
        await session.execute(stock_level.values(on_hand_quantity=StockLevel.on_hand_quantity + quantity))


async def _place_sample_order(session: AsyncSession, user: User, template: OrderTemplate) -> Order:
    company, company_template = user.company, ACCOUNTS[template.account].company
    if company is None or company_template is None:
        raise ValueError(f"account must have a company, got {template.account}")
    address = company_template.addresses[template.address_index]
    lines = [CheckoutLine(article_no=key, quantity=quantity) for key, quantity in template.quantities.items()]
    totals = await price_checkout_lines(session, Customer(user, company), lines)
    is_invoiced = company.invoice_allowed and template.status is not OrderStatus.PENDING_PAYMENT
    order = Order(
        company_id=company.id,
        user_id=user.id,
        address_id=await session.scalar(select(Address.id).filter_by(company_id=company.id, label=address.label)),
        address=address,
        reference=template.reference,
        note=template.note,
        payment=PaymentMethod.INVOICE if is_invoiced else PaymentMethod.ONLINE,
        lines=totals.lines,
        vat_rate=company.vat_rate,
        idempotency_key=f"seed:{template.reference}",
        request_hash="",
        **totals.model_dump(include={"net", "vat", "gross"}),
    )
    await place_order(session, order)
    return order


async def _advance_order(session: AsyncSession, order: Order, template: OrderTemplate, status: OrderStatus) -> None:
    """Apply every transition from the order's current status up to status."""
    if order.status is status:
        return
    previous_status, elapsed_days, local_time = TRANSITIONS[status]
    await _advance_order(session, order, template, previous_status)
    with time_machine.travel(_get_event_time(template, elapsed_days, local_time)):
        if status is OrderStatus.RECEIVED:
            session.add(PaymentAttempt(order_id=order.id, amount=order.gross, status=PaymentStatus.SUCCEEDED))
        await update_order_status(session, order_id=order.id, status=status, tracking=SAMPLE_TRACKING)


def _get_event_time(template: OrderTemplate, elapsed_days: int, local_time: time) -> datetime:
    remaining_days = template.age_days - elapsed_days
    if remaining_days <= 0:
        return get_current_time()
    day = get_business_date()
    while remaining_days:
        day -= timedelta(days=1)
        if day.isoweekday() <= 5:
            remaining_days -= 1
    # The offset keeps the orders from sharing their times of day.
    offset = timedelta(minutes=template.age_days * 47 % 180)
    return (datetime.combine(day, local_time, BUSINESS_TIME_ZONE) + offset).astimezone(UTC)
