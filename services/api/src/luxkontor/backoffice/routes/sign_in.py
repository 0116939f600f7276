from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Depends, Form, Query, Request, Response
from fastapi.responses import RedirectResponse
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.errors import TooManyAttemptsError
from luxkontor.accounts.forms import CredentialsForm
from luxkontor.accounts.rate_limits import ClientRateLimiter, RateLimit, RateLimiter
from luxkontor.backoffice.models import StaffMember
from luxkontor.backoffice.staff import find_staff_member_by_credentials
from luxkontor.backoffice.staff_sessions import SESSION_COOKIE_NAME, create_staff_session
from luxkontor.database import DatabaseSession
from luxkontor.pages.cookies import set_cookie
from luxkontor.pages.csrf import verify_csrf_token
from luxkontor.pages.rendering import render_page

SIGN_IN_PATH = "/backoffice/sign-in"
START_PATH = "/backoffice/orders"
TEMPLATE_NAME = "backoffice/templates/sign_in.html"
SIGN_IN_LIMIT = RateLimit(name="staff_sign_in")

router = APIRouter(include_in_schema=False)


async def check_staff_credentials(
    session: AsyncSession, rate_limiter: RateLimiter, email: str, password: str
) -> StaffMember | None:
    """Return the staff member if password is correct. Raises TooManyAttemptsError past SIGN_IN_LIMIT."""
    await rate_limiter.record_attempt(SIGN_IN_LIMIT, email)
    staff_member = await find_staff_member_by_credentials(session, email=email, password=password)
    if staff_member is not None:
        await rate_limiter.record_success(session, SIGN_IN_LIMIT, email)
    return staff_member


async def sign_in_browser(
    request: Request, response: Response, session: AsyncSession, staff_member: StaffMember
) -> None:
    set_cookie(request, response, SESSION_COOKIE_NAME, await create_staff_session(session, staff_member.id))


async def redirect_to_staff_sign_in(request: Request, error: Exception) -> Response:
    """Handle StaffSignInRequiredError. A GET request is repeated after the sign-in."""
    if request.method != "GET":
        return RedirectResponse(SIGN_IN_PATH, status_code=303)
    next_path = f"{request.url.path}?{request.url.query}".removesuffix("?")
    return RedirectResponse(f"{SIGN_IN_PATH}?{urlencode({'next': next_path})}", status_code=303)


@router.get("/backoffice")
async def redirect_to_start_page() -> Response:
    return RedirectResponse(START_PATH, status_code=303)


@router.get(SIGN_IN_PATH)
async def show_staff_sign_in_page(request: Request) -> Response:
    return render_page(request, TEMPLATE_NAME, {"email": "", "error_key": None})


@router.post(SIGN_IN_PATH, dependencies=[Depends(verify_csrf_token)])
async def submit_staff_sign_in_form(
    request: Request,
    session: DatabaseSession,
    rate_limiter: ClientRateLimiter,
    form: Annotated[CredentialsForm, Form()],
    next_path: Annotated[str, Query(alias="next", max_length=2000)] = START_PATH,
) -> Response:
    try:
        staff_member = await check_staff_credentials(session, rate_limiter, form.email, form.password)
    except TooManyAttemptsError:
        context = {"email": form.email, "error_key": "backoffice.too_many_attempts"}
        return render_page(request, TEMPLATE_NAME, context, status_code=429)
    if staff_member is None:
        context = {"email": form.email, "error_key": "backoffice.invalid_credentials"}
        return render_page(request, TEMPLATE_NAME, context, status_code=400)
    response = RedirectResponse(next_path if next_path.startswith("/backoffice/") else START_PATH, status_code=303)
    await sign_in_browser(request, response, session, staff_member)
    return response
