"""Checks or applies one run: python -m luxkontor.imports.runs.child_process RUN_ID"""

import asyncio
import sys
from contextlib import suppress
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.connection import open_session_factory
from luxkontor.database import SessionFactory, acquire_advisory_lock
from luxkontor.imports.archives import extract_media_archive
from luxkontor.imports.errors import InputError
from luxkontor.imports.models import RUNNING_STATUSES, ImportRun, RunStatus, UploadRole
from luxkontor.imports.options import ImportOptions
from luxkontor.imports.report import Report
from luxkontor.imports.runs.service import change_run_status, get_run
from luxkontor.imports.runs.uploads import copy_upload
from luxkontor.imports.service import run_import
from luxkontor.imports.summary import Summary, summarize_report
from luxkontor.localization import Language
from luxkontor.settings import StorageSettings, load_settings

PROGRESS_INTERVAL_SECONDS = 0.5


async def execute_run(session_factory: SessionFactory, media_directory: Path, run_id: UUID) -> None:
    """The imported data and the run's new status commit in one transaction."""
    async with session_factory.begin() as session:
        # The child of a killed worker can still be running when another worker retries the job.
        await acquire_advisory_lock(session, f"import_run:{run_id}")
        run = await get_run(session, run_id)
        if run.status not in RUNNING_STATUSES:
            return
        with TemporaryDirectory(prefix="luxkontor-import-") as directory:
            report = await _import_uploads(session, session_factory, run, Path(directory), media_directory)

        summaries = {language: summarize_report(report, language) for language in Language}
        status = RunStatus.APPLIED if report.allows_writing() else _get_preview_status(summaries[Language.EN])
        await change_run_status(
            session, run_id, run.status, status, summaries=summaries, row_counts=report.count_rows()
        )


async def _import_uploads(
    session: AsyncSession, session_factory: SessionFactory, run: ImportRun, directory: Path, media_directory: Path
) -> Report:
    data_path, archive_path, media_source_directory = directory / "data", directory / "media.zip", directory / "media"
    await copy_upload(session, run.id, UploadRole.DATA, data_path)
    has_media = await copy_upload(session, run.id, UploadRole.MEDIA, archive_path)
    options = ImportOptions(
        kind=run.kind,
        path=data_path,
        dry_run=run.status is RunStatus.CHECKING,
        skip_invalid_rows=run.skip_invalid_rows,
        media_source_directory=media_source_directory if has_media else None,
    )
    report = Report(options)
    if has_media:
        try:
            extract_media_archive(archive_path, media_source_directory)
        except InputError as error:
            report.reject_file(error)
            return report

    finished = asyncio.Event()
    async with asyncio.TaskGroup() as tasks:
        tasks.create_task(_publish_progress(session_factory, run.id, report, finished))
        await run_import(session, report, media_directory)
        finished.set()
    return report


async def _publish_progress(
    session_factory: SessionFactory, run_id: UUID, report: Report, finished: asyncio.Event
) -> None:
    while not finished.is_set():
        with suppress(TimeoutError):
            await asyncio.wait_for(finished.wait(), PROGRESS_INTERVAL_SECONDS)
        statement = update(ImportRun).values(
            read_row_count=len(report.records),
            media_file_count=report.media_file_count,
            processed_row_count=report.processed_count,
        )
        async with session_factory.begin() as session:
            await session.execute(statement.where(ImportRun.id == run_id))


def _get_preview_status(summary: Summary) -> RunStatus:
    if summary.change_count:
        return RunStatus.CHECKED
    return RunStatus.INVALID if summary.error_count else RunStatus.UNCHANGED


async def main(run_id: UUID) -> None:
    settings = load_settings(StorageSettings)
    async with open_session_factory(settings.database_url) as session_factory:
        await execute_run(session_factory, settings.media_directory, run_id)


if __name__ == "__main__":
    asyncio.run(main(UUID(sys.argv[1])))
