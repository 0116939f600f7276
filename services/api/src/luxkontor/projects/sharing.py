from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.database import acquire_advisory_lock
from luxkontor.projects.models import Project
from luxkontor.realtime.events import ChangeEvent, publish_event


async def revoke_share_links(session: AsyncSession, owner_id: UUID) -> None:
    """Revoke all share links of one user."""
    await acquire_advisory_lock(session, f"projects:{owner_id}")
    await session.execute(
        update(Project).where(Project.owner_id == owner_id, Project.share_token.is_not(None)).values(share_token=None)
    )
    await publish_event(session, owner_id, ChangeEvent(type="projects_changed"))
