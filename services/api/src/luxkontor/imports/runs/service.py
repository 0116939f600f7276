from datetime import timedelta
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import UploadFile

from luxkontor.database import SessionFactory, get_current_time
from luxkontor.errors import NotFoundError
from luxkontor.imports.models import ImportRun, RunStatus, UploadRole
from luxkontor.imports.options import ImportKind
from luxkontor.imports.report import shorten_text
from luxkontor.imports.runs.uploads import delete_uploads, store_upload
from luxkontor.jobs.queue import enqueue_job

IMPORT_JOB_KIND = "import"
PREVIEW_LIFETIME = timedelta(days=7)
NO_PROGRESS = {"attempt_count": 0, "read_row_count": 0, "media_file_count": 0, "processed_row_count": 0}


class ImportJob(BaseModel):
    run_id: UUID


async def create_run(
    session: AsyncSession,
    *,
    kind: ImportKind,
    staff_email: str,
    data_file: UploadFile,
    media_archive: UploadFile | None,
) -> ImportRun:
    """Store the uploads and ask the worker for a preview."""
    run = ImportRun(kind=kind, file_name=shorten_text(data_file.filename or ""), staff_email=staff_email)
    session.add(run)
    await session.flush()
    await store_upload(session, run.id, UploadRole.DATA, data_file)
    if media_archive:
        await store_upload(session, run.id, UploadRole.MEDIA, media_archive)
    enqueue_job(session, IMPORT_JOB_KIND, ImportJob(run_id=run.id))
    return run


async def get_run(session: AsyncSession, run_id: UUID) -> ImportRun:
    run = await session.get(ImportRun, run_id)
    if run is None:
        raise NotFoundError("import", run_id)
    return run


async def confirm_run(session: AsyncSession, run_id: UUID, *, skip_invalid_rows: bool) -> None:
    """Ask the worker to apply a checked run. A repeated confirmation changes nothing."""
    values = {"skip_invalid_rows": skip_invalid_rows, **NO_PROGRESS}
    if await change_run_status(session, run_id, RunStatus.CHECKED, RunStatus.APPLYING, **values):
        enqueue_job(session, IMPORT_JOB_KIND, ImportJob(run_id=run_id))


async def discard_run(session: AsyncSession, run_id: UUID) -> None:
    await change_run_status(session, run_id, RunStatus.CHECKED, RunStatus.DISCARDED)


async def discard_expired_runs(session_factory: SessionFactory) -> None:
    statement = select(ImportRun.id).where(
        ImportRun.status == RunStatus.CHECKED, ImportRun.created_at < get_current_time() - PREVIEW_LIFETIME
    )
    async with session_factory.begin() as session:
        for run_id in await session.scalars(statement.order_by(ImportRun.id)):
            await discard_run(session, run_id)


async def change_run_status(
    session: AsyncSession, run_id: UUID, old_status: RunStatus, new_status: RunStatus, **values: object
) -> bool:
    """Return False when the run is not in old_status. A final status deletes the uploads."""
    statement = update(ImportRun).where(ImportRun.id == run_id, ImportRun.status == old_status)
    if await session.scalar(statement.values(status=new_status, **values).returning(ImportRun.id)) is None:
        return False
    if new_status not in (RunStatus.CHECKED, RunStatus.APPLYING):
        await delete_uploads(session, run_id)
    return True
