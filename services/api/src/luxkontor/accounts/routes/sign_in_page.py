from typing import Annotated
from urllib.parse import urlencode, urlsplit

from fastapi import APIRouter, Depends, Form, Query, Request, Response
from fastapi.responses import RedirectResponse
from pydantic import StringConstraints

from luxkontor.accounts.authorization_codes import create_authorization_code
from luxkontor.accounts.service import find_user_by_credentials
from luxkontor.database import DatabaseSession
from luxkontor.dependencies import AppSettings
from luxkontor.errors import ApiError
from luxkontor.pages.csrf import verify_csrf_token
from luxkontor.pages.rendering import render_page
from luxkontor.schemas import ApiModel, limit_text

router = APIRouter(include_in_schema=False)


class AuthorizationQuery(ApiModel):
    redirect_uri: Annotated[str, limit_text(500)]
    code_challenge: Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{43}$")]
    state: Annotated[str, limit_text(128)]


class SignInForm(ApiModel):
    email: Annotated[str, limit_text(254)]
    password: Annotated[str, StringConstraints(max_length=256)]


async def validate_authorization(
    settings: AppSettings, query: Annotated[AuthorizationQuery, Query()]
) -> AuthorizationQuery:
    if query.redirect_uri not in settings.auth_redirect_uris:
        raise ApiError(f"redirectUri {query.redirect_uri!r} is not in AUTH_REDIRECT_URIS")
    return query


Authorization = Annotated[AuthorizationQuery, Depends(validate_authorization)]


def render_sign_in_page(request: Request, authorization: AuthorizationQuery, rejected_email: str | None) -> Response:
    redirect_uri = urlsplit(authorization.redirect_uri)
    return render_page(
        request,
        "accounts/templates/sign_in.html",
        {"rejected_email": rejected_email},
        status_code=200 if rejected_email is None else 400,
        form_redirect_sources=[f"{redirect_uri.scheme}:"],
    )


@router.get("/auth/sign-in")
async def show_sign_in_page(request: Request, authorization: Authorization) -> Response:
    return render_sign_in_page(request, authorization, rejected_email=None)


@router.post("/auth/sign-in", dependencies=[Depends(verify_csrf_token)])
async def submit_sign_in_form(
    request: Request, session: DatabaseSession, authorization: Authorization, form: Annotated[SignInForm, Form()]
) -> Response:
    user = await find_user_by_credentials(session, email=form.email, password=form.password)
    if user is None:
        return render_sign_in_page(request, authorization, rejected_email=form.email)
    code = create_authorization_code(session, user_id=user.id, code_challenge=authorization.code_challenge)
    query = urlencode({"code": code, "state": authorization.state})
    return RedirectResponse(f"{authorization.redirect_uri}?{query}", status_code=303)
