"""Staff accounts."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.passwords import verify_password
from luxkontor.accounts.service import normalize_email
from luxkontor.backoffice.models import StaffMember


async def find_staff_member(session: AsyncSession, email: str) -> StaffMember | None:
    return await session.scalar(select(StaffMember).where(StaffMember.email == normalize_email(email)))


async def find_staff_member_by_credentials(session: AsyncSession, *, email: str, password: str) -> StaffMember | None:
    staff_member = await find_staff_member(session, email)
    is_valid = await verify_password(password, staff_member.password_hash if staff_member else None)
    return staff_member if is_valid else None
