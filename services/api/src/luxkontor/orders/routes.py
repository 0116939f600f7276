from fastapi import APIRouter, Response

from luxkontor.accounts.dependencies import CurrentUser
from luxkontor.change_feed import ChangePage, PageSizeQuery
from luxkontor.cursors import CursorQuery
from luxkontor.database import DatabaseSession
from luxkontor.dependencies import AppSettings, PathId
from luxkontor.orders.history import read_order_page_json
from luxkontor.orders.schemas import OrderResponse
from luxkontor.orders.service import create_order_response, get_company_order

router = APIRouter(tags=["orders"])


@router.get("/orders", response_model=ChangePage[OrderResponse])
async def list_orders(
    session: DatabaseSession,
    settings: AppSettings,
    user: CurrentUser,
    cursor: CursorQuery = None,
    limit: PageSizeQuery = 100,
) -> Response:
    """Return the orders of the user's company that were placed or changed after cursor.

    A page of large orders holds fewer than limit.
    """
    page = await read_order_page_json(session, settings, company_id=user.company_id, cursor=cursor, page_size=limit)
    return Response(page, media_type="application/json")


@router.get("/orders/{id}")
async def get_order(
    session: DatabaseSession, settings: AppSettings, user: CurrentUser, order_id: PathId
) -> OrderResponse:
    order = await get_company_order(session, company_id=user.company_id, order_id=order_id)
    return create_order_response(settings, order)
