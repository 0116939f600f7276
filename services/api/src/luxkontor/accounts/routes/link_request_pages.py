"""The pages that request a mailed link: registration and forgotten password."""

from fastapi import APIRouter, Depends, Request, Response
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.authorization import Authorization, OptionalAuthorization
from luxkontor.accounts.forms import EmailForm, RegistrationForm
from luxkontor.accounts.link_requests import VERIFICATION_MAIL, LinkRequest, enqueue_link_request
from luxkontor.accounts.rate_limits import LINK_REQUEST_LIMIT, ClientRateLimiter, RateLimiter
from luxkontor.accounts.rendering import render_account_page
from luxkontor.database import DatabaseSession
from luxkontor.errors import ApiError
from luxkontor.pages.cookies import set_cookie
from luxkontor.pages.csrf import verify_csrf_token
from luxkontor.pages.forms import parse_form
from luxkontor.pages.rendering import get_page_language

REGISTRATION_TEMPLATE = "accounts/templates/register.html"
FORGOT_PASSWORD_TEMPLATE = "accounts/templates/forgot_password.html"
# Tells the page of the mailed link that it is open on the device whose app requested it.
CHALLENGE_COOKIE_NAME = "code_challenge"

router = APIRouter(include_in_schema=False)


@router.get("/auth/register")
async def show_registration_page(request: Request, authorization: OptionalAuthorization) -> Response:
    return await render_account_page(request, REGISTRATION_TEMPLATE, authorization)


@router.post("/auth/register", dependencies=[Depends(verify_csrf_token)])
async def submit_registration_form(
    request: Request, session: DatabaseSession, rate_limiter: ClientRateLimiter, authorization: OptionalAuthorization
) -> Response:
    try:
        form = await parse_form(request, RegistrationForm)
        return await _request_link(request, session, rate_limiter, authorization, form)
    except ApiError as error:
        return await render_account_page(request, REGISTRATION_TEMPLATE, authorization, error=error)


@router.get("/auth/forgot-password")
async def show_forgot_password_page(request: Request, authorization: OptionalAuthorization) -> Response:
    return await render_account_page(request, FORGOT_PASSWORD_TEMPLATE, authorization)


@router.post("/auth/forgot-password", dependencies=[Depends(verify_csrf_token)])
async def submit_forgot_password_form(
    request: Request, session: DatabaseSession, rate_limiter: ClientRateLimiter, authorization: OptionalAuthorization
) -> Response:
    try:
        form = await parse_form(request, EmailForm)
        return await _request_link(request, session, rate_limiter, authorization, form)
    except ApiError as error:
        return await render_account_page(request, FORGOT_PASSWORD_TEMPLATE, authorization, error=error)


async def _request_link(
    request: Request,
    session: AsyncSession,
    rate_limiter: RateLimiter,
    authorization: Authorization | None,
    form: EmailForm,
) -> Response:
    await rate_limiter.record_attempt(LINK_REQUEST_LIMIT, form.email)
    link_request = LinkRequest(
        email=form.email,
        registration=form if isinstance(form, RegistrationForm) else None,
        authorization=authorization,
        language=get_page_language(request),
    )
    enqueue_link_request(session, link_request)

    response = await render_account_page(
        request, "accounts/templates/link_sent.html", authorization, link_request=link_request
    )
    if authorization:
        max_age = int(VERIFICATION_MAIL.lifetime.total_seconds())
        set_cookie(request, response, CHALLENGE_COOKIE_NAME, authorization.code_challenge, max_age=max_age)
    return response
