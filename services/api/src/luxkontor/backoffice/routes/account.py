from typing import Annotated

from fastapi import APIRouter, Request, Response
from fastapi.responses import RedirectResponse
from pydantic import Field

from luxkontor.accounts.forms import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, NewPasswordForm
from luxkontor.accounts.rate_limits import ClientRateLimiter
from luxkontor.backoffice.dependencies import CurrentStaff
from luxkontor.backoffice.forms import FormState, read_form
from luxkontor.backoffice.rendering import redirect_with_flash, render_form_page
from luxkontor.backoffice.routes.sign_in import SIGN_IN_PATH, check_staff_credentials, sign_in_browser
from luxkontor.backoffice.staff import set_staff_password
from luxkontor.backoffice.staff_sessions import SESSION_COOKIE_NAME, end_staff_session
from luxkontor.database import DatabaseSession

router = APIRouter()


class PasswordChangeForm(NewPasswordForm):
    current_password: Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH)]


def render_account_page(request: Request, errors: dict[str, str]) -> Response:
    return render_form_page(request, "account.html", FormState(errors=errors), {"min_length": MIN_PASSWORD_LENGTH})


@router.get("/account")
async def show_staff_account(request: Request) -> Response:
    return render_account_page(request, errors={})


@router.post("/account")
async def submit_staff_password(
    request: Request, session: DatabaseSession, rate_limiter: ClientRateLimiter, staff_member: CurrentStaff
) -> Response:
    fields, form = await read_form(request, PasswordChangeForm)
    if fields is None:
        return render_account_page(request, form.errors)
    if not await check_staff_credentials(session, rate_limiter, staff_member.email, fields.current_password):
        form.set_error(request, "currentPassword", "error_wrong_password")
        return render_account_page(request, form.errors)
    await set_staff_password(session, email=staff_member.email, password=fields.password)
    response = redirect_with_flash(request, request.url.path, "password_changed")
    await sign_in_browser(request, response, session, staff_member)
    return response


@router.post("/sign-out")
async def sign_out_staff_member(request: Request, session: DatabaseSession) -> Response:
    await end_staff_session(session, request.cookies[SESSION_COOKIE_NAME])
    response = RedirectResponse(SIGN_IN_PATH, status_code=303)
    response.delete_cookie(SESSION_COOKIE_NAME)
    return response
