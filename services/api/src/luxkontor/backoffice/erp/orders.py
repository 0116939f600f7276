"""The orders that the ERP sees: those that have reached the status received."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, type_coerce
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.models import Company, User
from luxkontor.backoffice.erp.schemas import ErpContact, ErpOrder
from luxkontor.change_feed import ChangePage, read_change_page
from luxkontor.errors import NotFoundError
from luxkontor.orders.models import Order
from luxkontor.orders.schemas import OrderResponse
from luxkontor.orders.values import OrderStatus

RECEIVED_ORDERS_STATEMENT = select(Order).where(
    type_coerce(Order.timeline, JSONB).contains([{"status": OrderStatus.RECEIVED}])
)


async def read_erp_order_page(session: AsyncSession, *, cursor: str | None, page_size: int) -> ChangePage[ErpOrder]:
    page = await read_change_page(
        session, RECEIVED_ORDERS_STATEMENT, cursor=cursor, page_size=page_size, convert_row=OrderResponse.model_validate
    )
    items = await _add_customers(session, page.items)
    return ChangePage(items=items, next_cursor=page.next_cursor, sync_cursor=page.sync_cursor)


async def read_erp_order(session: AsyncSession, order_id: UUID) -> ErpOrder:
    order = await session.scalar(RECEIVED_ORDERS_STATEMENT.where(Order.id == order_id))
    if order is None:
        raise NotFoundError("order", order_id)
    [erp_order] = await _add_customers(session, [OrderResponse.model_validate(order)])
    return erp_order


async def _add_customers(session: AsyncSession, orders: Sequence[OrderResponse]) -> list[ErpOrder]:
    company_statement = select(Company).where(Company.id.in_({order.company_id for order in orders}))
    companies = {company.id: company for company in await session.scalars(company_statement)}
    user_statement = select(User).where(User.id.in_({order.user_id for order in orders}))
    contacts = {user.id: ErpContact.model_validate(user) for user in await session.scalars(user_statement)}
    return [
        ErpOrder(
            **dict(order),
            customer_number=companies[order.company_id].customer_number,
            company_name=companies[order.company_id].name,
            ordered_by=contacts.get(order.user_id) if order.user_id else None,
        )
        for order in orders
    ]
