from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.projects.history import log_server_event
from luxkontor.projects.models import Project, ProjectEventType
from luxkontor.projects.service import begin_project_change, get_project
from luxkontor.tokens import generate_token


async def ensure_share_token(session: AsyncSession, owner_id: UUID, project_id: UUID) -> str:
    """Return the project's token, creating it if needed. The revision stays, so sharing conflicts with no edit."""
    await begin_project_change(session, owner_id)
    project = await get_project(session, owner_id, project_id)
    if project.share_token is None:
        project.share_token = generate_token()
        await log_server_event(session, project.id, ProjectEventType.SHARED, {"kind": "linkCreated"})
    return project.share_token


async def revoke_share_link(session: AsyncSession, owner_id: UUID, project_id: UUID) -> None:
    await begin_project_change(session, owner_id)
    await _delete_share_token(session, await get_project(session, owner_id, project_id))


async def revoke_share_links(session: AsyncSession, owner_id: UUID) -> None:
    """Revoke all share links of one user."""
    await begin_project_change(session, owner_id)
    for project in await session.scalars(select(Project).where(Project.owner_id == owner_id)):
        await _delete_share_token(session, project)


async def _delete_share_token(session: AsyncSession, project: Project) -> None:
    if project.share_token is not None:
        project.share_token = None
        await log_server_event(session, project.id, ProjectEventType.SHARED, {"kind": "linkRevoked"})
