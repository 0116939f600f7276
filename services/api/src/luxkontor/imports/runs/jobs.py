"""The worker's side of an import. A child process does the work, which frees the event loop and returns the memory."""

import asyncio
import os
import sys
from functools import partial
from uuid import UUID

import structlog
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.database import SessionFactory
from luxkontor.imports.models import RUNNING_STATUSES, ImportRun, RunStatus
from luxkontor.imports.runs.service import IMPORT_JOB_KIND, ImportJob, change_run_status
from luxkontor.jobs.models import Job
from luxkontor.jobs.queue import run_due_jobs
from luxkontor.settings import StorageSettings

# Ends the retries of an import that kills its worker, for example by exhausting the memory.
MAX_ATTEMPT_COUNT = 3

logger = structlog.get_logger()


async def run_import_jobs(session_factory: SessionFactory, settings: StorageSettings) -> None:
    await run_due_jobs(session_factory, IMPORT_JOB_KIND, partial(_handle_job, session_factory, settings))


async def _handle_job(
    session_factory: SessionFactory, settings: StorageSettings, session: AsyncSession, job: Job
) -> None:
    run_id = ImportJob.model_validate(job.payload).run_id
    count_attempt = (
        update(ImportRun)
        .where(ImportRun.id == run_id, ImportRun.status.in_(RUNNING_STATUSES))
        .values(attempt_count=ImportRun.attempt_count + 1)
        .returning(ImportRun.status, ImportRun.attempt_count)
    )
    while True:
        # A transaction of its own keeps the count when the worker is killed.
        async with session_factory.begin() as attempt_session:
            attempt = (await attempt_session.execute(count_attempt)).one_or_none()
        if attempt is None:
            return
        if attempt.attempt_count > MAX_ATTEMPT_COUNT:
            await change_run_status(session, run_id, attempt.status, RunStatus.FAILED)
            return
        exit_code = await _run_child_process(settings, run_id)
        if exit_code == 0:
            return
        logger.error("import_process_failed", run_id=str(run_id), exit_code=exit_code)


async def _run_child_process(settings: StorageSettings, run_id: UUID) -> int:
    environment = os.environ | {"DATABASE_URL": settings.database_url, "MEDIA_DIRECTORY": str(settings.media_directory)}
    process = await asyncio.create_subprocess_exec(
        sys.executable,
        *["-m", "luxkontor.imports.runs.child_process", str(run_id)],
        stdin=asyncio.subprocess.DEVNULL,
        env=environment,
    )
    try:
        return await process.wait()
    finally:
        if process.returncode is None:
            process.kill()
