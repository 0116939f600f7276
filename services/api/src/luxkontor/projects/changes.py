"""Applies the app's queued project changes: each one once, and only to the revision on which it is based."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.catalog.service import find_unknown_variant_ids
from luxkontor.database import SessionFactory, get_current_time
from luxkontor.projects.errors import ProjectConflictError, ProjectLimitReachedError, UnknownVariantError
from luxkontor.projects.history import append_events, log_server_event
from luxkontor.projects.models import AppliedProjectChange, Project, ProjectEvent, ProjectEventType, ProjectItem
from luxkontor.projects.names import find_unused_name
from luxkontor.projects.schemas import (
    ProjectChangeRequest,
    ProjectFields,
    ProjectItemFields,
    ProjectItemResponse,
    ProjectResponse,
)
from luxkontor.projects.service import begin_project_change, get_project, read_project_response

MAX_PROJECT_COUNT = 5000

# A change that is resent later than this answers 409, which the app resolves itself when both copies are equal.
CHANGE_ID_RETENTION = timedelta(days=90)

INSERT_ITEMS_STATEMENT = text("""
    INSERT INTO project_items (project_id, id, variant_id, quantity, room, unit_price_snapshot, sort)
    SELECT :project_id, item.*
    FROM unnest(
        CAST(:id AS uuid[]), CAST(:variant_id AS uuid[]), CAST(:quantity AS integer[]), CAST(:room AS text[]),
        CAST(:unit_price_snapshot AS numeric[])
    ) WITH ORDINALITY AS item
""")


async def apply_project_change(session: AsyncSession, owner_id: UUID, change: ProjectChangeRequest) -> ProjectResponse:
    fields = change.project
    await begin_project_change(session, owner_id)
    if change.base_revision == 0:
        new_row = insert(Project).values(id=fields.id, owner_id=owner_id, name="", revision=0)
        await session.execute(new_row.on_conflict_do_nothing())
    project = await get_project(session, owner_id, fields.id, include_deleted=True)
    if applied_change := await session.get(AppliedProjectChange, (project.id, change.change_id)):
        return await _read_first_result(session, project, fields, applied_change)

    await _require_revision(session, project, change.base_revision)
    await _require_known_variants(session, fields.items)
    other_names = await _list_other_project_names(session, project)
    if len(other_names) >= MAX_PROJECT_COUNT:
        message = f"a user can have at most {MAX_PROJECT_COUNT} projects"
        raise ProjectLimitReachedError(message, details={"maxCount": MAX_PROJECT_COUNT})
    name = find_unused_name(fields.name, other_names)

    await append_events(session, project.id, change.events)
    if name != fields.name:
        detail = {"kind": "name", "from": fields.name, "to": name}
        await log_server_event(session, project.id, ProjectEventType.DETAILS_CHANGED, detail)
    # A change that is based on a tombstone's revision restores the project.
    project.deleted_at = None
    return await _write_revision(session, project, fields.model_copy(update={"name": name}), change.change_id)


async def apply_project_deletion(
    session: AsyncSession, owner_id: UUID, project_id: UUID, *, base_revision: int, change_id: str
) -> ProjectResponse:
    """Erase the project's content, history and share link, and return its tombstone."""
    await begin_project_change(session, owner_id)
    project = await get_project(session, owner_id, project_id, include_deleted=True)
    if project.deleted_at:
        return await read_project_response(session, project)
    empty_fields = ProjectFields.model_construct(id=project_id, name="", items=[])
    if applied_change := await session.get(AppliedProjectChange, (project_id, change_id)):
        return await _read_first_result(session, project, empty_fields, applied_change)

    await _require_revision(session, project, base_revision)
    await session.execute(delete(ProjectEvent).where(ProjectEvent.project_id == project_id))
    project.share_token = None
    project.deleted_at = get_current_time()
    return await _write_revision(session, project, empty_fields, change_id)


async def delete_old_project_changes(session_factory: SessionFactory) -> None:
    cutoff_time = get_current_time() - CHANGE_ID_RETENTION
    async with session_factory.begin() as session:
        await session.execute(delete(AppliedProjectChange).where(AppliedProjectChange.created_at < cutoff_time))


async def _require_revision(session: AsyncSession, project: Project, base_revision: int) -> None:
    if base_revision != project.revision:
        message = f"baseRevision must be {project.revision}, got {base_revision}"
        raise ProjectConflictError(message, details=await read_project_response(session, project))


async def _require_known_variants(session: AsyncSession, items: Sequence[ProjectItemFields]) -> None:
    if unknown_ids := sorted(await find_unknown_variant_ids(session, {item.variant_id for item in items})):
        raise UnknownVariantError(f"variantId {unknown_ids[0]} does not exist", details={"variantIds": unknown_ids})


async def _list_other_project_names(session: AsyncSession, project: Project) -> list[str]:
    statement = select(Project.name).where(
        Project.owner_id == project.owner_id, Project.id != project.id, Project.deleted_at.is_(None)
    )
    return list(await session.scalars(statement))


async def _write_revision(
    session: AsyncSession, project: Project, fields: ProjectFields, change_id: str
) -> ProjectResponse:
    project.name = fields.name
    project.client_name = fields.client_name
    project.site = fields.site
    project.notes = fields.notes
    project.status = fields.status
    project.revision += 1
    project.updated_at = project.deleted_at or get_current_time()

    item_columns = {name: [getattr(item, name) for item in fields.items] for name in ProjectItemFields.model_fields}
    await session.execute(delete(ProjectItem).where(ProjectItem.project_id == project.id))
    await session.execute(INSERT_ITEMS_STATEMENT, {"project_id": project.id, **item_columns})

    applied_change = AppliedProjectChange(
        project_id=project.id,
        change_id=change_id,
        revision=project.revision,
        name=project.name,
        is_deletion=project.deleted_at is not None,
        created_at=project.updated_at,
    )
    session.add(applied_change)
    return _create_result(project, fields, applied_change)


async def _read_first_result(
    session: AsyncSession, project: Project, fields: ProjectFields, applied_change: AppliedProjectChange
) -> ProjectResponse:
    """Answer a repeated change. Earlier revisions are not stored, so their content comes from the request."""
    if applied_change.revision == project.revision:
        return await read_project_response(session, project)
    return _create_result(project, fields, applied_change)


def _create_result(project: Project, fields: ProjectFields, applied_change: AppliedProjectChange) -> ProjectResponse:
    items = [ProjectItemResponse(**dict(item), project_id=project.id) for item in fields.items]
    return ProjectResponse(
        **dict(fields) | {"name": applied_change.name, "items": items},
        owner_id=project.owner_id,
        share_token=project.share_token,
        revision=applied_change.revision,
        updated_at=applied_change.created_at,
        deleted_at=applied_change.created_at if applied_change.is_deletion else None,
    )
