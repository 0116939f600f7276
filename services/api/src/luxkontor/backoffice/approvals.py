"""The decisions of staff about a user. Each one is mailed to the user; repeating it does nothing."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.models import User
from luxkontor.accounts.service import get_user_for_update, set_user_company
from luxkontor.backoffice.companies import get_company
from luxkontor.backoffice.errors import UserAlreadyApprovedError
from luxkontor.database import get_current_time
from luxkontor.localization import translate_message
from luxkontor.mail.service import enqueue_mail, render_mail
from luxkontor.projects.sharing import revoke_share_links


async def approve_user(session: AsyncSession, *, user_id: UUID, company_id: UUID) -> None:
    """Link the user to company_id, which may replace another company."""
    company = await get_company(session, company_id)
    user = await get_user_for_update(session, user_id)
    if user.company_id == company_id:
        return
    await _replace_company(session, user, company_id)
    _enqueue_decision_mail(session, user, "approved", company=company.name)


async def reject_user(session: AsyncSession, user_id: UUID) -> None:
    user = await get_user_for_update(session, user_id)
    if user.company_id is not None:
        raise UserAlreadyApprovedError(f"user {user_id} is linked to company {user.company_id}")
    if user.rejected_at is None:
        await _deny_access(session, user, "rejected")


async def withdraw_approval(session: AsyncSession, user_id: UUID) -> None:
    user = await get_user_for_update(session, user_id)
    if user.company_id is not None:
        await _deny_access(session, user, "withdrawn")


async def _replace_company(session: AsyncSession, user: User, company_id: UUID | None) -> None:
    if user.company_id is not None:
        # The shared projects hold the previous company's prices.
        await revoke_share_links(session, user.id)
    await set_user_company(session, user, company_id)


async def _deny_access(session: AsyncSession, user: User, decision: str) -> None:
    await _replace_company(session, user, None)
    user.rejected_at = get_current_time()
    _enqueue_decision_mail(session, user, decision)


def _enqueue_decision_mail(session: AsyncSession, user: User, decision: str, **parameters: str) -> None:
    text = translate_message(user.language, f"backoffice.mail_{decision}_text", **parameters)
    mail = render_mail(
        "backoffice/templates/mail/decision",
        {"display_name": user.display_name, "text": text},
        recipient=user.email,
        subject=translate_message(user.language, f"backoffice.mail_{decision}_subject"),
        language=user.language,
    )
    enqueue_mail(session, mail, user_id=user.id)
