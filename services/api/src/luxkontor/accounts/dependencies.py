"""The access rules of the app's routes. A route without one of these dependencies is public."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from luxkontor.accounts.errors import ApprovalRequiredError
from luxkontor.accounts.login_sessions import Login, authenticate_access_token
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


async def require_login(session: DatabaseSession, settings: AppSettings, credentials: BearerCredentials) -> Login:
    if credentials is None:
        raise UnauthorizedError("the Authorization header must hold a bearer token")
    return await authenticate_access_token(session, settings.secret_key, credentials.credentials)


CurrentLogin = Annotated[Login, Depends(require_login)]


async def require_user(login: CurrentLogin) -> User:
    return login.user


async def require_customer(login: CurrentLogin) -> Customer:
    if login.user.company is None:
        raise ApprovalRequiredError(f"role must be customer, got {login.user.role}")
    return Customer(login.user, login.user.company)


async def find_user(session: DatabaseSession, settings: AppSettings, credentials: BearerCredentials) -> User | None:
    """Return None for a guest. An invalid token is refused, so that a user is never mistaken for a guest."""
    return (await require_login(session, settings, credentials)).user if credentials else None


OptionalUser = Annotated[User | None, Depends(find_user)]
CurrentUser = Annotated[User, Depends(require_user)]
CurrentCustomer = Annotated[Customer, Depends(require_customer)]
