from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response
from fastapi.responses import StreamingResponse

from luxkontor.accounts.models import Company, User
from luxkontor.backoffice.forms import FormModel, FormState, read_form
from luxkontor.backoffice.listing import read_list_page
from luxkontor.backoffice.order_export import generate_order_csv
from luxkontor.backoffice.orders import FulfillmentStatus, OrderQuery, select_orders, set_fulfillment_status
from luxkontor.backoffice.rendering import redirect_with_flash, render_form_page, render_staff_page
from luxkontor.database import DatabaseSession, DatabaseSessionFactory
from luxkontor.dependencies import PathId
from luxkontor.errors import NotFoundError
from luxkontor.localization import get_business_date
from luxkontor.orders.errors import InvalidTransitionError
from luxkontor.orders.models import Order
from luxkontor.orders.state_machine import ALLOWED_TRANSITIONS
from luxkontor.orders.values import OrderStatus, Tracking
from luxkontor.pages.rendering import get_page_language
from luxkontor.payments.attempts import find_payment_attempt

router = APIRouter()


class StatusForm(FormModel, Tracking):
    status: FulfillmentStatus
    is_correction: bool = False


async def render_order_page(
    request: Request, session: DatabaseSession, order_id: UUID, rejected_form: FormState | None = None
) -> Response:
    order = await session.get(Order, order_id)
    if order is None:
        raise NotFoundError("order", order_id)
    context = {
        "order": order,
        "next_statuses": ALLOWED_TRANSITIONS[order.status],
        "company": await session.get(Company, order.company_id),
        "user": await session.get(User, order.user_id) if order.user_id else None,
        "payment_attempt": await find_payment_attempt(session, order_id),
    }
    form = rejected_form or FormState(order.tracking.model_dump() if order.tracking else {})
    return render_form_page(request, "orders/detail.html", form, context)


@router.get("/orders")
async def show_orders(request: Request, session: DatabaseSession, query: Annotated[OrderQuery, Query()]) -> Response:
    page = await read_list_page(session, select_orders(query), query.page)
    return render_staff_page(request, "orders/list.html", {"query": query, "page": page, "statuses": OrderStatus})


@router.get("/orders/export")
async def export_orders(
    request: Request, session_factory: DatabaseSessionFactory, query: Annotated[OrderQuery, Query()]
) -> Response:
    return StreamingResponse(
        generate_order_csv(session_factory, query, get_page_language(request)),
        media_type="text/csv",
        headers={
            "Content-Disposition": f'attachment; filename="orders-{get_business_date()}.csv"',
            "Cache-Control": "no-store",
        },
    )


@router.get("/orders/{id}")
async def show_order(request: Request, session: DatabaseSession, order_id: PathId) -> Response:
    return await render_order_page(request, session, order_id)


@router.post("/orders/{id}")
async def submit_order_status(request: Request, session: DatabaseSession, order_id: PathId) -> Response:
    fields, form = await read_form(request, StatusForm)
    if fields is None:
        return await render_order_page(request, session, order_id, form)
    # A blank shipment form must not erase the tracking that the ERP or a colleague stored after the page was loaded.
    tracking = fields if fields.is_correction or fields.has_details() else None
    try:
        await set_fulfillment_status(session, order_id=order_id, status=fields.status, tracking=tracking)
    except InvalidTransitionError:
        return redirect_with_flash(request, request.url.path, "order_status_error")
    return redirect_with_flash(request, request.url.path, f"order_{fields.status}")
