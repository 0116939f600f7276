"""Fixed-window rate limits per email address and per client, counted in PostgreSQL so that all processes share them."""

from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from pydantic import SecretStr
from sqlalchemy import case, delete, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.errors import TooManyAttemptsError
from luxkontor.accounts.models import RateLimitCounter
from luxkontor.accounts.service import normalize_email
from luxkontor.database import DatabaseSessionFactory, SessionFactory, get_current_time
from luxkontor.dependencies import AppSettings
from luxkontor.tokens import derive_token


@dataclass(frozen=True, kw_only=True)
class RateLimit:
    name: str
    window: timedelta = timedelta(minutes=15)
    max_attempts_per_email: int = 10
    max_attempts_per_client: int = 100


SIGN_IN_LIMIT = RateLimit(name="sign_in")
LINK_REQUEST_LIMIT = RateLimit(name="link_request", max_attempts_per_email=3)


@dataclass(frozen=True)
class RateLimiter:
    session_factory: SessionFactory
    secret_key: SecretStr
    client_host: str

    async def record_attempt(self, limit: RateLimit, email: str | None = None) -> None:
        """Count an attempt, or raise TooManyAttemptsError. Counting comes first, so parallel requests gain nothing.

        The count commits in its own transaction. Call this before the request's session runs its first statement:
        requests that each hold one connection while they wait for a second one would exhaust the pool.
        """
        async with self.session_factory.begin() as session:
            await _increment_counter(session, limit, self._derive_client_key(limit), limit.max_attempts_per_client)
            if email is not None:
                email_key = self._derive_email_key(limit, email)
                await _increment_counter(session, limit, email_key, limit.max_attempts_per_email)

    async def record_user_action(self, session: AsyncSession, limit: RateLimit, email: str) -> None:
        """Count an action of a signed-in user in the request's transaction, or raise TooManyAttemptsError."""
        await _increment_counter(session, limit, self._derive_email_key(limit, email), limit.max_attempts_per_email)

    async def record_success(self, session: AsyncSession, limit: RateLimit, email: str) -> None:
        """Subtract the client's attempt and reset the count of email, in the request's transaction."""
        await session.execute(
            update(RateLimitCounter)
            .where(RateLimitCounter.key == self._derive_client_key(limit))
            .values(attempt_count=func.greatest(RateLimitCounter.attempt_count - 1, 0))
        )
        email_key = self._derive_email_key(limit, email)
        await session.execute(delete(RateLimitCounter).where(RateLimitCounter.key == email_key))

    def _derive_client_key(self, limit: RateLimit) -> str:
        network = get_client_network(self.client_host)
        return derive_token(self.secret_key, purpose=f"rate_limit:{limit.name}:client", value=network)

    def _derive_email_key(self, limit: RateLimit, email: str) -> str:
        return derive_token(self.secret_key, purpose=f"rate_limit:{limit.name}:email", value=normalize_email(email))


def get_client_network(client_host: str) -> str:
    """Return the /64 network of an IPv6 address, because one subscriber controls all of it, or else the address."""
    try:
        address = IPv6Address(client_host)
    except ValueError:
        return client_host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


async def _increment_counter(session: AsyncSession, limit: RateLimit, key: str, max_attempt_count: int) -> None:
    current_time = get_current_time()
    window_end = current_time + limit.window
    is_expired = RateLimitCounter.expires_at <= current_time
    result = await session.execute(
        insert(RateLimitCounter)
        .values(key=key, attempt_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.attempt_count)
    )
    if result.scalar_one() > max_attempt_count:
        raise TooManyAttemptsError(f"{limit.name} allows {max_attempt_count} attempts per {limit.window}")


async def create_rate_limiter(
    request: Request, session_factory: DatabaseSessionFactory, settings: AppSettings
) -> RateLimiter:
    return RateLimiter(session_factory, settings.secret_key, request.client.host if request.client else "")


ClientRateLimiter = Annotated[RateLimiter, Depends(create_rate_limiter)]
