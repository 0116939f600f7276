from datetime import timedelta

from sqlalchemy import delete, exists

from luxkontor.accounts.login_sessions import end_login_sessions
from luxkontor.accounts.models import (
    AccountLink,
    AuthorizationCode,
    DeletedAccountToken,
    LoginSession,
    RateLimitCounter,
    User,
)
from luxkontor.database import SessionFactory, get_current_time

UNVERIFIED_ACCOUNT_LIFETIME = timedelta(days=7)


async def delete_expired_account_data(session_factory: SessionFactory) -> None:
    current_time = get_current_time()
    async with session_factory.begin() as session:
        await end_login_sessions(session, LoginSession.expires_at <= current_time)

    statements = [
        delete(AuthorizationCode).where(AuthorizationCode.expires_at <= current_time),
        delete(AccountLink).where(AccountLink.expires_at <= current_time),
        delete(DeletedAccountToken).where(DeletedAccountToken.expires_at <= current_time),
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= current_time),
        delete(User).where(
            User.email_verified_at.is_(None),
            User.created_at <= current_time - UNVERIFIED_ACCOUNT_LIFETIME,
            ~exists().where(AccountLink.user_id == User.id),
        ),
    ]
    # One transaction per table, because requests lock these tables in other orders.
    for statement in statements:
        async with session_factory.begin() as session:
            await session.execute(statement)
