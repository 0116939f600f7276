from functools import partial

from fastapi import APIRouter
from sqlalchemy import select

from luxkontor.accounts.dependencies import CurrentUser
from luxkontor.change_feed import ChangePage, PageSizeQuery, read_change_page
from luxkontor.cursors import CursorQuery
from luxkontor.database import DatabaseSession
from luxkontor.dependencies import AppSettings, PathId
from luxkontor.orders.models import Order
from luxkontor.orders.schemas import OrderResponse
from luxkontor.orders.service import create_order_response, get_company_order

router = APIRouter(tags=["orders"])


@router.get("/orders")
async def list_orders(
    session: DatabaseSession,
    settings: AppSettings,
    user: CurrentUser,
    cursor: CursorQuery = None,
    limit: PageSizeQuery = 100,
) -> ChangePage[OrderResponse]:
    """Return the orders of the user's company that were placed or changed after cursor."""
    statement = select(Order).where(Order.company_id == user.company_id)
    return await read_change_page(
        session, statement, cursor=cursor, page_size=limit, convert_row=partial(create_order_response, settings)
    )


@router.get("/orders/{id}")
async def get_order(
    session: DatabaseSession, settings: AppSettings, user: CurrentUser, order_id: PathId
) -> OrderResponse:
    order = await get_company_order(session, company_id=user.company_id, order_id=order_id)
    return create_order_response(settings, order)
