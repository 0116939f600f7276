from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request, Response

from luxkontor.accounts.addresses import list_company_addresses
from luxkontor.accounts.models import Company, User
from luxkontor.backoffice.approvals import approve_user
from luxkontor.backoffice.companies import (
    CompanyFields,
    get_company,
    list_price_list_ids,
    save_company,
    select_companies,
)
from luxkontor.backoffice.customers import get_verified_user, list_company_users
from luxkontor.backoffice.errors import DuplicateValueError
from luxkontor.backoffice.forms import FormState, read_form
from luxkontor.backoffice.listing import ListQuery, read_list_page
from luxkontor.backoffice.rendering import redirect_with_flash, render_form_page, render_staff_page
from luxkontor.backoffice.routes.customers import redirect_to_customer
from luxkontor.database import DatabaseSession
from luxkontor.dependencies import PathId
from luxkontor.localization import format_number
from luxkontor.pages.rendering import get_page_language

DEFAULT_VAT_PERCENT = "19"

router = APIRouter()


async def find_user_to_approve(
    session: DatabaseSession, user_id: Annotated[UUID | None, Query(alias="userId")] = None
) -> User | None:
    if user_id is None:
        return None
    user, _ = await get_verified_user(session, user_id)
    return user


UserToApprove = Annotated[User | None, Depends(find_user_to_approve)]


async def save_company_form(request: Request, session: DatabaseSession, company: Company) -> FormState:
    """Save the submitted fields to company, unless the returned state has errors."""
    fields, form = await read_form(request, CompanyFields)
    if fields is not None:
        try:
            await save_company(session, company, fields)
        except DuplicateValueError:
            form.set_error(request, "customerNumber", "error_duplicate_customer_number")
    return form


async def render_new_company_page(
    request: Request, session: DatabaseSession, user: User | None, form: FormState
) -> Response:
    context = {"user": user, "price_list_ids": await list_price_list_ids(session)}
    return render_form_page(request, "companies/new.html", form, context)


async def render_company_page(
    request: Request, session: DatabaseSession, company_id: UUID, form: FormState
) -> Response:
    context = {
        "company": await get_company(session, company_id),
        "price_list_ids": await list_price_list_ids(session),
        "users": await list_company_users(session, company_id),
        "addresses": await list_company_addresses(session, company_id),
    }
    return render_form_page(request, "companies/detail.html", form, context)


@router.get("/companies")
async def show_companies(request: Request, session: DatabaseSession, query: Annotated[ListQuery, Query()]) -> Response:
    page = await read_list_page(session, select_companies(query.search), query.page)
    return render_staff_page(request, "companies/list.html", {"query": query, "page": page})


@router.get("/companies/new")
async def show_new_company(request: Request, session: DatabaseSession, user: UserToApprove) -> Response:
    values: dict[str, object] = {"vatPercent": DEFAULT_VAT_PERCENT}
    if user is not None:
        values |= {"name": user.requested_company_name, "customerNumber": user.requested_customer_number}
    return await render_new_company_page(request, session, user, FormState(values))


@router.post("/companies/new")
async def submit_new_company(request: Request, session: DatabaseSession, user: UserToApprove) -> Response:
    company = Company()
    form = await save_company_form(request, session, company)
    if form.errors:
        return await render_new_company_page(request, session, user, form)
    if user is None:
        return redirect_with_flash(request, f"/backoffice/companies/{company.id}", "company_saved")
    await approve_user(session, user_id=user.id, company_id=company.id)
    return redirect_to_customer(request, user.id, "user_approved")


@router.get("/companies/{id}")
async def show_company(request: Request, session: DatabaseSession, company_id: PathId) -> Response:
    company = await get_company(session, company_id)
    values = {
        "name": company.name,
        "customerNumber": company.customer_number,
        "priceListId": company.price_list_id,
        "vatPercent": format_number(get_page_language(request), company.vat_rate * 100),
        "invoiceAllowed": company.invoice_allowed,
    }
    return await render_company_page(request, session, company_id, FormState(values))


@router.post("/companies/{id}")
async def submit_company(request: Request, session: DatabaseSession, company_id: PathId) -> Response:
    form = await save_company_form(request, session, await get_company(session, company_id))
    if form.errors:
        return await render_company_page(request, session, company_id, form)
    return redirect_with_flash(request, request.url.path, "company_saved")
