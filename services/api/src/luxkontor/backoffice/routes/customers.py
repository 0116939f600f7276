from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from luxkontor.backoffice.approvals import approve_user, reject_user, withdraw_approval
from luxkontor.backoffice.companies import select_company_choices
from luxkontor.backoffice.customers import ApprovalStatus, CustomerQuery, get_verified_user, select_customers
from luxkontor.backoffice.errors import UserAlreadyApprovedError
from luxkontor.backoffice.forms import read_form
from luxkontor.backoffice.listing import ListQuery, read_list_page
from luxkontor.backoffice.rendering import redirect_with_flash, render_staff_page
from luxkontor.database import DatabaseSession
from luxkontor.dependencies import PathId
from luxkontor.schemas import ApiModel

COMPANY_CHOICE_COUNT = 5

router = APIRouter()


class ApprovalForm(ApiModel):
    company_id: UUID


def redirect_to_customer(request: Request, user_id: UUID, flash_name: str) -> Response:
    return redirect_with_flash(request, f"/backoffice/customers/{user_id}", flash_name)


@router.get("/customers")
async def show_customers(
    request: Request, session: DatabaseSession, query: Annotated[CustomerQuery, Query()]
) -> Response:
    page = await read_list_page(session, select_customers(query), query.page)
    return render_staff_page(request, "customers/list.html", {"query": query, "page": page, "statuses": ApprovalStatus})


@router.get("/customers/{id}")
async def show_customer(
    request: Request, session: DatabaseSession, user_id: PathId, query: Annotated[ListQuery, Query()]
) -> Response:
    user, status = await get_verified_user(session, user_id)
    statement = select_company_choices(user, query.search)
    page = await read_list_page(session, statement, query.page, page_size=COMPANY_CHOICE_COUNT)
    context = {"user": user, "status": status, "query": query, "page": page}
    return render_staff_page(request, "customers/detail.html", context)


@router.post("/customers/{id}/approve")
async def submit_approval(request: Request, session: DatabaseSession, user_id: PathId) -> Response:
    _, status = await get_verified_user(session, user_id)
    fields, _ = await read_form(request, ApprovalForm)
    if fields is None:
        return redirect_to_customer(request, user_id, "company_required_error")
    await approve_user(session, user_id=user_id, company_id=fields.company_id)
    flash_name = "company_changed" if status is ApprovalStatus.APPROVED else "user_approved"
    return redirect_to_customer(request, user_id, flash_name)


@router.post("/customers/{id}/reject")
async def submit_rejection(request: Request, session: DatabaseSession, user_id: PathId) -> Response:
    user, _ = await get_verified_user(session, user_id)
    try:
        await reject_user(session, user.id)
    except UserAlreadyApprovedError:
        return redirect_to_customer(request, user_id, "already_approved_error")
    return redirect_to_customer(request, user_id, "user_rejected")


@router.post("/customers/{id}/withdraw")
async def submit_withdrawal(request: Request, session: DatabaseSession, user_id: PathId) -> Response:
    await withdraw_approval(session, user_id)
    return redirect_to_customer(request, user_id, "approval_withdrawn")
