import json
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.change_feed import ChangePage, read_change_page
from luxkontor.projects.models import ProjectEvent, ProjectEventType
from luxkontor.projects.schemas import NewProjectEvent, ProjectEventResponse


async def append_events(session: AsyncSession, project_id: UUID, events: Sequence[NewProjectEvent]) -> None:
    """Append the events whose IDs are new. A stored event never changes."""
    if events:
        rows = [event.model_dump() | {"project_id": project_id} for event in events]
        await session.execute(insert(ProjectEvent).on_conflict_do_nothing(), rows)


async def log_server_event(
    session: AsyncSession, project_id: UUID, event_type: ProjectEventType, detail: dict[str, str]
) -> None:
    """Record a change that the server made. detail has the form of the app's ProjectChange."""
    await append_events(session, project_id, [NewProjectEvent(type=event_type, detail=json.dumps(detail))])


async def read_event_page(
    session: AsyncSession, project_id: UUID, *, cursor: str | None, page_size: int
) -> ChangePage[ProjectEventResponse]:
    statement = select(ProjectEvent).where(ProjectEvent.project_id == project_id)
    return await read_change_page(
        session, statement, cursor=cursor, page_size=page_size, convert_row=ProjectEventResponse.model_validate
    )
