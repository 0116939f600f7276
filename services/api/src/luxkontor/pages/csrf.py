"""CSRF protection: each form submits a keyed hash of a random cookie."""

import hmac

from fastapi import Request, Response

from luxkontor.errors import ApiError
from luxkontor.pages.cookies import set_cookie
from luxkontor.tokens import TOKEN_PATTERN, derive_token, generate_token

CSRF_COOKIE_NAME = "csrf"
CSRF_FIELD_NAME = "csrfToken"


class InvalidCsrfTokenError(ApiError):
    status_code = 403
    code = "invalid_csrf_token"


def get_csrf_cookie(request: Request) -> str:
    cookie_value = request.cookies.get(CSRF_COOKIE_NAME, "")
    return cookie_value if TOKEN_PATTERN.fullmatch(cookie_value) else generate_token()


def set_csrf_cookie(request: Request, response: Response, cookie_value: str) -> None:
    set_cookie(request, response, CSRF_COOKIE_NAME, cookie_value)


def create_csrf_token(request: Request, cookie_value: str) -> str:
    return derive_token(request.app.state.settings.secret_key, purpose="csrf", value=cookie_value)


async def verify_csrf_token(request: Request) -> None:
    """Dependency of every route that receives a form."""
    # A sibling subdomain can overwrite the cookie with one whose token it knows.
    if (fetch_site := request.headers.get("sec-fetch-site")) in ("same-site", "cross-site"):
        raise InvalidCsrfTokenError(f"Sec-Fetch-Site must be same-origin, got {fetch_site}")
    submitted_token = str((await request.form()).get(CSRF_FIELD_NAME, ""))
    expected_token = create_csrf_token(request, get_csrf_cookie(request))
    if not hmac.compare_digest(submitted_token.encode(), expected_token.encode()):
        raise InvalidCsrfTokenError(f"form field {CSRF_FIELD_NAME} does not match the {CSRF_COOKIE_NAME} cookie")
