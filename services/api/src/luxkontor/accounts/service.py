from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.models import User, UserRole
from luxkontor.accounts.passwords import verify_password
from luxkontor.accounts.schemas import UserUpdate
from luxkontor.errors import NotFoundError
from luxkontor.realtime.events import ChangeEvent, publish_event


def normalize_email(email: str) -> str:
    return email.strip().lower()


async def get_user(session: AsyncSession, user_id: UUID) -> User:
    user = await session.get(User, user_id)
    if user is None:
        raise NotFoundError("user", user_id)
    return user


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).where(User.email == normalize_email(email)))


async def find_user_by_credentials(session: AsyncSession, *, email: str, password: str) -> User | None:
    user = await find_user_by_email(session, email)
    is_valid = await verify_password(password, user.password_hash if user else None)
    return user if is_valid else None


async def update_user(session: AsyncSession, user: User, changes: UserUpdate) -> None:
    for field_name, value in changes.model_dump(exclude_none=True, by_alias=False).items():
        setattr(user, field_name, value)
    await publish_event(session, user.id, ChangeEvent(type="account_changed"))


async def set_user_company(session: AsyncSession, user: User, company_id: UUID | None) -> None:
    """Approve the user as a customer of company_id, or withdraw the approval when company_id is None."""
    user.company_id = company_id
    user.role = UserRole.CUSTOMER if company_id else UserRole.PENDING
    user.rejected_at = None
    await publish_event(session, user.id, ChangeEvent(type="account_changed"))
