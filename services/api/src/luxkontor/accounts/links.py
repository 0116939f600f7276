"""Mailed links. A password is only ever set through one, so registering another person's address gains nothing."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.login_sessions import end_login_sessions
from luxkontor.accounts.models import AccountLink, AuthorizationCode, LoginSession, User
from luxkontor.accounts.passwords import hash_password
from luxkontor.database import get_current_time
from luxkontor.tokens import generate_token, hash_token

VERIFICATION_PATH = "/auth/verify-email"
PASSWORD_RESET_PATH = "/auth/reset-password"


def create_link_token(session: AsyncSession, user_id: UUID, lifetime: timedelta) -> str:
    token = generate_token()
    session.add(AccountLink(token_hash=hash_token(token), user_id=user_id, expires_at=get_current_time() + lifetime))
    return token


async def revoke_links(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(AccountLink).where(AccountLink.user_id == user_id))


async def find_link_user(session: AsyncSession, token: str) -> User | None:
    """Return None when the link is unknown, used or expired."""
    return await session.scalar(
        select(User)
        .join(AccountLink, AccountLink.user_id == User.id)
        .where(AccountLink.token_hash == hash_token(token), AccountLink.expires_at > get_current_time())
    )


async def lock_link_user(session: AsyncSession, token: str) -> User | None:
    """Like find_link_user, but first wait for a concurrent request that may be using the link."""
    user_ids = select(AccountLink.user_id).where(AccountLink.token_hash == hash_token(token))
    await session.execute(select(User.id).where(User.id.in_(user_ids)).with_for_update(key_share=True))
    return await find_link_user(session, token)


async def redeem_link(session: AsyncSession, user: User, password: str) -> None:
    """Verify the address, set the password, and revoke every link, code and login session of the locked user."""
    user.password_hash = await hash_password(password)
    user.email_verified_at = user.email_verified_at or get_current_time()
    await revoke_links(session, user.id)
    # Codes come before sessions, so that the session of a concurrently redeemed code is ended too.
    await session.execute(delete(AuthorizationCode).where(AuthorizationCode.user_id == user.id))
    await end_login_sessions(session, LoginSession.user_id == user.id)
