from fastapi import APIRouter, Request, Response

from luxkontor.backoffice.rendering import redirect_with_flash, render_staff_page
from luxkontor.database import DatabaseSession
from luxkontor.dependencies import PathId
from luxkontor.payments.refunds import list_due_refunds, mark_refunded

router = APIRouter()


@router.get("/refunds")
async def show_refunds(request: Request, session: DatabaseSession) -> Response:
    return render_staff_page(request, "orders/refunds.html", {"refunds": await list_due_refunds(session)})


@router.post("/refunds/{id}")
async def submit_refund(request: Request, session: DatabaseSession, attempt_id: PathId) -> Response:
    await mark_refunded(session, attempt_id)
    return redirect_with_flash(request, "/backoffice/refunds", "refunded")
