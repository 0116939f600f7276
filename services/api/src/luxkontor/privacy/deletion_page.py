"""Account deletion in a browser, for a user who no longer has the app."""

from fastapi import APIRouter, Depends, Request, Response

from luxkontor.accounts.forms import DeletionForm
from luxkontor.accounts.rate_limits import SIGN_IN_LIMIT, ClientRateLimiter
from luxkontor.accounts.rendering import render_account_page
from luxkontor.accounts.service import authenticate_user
from luxkontor.database import DatabaseSession
from luxkontor.errors import ApiError
from luxkontor.pages.csrf import verify_csrf_token
from luxkontor.pages.forms import parse_form
from luxkontor.pages.rendering import render_page
from luxkontor.privacy.deletion import delete_user_data

DELETION_TEMPLATE = "privacy/templates/delete_account.html"

router = APIRouter(include_in_schema=False)


@router.get("/account/delete")
async def show_deletion_page(request: Request) -> Response:
    return await render_account_page(request, DELETION_TEMPLATE)


@router.post("/account/delete", dependencies=[Depends(verify_csrf_token)])
async def submit_deletion_form(request: Request, session: DatabaseSession, rate_limiter: ClientRateLimiter) -> Response:
    try:
        form = await parse_form(request, DeletionForm)
        await rate_limiter.record_attempt(SIGN_IN_LIMIT, form.email)
        user = await authenticate_user(session, email=form.email, password=form.password)
    except ApiError as error:
        return await render_account_page(request, DELETION_TEMPLATE, error=error)

    await delete_user_data(session, user.id)
    await rate_limiter.record_success(session, SIGN_IN_LIMIT, form.email)
    return render_page(request, "privacy/templates/account_deleted.html")
