from typing import Annotated
from uuid import uuid4

from fastapi import APIRouter, Query, Request, Response
from fastapi.responses import HTMLResponse

from luxkontor.accounts.dependencies import CurrentUser, OptionalUser
from luxkontor.change_feed import ChangePage, PageSizeQuery
from luxkontor.cursors import CursorQuery
from luxkontor.database import DatabaseSession
from luxkontor.dependencies import AppSettings, PathId
from luxkontor.errors import NotFoundError
from luxkontor.pages.rendering import render_page
from luxkontor.projects.changes import apply_project_change, apply_project_deletion
from luxkontor.projects.history import read_event_page
from luxkontor.projects.schemas import (
    MAX_REVISION,
    ChangeId,
    ProjectChangeRequest,
    ProjectEventResponse,
    ProjectResponse,
    SharedProjectResponse,
    ShareLinkResponse,
)
from luxkontor.projects.service import get_project, read_project_page
from luxkontor.projects.shared_view import group_by_room, read_shared_project
from luxkontor.projects.sharing import ensure_share_token, revoke_share_link

router = APIRouter(tags=["projects"])


@router.get("/projects")
async def list_projects(
    session: DatabaseSession,
    user: CurrentUser,
    cursor: CursorQuery = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 20,
) -> ChangePage[ProjectResponse]:
    """List the projects and tombstones that changed after cursor, oldest change first."""
    return await read_project_page(session, user.id, cursor=cursor, page_size=limit)


@router.put("/projects")
async def save_project(session: DatabaseSession, user: CurrentUser, body: ProjectChangeRequest) -> ProjectResponse:
    """A stale baseRevision answers 409 project_conflict, with the current project as details.

    A user with 5,000 projects gets 409 project_limit_reached for a new or restored one.
    """
    return await apply_project_change(session, user.id, body)


@router.delete("/projects/{id}")
async def delete_project(
    session: DatabaseSession,
    user: CurrentUser,
    project_id: PathId,
    base_revision: Annotated[int, Query(alias="baseRevision", ge=0, le=MAX_REVISION)],
    change_id: Annotated[ChangeId | None, Query(alias="changeId")] = None,
) -> ProjectResponse:
    """Return the tombstone. baseRevision and changeId work as in PUT /projects."""
    return await apply_project_deletion(
        session, user.id, project_id, base_revision=base_revision, change_id=change_id or str(uuid4())
    )


@router.get("/projects/{id}/events")
async def list_project_events(
    session: DatabaseSession,
    user: CurrentUser,
    project_id: PathId,
    cursor: CursorQuery = None,
    limit: PageSizeQuery = 500,
) -> ChangePage[ProjectEventResponse]:
    """List the history in the order in which the server received it."""
    project = await get_project(session, user.id, project_id)
    return await read_event_page(session, project.id, cursor=cursor, page_size=limit)


@router.post("/projects/{id}/share")
async def create_share_link(
    session: DatabaseSession, settings: AppSettings, user: CurrentUser, project_id: PathId
) -> ShareLinkResponse:
    """Return the same link until it is revoked."""
    return ShareLinkResponse(url=f"{settings.public_url}/s/{await ensure_share_token(session, user.id, project_id)}")


@router.delete("/projects/{id}/share", status_code=204)
async def delete_share_link(session: DatabaseSession, user: CurrentUser, project_id: PathId) -> None:
    await revoke_share_link(session, user.id, project_id)


@router.get("/shared-projects/{token}")
async def get_shared_project(
    response: Response, session: DatabaseSession, viewer: OptionalUser, token: str
) -> SharedProjectResponse:
    # A cached response would outlive the revocation of the link.
    response.headers["Cache-Control"] = "no-store"
    return await read_shared_project(session, token, viewer_company_id=viewer.company_id if viewer else None)


@router.get("/s/{token}", include_in_schema=False)
async def show_shared_project(request: Request, session: DatabaseSession, token: str) -> HTMLResponse:
    try:
        project = await read_shared_project(session, token, viewer_company_id=None)
    except NotFoundError:
        return render_page(request, "projects/templates/link_unavailable.html", status_code=404)
    context = {"project": project, "rooms": group_by_room(project.items), "token": token}
    return render_page(request, "projects/templates/shared_project.html", context)
