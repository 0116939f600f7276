"""The parameters with which the app opens the sign-in page. Every later page and mailed link carries them on."""

from typing import Annotated
from urllib.parse import urlencode, urlsplit
from uuid import UUID

from fastapi import Depends, Request
from fastapi.datastructures import URL
from fastapi.exceptions import RequestValidationError
from pydantic import StringConstraints, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.authorization_codes import create_authorization_code
from luxkontor.dependencies import AppSettings
from luxkontor.errors import ApiError
from luxkontor.localization import Language
from luxkontor.pages.rendering import LANGUAGE_PARAMETER
from luxkontor.schemas import ApiModel, limit_text


class Authorization(ApiModel):
    redirect_uri: Annotated[str, limit_text(500)]
    code_challenge: Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{43}$")]
    state: Annotated[str, limit_text(128)]


async def require_authorization(request: Request, settings: AppSettings) -> Authorization:
    try:
        authorization = Authorization.model_validate(dict(request.query_params))
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from None
    if authorization.redirect_uri not in settings.auth_redirect_uris:
        raise ApiError(f"redirectUri {authorization.redirect_uri!r} is not in AUTH_REDIRECT_URIS")
    return authorization


async def find_authorization(request: Request, settings: AppSettings) -> Authorization | None:
    """Return None for a page that was not reached from the app."""
    return await require_authorization(request, settings) if "redirectUri" in request.query_params else None


RequiredAuthorization = Annotated[Authorization, Depends(require_authorization)]
OptionalAuthorization = Annotated[Authorization | None, Depends(find_authorization)]


def build_page_query(authorization: Authorization | None, language: Language) -> str:
    return urlencode({**(authorization.model_dump() if authorization else {}), LANGUAGE_PARAMETER: language})


def create_app_url(session: AsyncSession, authorization: Authorization, user_id: UUID) -> str:
    """Create an authorization code and return the URL that hands it to the app."""
    code = create_authorization_code(session, user_id=user_id, code_challenge=authorization.code_challenge)
    return str(URL(authorization.redirect_uri).include_query_params(code=code, state=authorization.state))


def get_csp_source(authorization: Authorization) -> str:
    """Return the CSP source of the redirect URI. Not every browser matches the host of a custom scheme."""
    uri = urlsplit(authorization.redirect_uri)
    return f"{uri.scheme}://{uri.netloc}{uri.path}" if uri.scheme in ("http", "https") else f"{uri.scheme}:"
