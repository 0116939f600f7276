from enum import StrEnum
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query, Request, Response
from fastapi.responses import RedirectResponse
from sqlalchemy import select
from sqlalchemy.orm import defer
from starlette.datastructures import FormData, UploadFile

from luxkontor.backoffice.dependencies import CurrentStaff
from luxkontor.backoffice.listing import read_list_page
from luxkontor.backoffice.rendering import render_staff_page
from luxkontor.body_limit import MAX_UPLOAD_BYTES
from luxkontor.database import DatabaseSession
from luxkontor.dependencies import PathId
from luxkontor.imports.limits import MAX_ROW_COUNT, MAX_TABLE_BYTES, MEGABYTE
from luxkontor.imports.models import RUNNING_STATUSES, ImportRun
from luxkontor.imports.options import ImportKind
from luxkontor.imports.report import RowStatus
from luxkontor.imports.runs.service import confirm_run, create_run, discard_run, get_run
from luxkontor.imports.summary import PREVIEW_COLUMNS
from luxkontor.imports.template_files import create_csv_template, create_workbook_template
from luxkontor.pages.rendering import get_page_language

# In the order in which staff need to see them.
ROW_STATUSES = [RowStatus.INVALID, RowStatus.CHANGED, RowStatus.NEW, RowStatus.UNCHANGED]
REFRESH_INTERVAL_SECONDS = 2
WORKBOOK_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

router = APIRouter()


class TemplateFormat(StrEnum):
    CSV = "csv"
    XLSX = "xlsx"


@router.get("/imports")
async def show_imports(
    request: Request,
    session: DatabaseSession,
    kind: ImportKind = ImportKind.CATALOG,
    page: Annotated[int, Query(ge=1)] = 1,
) -> Response:
    return await render_imports(request, session, kind, page_number=page)


@router.get("/imports/templates/{kind}.{file_format}")
def download_template(request: Request, kind: ImportKind, file_format: TemplateFormat) -> Response:
    language = get_page_language(request)
    headers = {"Content-Disposition": f'attachment; filename="luxkontor-{kind}.{file_format}"'}
    if file_format is TemplateFormat.CSV:
        return Response(create_csv_template(kind, language), headers=headers, media_type="text/csv")
    return Response(create_workbook_template(kind, language), headers=headers, media_type=WORKBOOK_MEDIA_TYPE)


@router.post("/uploads/imports/{kind}")
async def upload_import(
    request: Request, session: DatabaseSession, staff_member: CurrentStaff, kind: ImportKind
) -> Response:
    """Declares no body parameter, so that the request is authenticated first (see require_staff)."""
    async with request.form() as form:
        data_file = find_upload(form, "file")
        if data_file is None:
            return await render_imports(request, session, kind, is_file_missing=True)
        run = await create_run(
            session,
            kind=kind,
            staff_email=staff_member.email,
            data_file=data_file,
            media_archive=find_upload(form, "media"),
        )
    return redirect_to_run(run.id)


@router.get("/imports/{id}")
async def show_import(
    request: Request, session: DatabaseSession, run_id: PathId, rows: RowStatus | None = None, refresh: bool = True
) -> Response:
    run = await get_run(session, run_id)
    summary = run.summaries[get_page_language(request)] if run.summaries else None
    row_statuses = [status for status in ROW_STATUSES if summary and summary.row_counts[status]]
    is_running = run.status in RUNNING_STATUSES
    context = {
        "run": run,
        "is_running": is_running,
        "is_refreshing": refresh,
        "summary": summary,
        "preview_columns": PREVIEW_COLUMNS[run.kind],
        "row_statuses": row_statuses,
        "selected_status": rows if rows in row_statuses else next(iter(row_statuses), None),
    }
    response = render_staff_page(request, "imports/detail.html", context)
    if is_running and refresh:
        response.headers["Refresh"] = str(REFRESH_INTERVAL_SECONDS)
    return response


@router.post("/imports/{id}/apply")
async def submit_confirmation(
    session: DatabaseSession, run_id: PathId, skip_invalid_rows: Annotated[bool, Form(alias="skipInvalidRows")] = False
) -> Response:
    await confirm_run(session, run_id, skip_invalid_rows=skip_invalid_rows)
    return redirect_to_run(run_id)


@router.post("/imports/{id}/discard")
async def submit_discard(session: DatabaseSession, run_id: PathId) -> Response:
    await discard_run(session, run_id)
    return redirect_to_run(run_id)


async def render_imports(
    request: Request, session: DatabaseSession, kind: ImportKind, *, page_number: int = 1, is_file_missing: bool = False
) -> Response:
    statement = select(ImportRun).options(defer(ImportRun.summaries)).order_by(ImportRun.created_at.desc())
    context = {
        "page": await read_list_page(session, statement, page_number),
        "kinds": list(ImportKind),
        "selected_kind": kind,
        "row_statuses": ROW_STATUSES,
        "is_file_missing": is_file_missing,
        "max_row_count": MAX_ROW_COUNT,
        "max_table_megabytes": MAX_TABLE_BYTES // MEGABYTE,
        "max_upload_megabytes": MAX_UPLOAD_BYTES // MEGABYTE,
    }
    return render_staff_page(request, "imports/list.html", context, status_code=422 if is_file_missing else 200)


def find_upload(form: FormData, field_name: str) -> UploadFile | None:
    upload = form.get(field_name)
    return upload if isinstance(upload, UploadFile) and upload.filename else None


def redirect_to_run(run_id: UUID) -> Response:
    return RedirectResponse(f"/backoffice/imports/{run_id}", status_code=303)
