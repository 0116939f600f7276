"""Staff accounts."""

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.passwords import hash_password, verify_password
from luxkontor.accounts.service import normalize_email
from luxkontor.backoffice.errors import DuplicateValueError
from luxkontor.backoffice.models import StaffMember, StaffSession
from luxkontor.errors import NotFoundError


async def find_staff_member(session: AsyncSession, email: str) -> StaffMember | None:
    return await session.scalar(select(StaffMember).where(StaffMember.email == normalize_email(email)))


async def get_staff_member(session: AsyncSession, email: str) -> StaffMember:
    staff_member = await find_staff_member(session, email)
    if staff_member is None:
        raise NotFoundError("staff account", email)
    return staff_member


async def find_staff_member_by_credentials(session: AsyncSession, *, email: str, password: str) -> StaffMember | None:
    staff_member = await find_staff_member(session, email)
    is_valid = await verify_password(password, staff_member.password_hash if staff_member else None)
    return staff_member if is_valid else None


async def create_staff_member(session: AsyncSession, *, email: str, password: str) -> None:
    if await find_staff_member(session, email):
        raise DuplicateValueError("email", email)
    session.add(StaffMember(email=normalize_email(email), password_hash=await hash_password(password)))


async def set_staff_password(session: AsyncSession, *, email: str, password: str) -> None:
    """Replace the password and end all sessions of the account."""
    staff_member = await get_staff_member(session, email)
    staff_member.password_hash = await hash_password(password)
    await session.execute(delete(StaffSession).where(StaffSession.staff_member_id == staff_member.id))


async def delete_staff_member(session: AsyncSession, *, email: str) -> None:
    await session.delete(await get_staff_member(session, email))


async def list_staff_emails(session: AsyncSession) -> list[str]:
    return list(await session.scalars(select(StaffMember.email).order_by(StaffMember.email)))
