"""Cookie sessions of staff members."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.backoffice.models import StaffMember, StaffSession
from luxkontor.database import get_current_time
from luxkontor.tokens import generate_token, hash_token

SESSION_COOKIE_NAME = "staff_session"
SESSION_LIFETIME = timedelta(hours=12)


async def create_staff_session(session: AsyncSession, staff_member_id: UUID) -> str:
    """Delete expired sessions, start a new one and return the value of its cookie."""
    current_time = get_current_time()
    await session.execute(delete(StaffSession).where(StaffSession.expires_at <= current_time))
    token = generate_token()
    expires_at = current_time + SESSION_LIFETIME
    session.add(StaffSession(token_hash=hash_token(token), staff_member_id=staff_member_id, expires_at=expires_at))
    return token


async def find_staff_member_by_token(session: AsyncSession, token: str) -> StaffMember | None:
    return await session.scalar(
        select(StaffMember)
        .join(StaffSession)
        .where(StaffSession.token_hash == hash_token(token), StaffSession.expires_at > get_current_time())
    )


async def end_staff_session(session: AsyncSession, token: str) -> None:
    await session.execute(delete(StaffSession).where(StaffSession.token_hash == hash_token(token)))
