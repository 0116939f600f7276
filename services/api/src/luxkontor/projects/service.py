from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from luxkontor.accounts.service import block_user_deletion
from luxkontor.change_feed import ChangePage, read_change_page
from luxkontor.database import acquire_advisory_lock
from luxkontor.errors import NotFoundError
from luxkontor.projects.models import Project
from luxkontor.projects.schemas import ProjectResponse
from luxkontor.realtime.events import ChangeEvent, publish_event


async def begin_project_change(session: AsyncSession, owner_id: UUID) -> None:
    """Lock the owner's project and event feeds, and notify the owner's devices when the transaction commits."""
    await block_user_deletion(session, owner_id)
    await _lock_projects(session, owner_id)
    await publish_event(session, owner_id, ChangeEvent(type="projects_changed"))


async def get_project(
    session: AsyncSession, owner_id: UUID, project_id: UUID, *, include_deleted: bool = False
) -> Project:
    project = await session.get(Project, project_id)
    if project is None or project.owner_id != owner_id or (project.deleted_at and not include_deleted):
        raise NotFoundError("project", project_id)
    return project


async def read_project_response(session: AsyncSession, project: Project) -> ProjectResponse:
    await session.refresh(project, ["items"])
    return ProjectResponse.model_validate(project)


async def read_project_page(
    session: AsyncSession, owner_id: UUID, *, cursor: str | None, page_size: int
) -> ChangePage[ProjectResponse]:
    # The items come from a second statement. Without the lock, they could belong to a later revision.
    await _lock_projects(session, owner_id)
    statement = select(Project).where(Project.owner_id == owner_id).options(selectinload(Project.items))
    return await read_change_page(
        session, statement, cursor=cursor, page_size=page_size, convert_row=ProjectResponse.model_validate
    )


async def _lock_projects(session: AsyncSession, owner_id: UUID) -> None:
    await acquire_advisory_lock(session, f"projects:{owner_id}")
