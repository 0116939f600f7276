from fastapi import APIRouter, Depends, Request, Response
from fastapi.responses import RedirectResponse

from luxkontor.accounts.authorization import RequiredAuthorization, create_app_url
from luxkontor.accounts.forms import CredentialsForm
from luxkontor.accounts.rate_limits import SIGN_IN_LIMIT, ClientRateLimiter
from luxkontor.accounts.rendering import render_account_page
from luxkontor.accounts.service import authenticate_user, lock_password
from luxkontor.database import DatabaseSession
from luxkontor.errors import ApiError
from luxkontor.pages.csrf import verify_csrf_token
from luxkontor.pages.forms import parse_form

SIGN_IN_TEMPLATE = "accounts/templates/sign_in.html"

router = APIRouter(include_in_schema=False)


@router.get("/auth/sign-in")
async def show_sign_in_page(request: Request, authorization: RequiredAuthorization) -> Response:
    return await render_account_page(request, SIGN_IN_TEMPLATE, authorization)


@router.post("/auth/sign-in", dependencies=[Depends(verify_csrf_token)])
async def submit_sign_in_form(
    request: Request, session: DatabaseSession, rate_limiter: ClientRateLimiter, authorization: RequiredAuthorization
) -> Response:
    try:
        form = await parse_form(request, CredentialsForm)
        await rate_limiter.record_attempt(SIGN_IN_LIMIT, form.email)
        user = await authenticate_user(session, email=form.email, password=form.password)
        await lock_password(session, user)
    except ApiError as error:
        return await render_account_page(request, SIGN_IN_TEMPLATE, authorization, error=error)

    await rate_limiter.record_success(session, SIGN_IN_LIMIT, user.email)
    return RedirectResponse(create_app_url(session, authorization, user.id), status_code=303)
