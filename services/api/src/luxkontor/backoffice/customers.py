"""The users that staff see: those who have verified their email address."""

from collections.abc import Sequence
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Select, case, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from luxkontor.accounts.models import Company, User
from luxkontor.backoffice.listing import ListQuery, match_search
from luxkontor.errors import NotFoundError


class ApprovalStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


IS_VERIFIED = User.email_verified_at.is_not(None)
APPROVAL_STATUS = case(
    (User.company_id.is_not(None), ApprovalStatus.APPROVED.value),
    (User.rejected_at.is_not(None), ApprovalStatus.REJECTED.value),
    else_=ApprovalStatus.PENDING.value,
)
VERIFIED_USERS_STATEMENT = (
    select(User, APPROVAL_STATUS).outerjoin(User.company).options(contains_eager(User.company)).where(IS_VERIFIED)
)
SEARCH_COLUMNS = (User.display_name, User.email, User.requested_company_name, Company.name, Company.customer_number)


class CustomerQuery(ListQuery):
    status: ApprovalStatus | None = None


def select_customers(query: CustomerQuery) -> Select[User, str]:
    """Select the matching users with their approval status: pending ones first, then the newest."""
    statement = VERIFIED_USERS_STATEMENT.where(match_search(query.search, *SEARCH_COLUMNS))
    if query.status:
        statement = statement.where(APPROVAL_STATUS.in_([query.status]))
    return statement.order_by(APPROVAL_STATUS != ApprovalStatus.PENDING, User.created_at.desc(), User.id)


async def get_verified_user(session: AsyncSession, user_id: UUID) -> tuple[User, ApprovalStatus]:
    row = (await session.execute(VERIFIED_USERS_STATEMENT.where(User.id == user_id))).first()
    if row is None:
        raise NotFoundError("verified user", user_id)
    user, status = row
    return user, ApprovalStatus(status)


async def list_company_users(session: AsyncSession, company_id: UUID) -> Sequence[User]:
    return (await session.scalars(select(User).where(User.company_id == company_id).order_by(User.display_name))).all()
