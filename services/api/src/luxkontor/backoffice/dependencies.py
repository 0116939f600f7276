"""The access rules of the staff pages and the ERP API."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from luxkontor.backoffice.api_keys import authenticate_api_key
from luxkontor.backoffice.errors import StaffSignInRequiredError
from luxkontor.backoffice.models import StaffMember
from luxkontor.backoffice.staff_sessions import SESSION_COOKIE_NAME, find_staff_member_by_token
from luxkontor.database import DatabaseSessionFactory
from luxkontor.errors import UnauthorizedError
from luxkontor.pages.csrf import verify_csrf_token

API_KEY_SCHEME = HTTPBearer(scheme_name="erpApiKey", description="A key from /backoffice/api-keys.", auto_error=False)


async def require_staff(request: Request, session_factory: DatabaseSessionFactory) -> StaffMember:
    """Authenticate the request, and then verify the CSRF token of every method except GET.

    FastAPI reads the body before any dependency when a route declares a Form or File parameter. An upload route
    therefore declares none and calls request.form().
    """
    # A separate transaction releases the connection before a slow upload is read.
    async with session_factory() as session:
        staff_member = await find_staff_member_by_token(session, request.cookies.get(SESSION_COOKIE_NAME, ""))
    if staff_member is None:
        raise StaffSignInRequiredError(f"cookie {SESSION_COOKIE_NAME} is missing, unknown or expired")
    if request.method != "GET":
        await verify_csrf_token(request)
    request.state.staff_member = staff_member
    return staff_member


CurrentStaff = Annotated[StaffMember, Depends(require_staff)]


async def require_api_key(
    session_factory: DatabaseSessionFactory,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(API_KEY_SCHEME)],
) -> None:
    if credentials is None:
        raise UnauthorizedError("the Authorization header must hold an API key as a bearer token")
    # In the request's transaction, the lock on the key's row would serialize the ERP's requests.
    async with session_factory.begin() as session:
        await authenticate_api_key(session, credentials.credentials)
