from fastapi import Request
from sqlalchemy import func, select

from luxkontor.backoffice.customers import APPROVAL_STATUS, IS_VERIFIED, ApprovalStatus
from luxkontor.database import DatabaseSessionFactory
from luxkontor.orders.models import Order
from luxkontor.orders.values import OrderStatus
from luxkontor.payments.refunds import list_due_refunds

RECEIVED_ORDER_COUNT_STATEMENT = select(func.count()).where(Order.status == OrderStatus.RECEIVED)
PENDING_USER_COUNT_STATEMENT = select(func.count()).where(IS_VERIFIED, APPROVAL_STATUS == ApprovalStatus.PENDING)


async def load_task_counts(request: Request, session_factory: DatabaseSessionFactory) -> None:
    """Provide the navigation with the number of records that wait for staff, by section."""
    async with session_factory() as session:
        request.state.task_counts = {
            "orders": await session.scalar(RECEIVED_ORDER_COUNT_STATEMENT),
            "refunds": len(await list_due_refunds(session)),
            "customers": await session.scalar(PENDING_USER_COUNT_STATEMENT),
        }
