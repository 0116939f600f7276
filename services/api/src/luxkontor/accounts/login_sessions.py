"""Login sessions: a short-lived JWT and a rotating refresh token."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import ColumnElement, bindparam, delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from luxkontor.accounts.errors import InvalidRefreshTokenError
from luxkontor.accounts.models import DeletedAccountToken, LoginSession, User
from luxkontor.accounts.schemas import TokenPair
from luxkontor.database import get_current_time
from luxkontor.errors import UnauthorizedError
from luxkontor.realtime.events import ChangeEvent, publish_events
from luxkontor.tokens import derive_token, generate_token, hash_token

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
# Counted from the last refresh.
LOGIN_SESSION_LIFETIME = timedelta(days=90)
JWT_ALGORITHM = "HS256"

SESSION_USER_STATEMENT = (
    select(User)
    .join(LoginSession, LoginSession.user_id == User.id)
    .where(LoginSession.id == bindparam("login_session_id"), LoginSession.expires_at > bindparam("current_time"))
    .options(joinedload(User.company))
)


@dataclass(frozen=True)
class Login:
    """An authenticated request's login session and its user, with the company loaded."""

    login_session_id: UUID
    user: User


async def create_login_session(session: AsyncSession, secret_key: SecretStr, user_id: UUID) -> TokenPair:
    refresh_token = generate_token()
    login_session = LoginSession(
        user_id=user_id,
        refresh_token_hash=hash_token(refresh_token),
        expires_at=get_current_time() + LOGIN_SESSION_LIFETIME,
    )
    session.add(login_session)
    await session.flush()
    return TokenPair(access_token=_encode_access_token(secret_key, login_session), refresh_token=refresh_token)


async def refresh_login_session(session: AsyncSession, secret_key: SecretStr, refresh_token: str) -> TokenPair:
    """Exchange refresh_token for its successor.

    A token stays valid until its successor is used and always yields the same successor, so a lost response or two
    concurrent refreshes sign nobody out.
    """
    login_session = await session.scalar(
        select(LoginSession)
        .where(match_refresh_token(refresh_token), LoginSession.expires_at > get_current_time())
        .with_for_update()
    )
    if login_session is None:
        deleted_account_token = await session.get(DeletedAccountToken, hash_token(refresh_token))
        raise InvalidRefreshTokenError(is_account_deleted=deleted_account_token is not None)

    successor = derive_token(secret_key, purpose="refresh", value=refresh_token)
    login_session.previous_refresh_token_hash = hash_token(refresh_token)
    login_session.refresh_token_hash = hash_token(successor)
    login_session.expires_at = get_current_time() + LOGIN_SESSION_LIFETIME
    return TokenPair(access_token=_encode_access_token(secret_key, login_session), refresh_token=successor)


def match_refresh_token(refresh_token: str) -> ColumnElement[bool]:
    token_hash = hash_token(refresh_token)
    return or_(LoginSession.refresh_token_hash == token_hash, LoginSession.previous_refresh_token_hash == token_hash)


async def end_login_sessions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the login sessions that match condition and make their open sockets check their session."""
    login_session_ids = await session.scalars(delete(LoginSession).where(condition).returning(LoginSession.id))
    event = ChangeEvent(type="account_changed")
    await publish_events(session, [(login_session_id, event) for login_session_id in login_session_ids])


async def end_deleted_user_sessions(session: AsyncSession, user_id: UUID) -> None:
    """End the login sessions of user_id so that their next refresh reports the deletion of the account."""
    condition = LoginSession.user_id == user_id
    login_sessions = await session.scalars(select(LoginSession).where(condition).with_for_update())
    expires_at = get_current_time() + LOGIN_SESSION_LIFETIME
    for login_session in login_sessions:
        for token_hash in (login_session.refresh_token_hash, login_session.previous_refresh_token_hash):
            if token_hash is not None:
                session.add(DeletedAccountToken(refresh_token_hash=token_hash, expires_at=expires_at))
    await end_login_sessions(session, condition)


async def get_login(session: AsyncSession, login_session_id: UUID) -> Login:
    parameters = {"login_session_id": login_session_id, "current_time": get_current_time()}
    user = await session.scalar(SESSION_USER_STATEMENT, parameters)
    if user is None:
        raise UnauthorizedError("the login session of the access token has ended")
    return Login(login_session_id, user)


async def authenticate_access_token(session: AsyncSession, secret_key: SecretStr, access_token: str) -> Login:
    """Read the session and the user on every call, so that a revocation takes effect on the next request."""
    try:
        claims = jwt.decode(
            access_token, secret_key.get_secret_value(), [JWT_ALGORITHM], options={"require": ["exp", "sid"]}
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError("the access token is invalid or expired") from None
    return await get_login(session, UUID(claims["sid"]))


def _encode_access_token(secret_key: SecretStr, login_session: LoginSession) -> str:
    claims = {
        "sub": str(login_session.user_id),
        "sid": str(login_session.id),
        "exp": get_current_time() + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, secret_key.get_secret_value(), JWT_ALGORITHM)
