"""The page of a mailed link. Only submitting its form uses up the link, so a mail scanner's GET changes nothing."""

from fastapi import APIRouter, Depends, Request, Response
from fastapi.responses import RedirectResponse

from luxkontor.accounts.authorization import Authorization, OptionalAuthorization, create_app_url
from luxkontor.accounts.errors import InvalidLinkError
from luxkontor.accounts.forms import MIN_PASSWORD_LENGTH, NewPasswordForm
from luxkontor.accounts.links import (
    PASSWORD_RESET_PATH,
    VERIFICATION_PATH,
    find_link_user,
    lock_link_user,
    redeem_link,
)
from luxkontor.accounts.models import User
from luxkontor.accounts.rate_limits import LINK_REQUEST_LIMIT, SIGN_IN_LIMIT, ClientRateLimiter
from luxkontor.accounts.rendering import render_account_page
from luxkontor.accounts.routes.link_request_pages import CHALLENGE_COOKIE_NAME
from luxkontor.database import DatabaseSession
from luxkontor.pages.csrf import verify_csrf_token
from luxkontor.pages.forms import InvalidFormError, parse_form

router = APIRouter(include_in_schema=False)


@router.get(VERIFICATION_PATH)
@router.get(PASSWORD_RESET_PATH)
async def show_link_page(
    request: Request, session: DatabaseSession, authorization: OptionalAuthorization, token: str = ""
) -> Response:
    user = await find_link_user(session, token)
    if user is None:
        return await _render_invalid_link_page(request, authorization)
    return await _render_password_form(request, authorization, user)


@router.post(VERIFICATION_PATH, dependencies=[Depends(verify_csrf_token)])
@router.post(PASSWORD_RESET_PATH, dependencies=[Depends(verify_csrf_token)])
async def submit_password_form(
    request: Request,
    session: DatabaseSession,
    rate_limiter: ClientRateLimiter,
    authorization: OptionalAuthorization,
    token: str = "",
) -> Response:
    user = await lock_link_user(session, token)
    if user is None:
        return await _render_invalid_link_page(request, authorization)
    try:
        form = await parse_form(request, NewPasswordForm)
    except InvalidFormError as error:
        return await _render_password_form(request, authorization, user, error)

    is_registration = user.email_verified_at is None
    await redeem_link(session, user, form.password)
    await rate_limiter.record_success(session, LINK_REQUEST_LIMIT, user.email)
    await rate_limiter.record_success(session, SIGN_IN_LIMIT, user.email)

    app_url = None
    if authorization:
        app_url = create_app_url(session, authorization, user.id)
        if request.cookies.get(CHALLENGE_COOKIE_NAME) == authorization.code_challenge:
            return RedirectResponse(app_url, status_code=303)
    return await render_account_page(
        request, "accounts/templates/password_saved.html", is_registration=is_registration, app_url=app_url
    )


async def _render_password_form(
    request: Request, authorization: Authorization | None, user: User, error: InvalidFormError | None = None
) -> Response:
    template_name = "accounts/templates/set_password.html"
    return await render_account_page(
        request, template_name, authorization, error=error, user=user, min_length=MIN_PASSWORD_LENGTH
    )


async def _render_invalid_link_page(request: Request, authorization: Authorization | None) -> Response:
    error = InvalidLinkError("token is unknown, used or expired")
    return await render_account_page(request, "accounts/templates/link_invalid.html", authorization, error=error)
