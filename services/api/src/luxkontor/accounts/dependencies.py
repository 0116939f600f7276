"""The access rules of the app's routes. A route without one of these dependencies is public."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm.exc import StaleDataError

from luxkontor.accounts.errors import ApprovalRequiredError
from luxkontor.accounts.login_sessions import Login, authenticate_access_token, get_login
from luxkontor.accounts.models import Company, User
from luxkontor.database import DatabaseSession
from luxkontor.dependencies import AppSettings
from luxkontor.errors import UnauthorizedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(scheme_name="accessToken", auto_error=False))
]


@dataclass(frozen=True)
class Customer:
    """An approved user and the company that staff linked."""

    user: User
    company: Company


async def find_login(
    session: DatabaseSession, settings: AppSettings, credentials: BearerCredentials
) -> AsyncIterator[Login | None]:
    """Yield None for a guest. An invalid token is refused, so that a user is never mistaken for a guest."""
    if credentials is None:
        yield None
        return

    login = await authenticate_access_token(session, settings.secret_key, credentials.credentials)
    try:
        yield login
        await session.flush()
    except (IntegrityError, StaleDataError):
        # If the write failed because the account was deleted during the request, get_login raises a 401.
        await session.rollback()
        await get_login(session, login.login_session_id)
        raise


OptionalLogin = Annotated[Login | None, Depends(find_login, scope="function")]


async def require_login(login: OptionalLogin) -> Login:
    if login is None:
        raise UnauthorizedError("the Authorization header must hold a bearer token")
    return login


CurrentLogin = Annotated[Login, Depends(require_login)]


async def require_user(login: CurrentLogin) -> User:
    return login.user


async def require_customer(login: CurrentLogin) -> Customer:
    if login.user.company is None:
        raise ApprovalRequiredError(f"role must be customer, got {login.user.role}")
    return Customer(login.user, login.user.company)


async def find_user(login: OptionalLogin) -> User | None:
    return login.user if login else None


OptionalUser = Annotated[User | None, Depends(find_user)]
CurrentUser = Annotated[User, Depends(require_user)]
CurrentCustomer = Annotated[Customer, Depends(require_customer)]
