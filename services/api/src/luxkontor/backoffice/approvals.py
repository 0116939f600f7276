from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.service import get_user, set_user_company
from luxkontor.projects.sharing import revoke_share_links


async def approve_user(session: AsyncSession, *, user_id: UUID, company_id: UUID) -> None:
    user = await get_user(session, user_id)
    if user.company_id == company_id:
        return
    if user.company_id is not None:
        # The shared projects hold the previous company's prices.
        await revoke_share_links(session, user.id)
    await set_user_company(session, user, company_id)
