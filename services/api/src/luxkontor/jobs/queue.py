from collections.abc import Awaitable, Callable
from datetime import timedelta
from uuid import UUID

import structlog
from pydantic import BaseModel
from sqlalchemy import delete, func, select, text, update
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.database import SessionFactory
from luxkontor.jobs.models import Job

# With the delay doubling from 1 s up to MAX_RETRY_DELAY, the last attempt runs after about 28 hours.
MAX_ATTEMPT_COUNT = 40
MAX_RETRY_DELAY = timedelta(hours=1)

# The lock ends with the transaction, so a job is available again as soon as its worker dies. Unlike a row lock, it
# does not make a request that deletes a user, and thus that user's jobs, wait for a slow handler.
# OFFSET 0 keeps the planner from trying the lock before sorting, which would lock every due job.
LOCK_NEXT_JOB_STATEMENT = text("""
    SELECT id
    FROM (SELECT id FROM jobs WHERE kind = :kind AND run_at <= now() ORDER BY run_at, id OFFSET 0) AS due_jobs
    WHERE pg_try_advisory_xact_lock(hashtextextended('job:' || id, 0))
    LIMIT 1
""")

JobHandler = Callable[[AsyncSession, Job], Awaitable[None]]

logger = structlog.get_logger()


def enqueue_job(session: AsyncSession, kind: str, payload: BaseModel, *, user_id: UUID | None = None) -> None:
    session.add(Job(kind=kind, payload=payload.model_dump(mode="json"), user_id=user_id))


def get_retry_delay(attempt_count: int) -> timedelta:
    return min(timedelta(seconds=2 ** (attempt_count - 1)), MAX_RETRY_DELAY)


async def run_due_jobs(session_factory: SessionFactory, kind: str, handle_job: JobHandler) -> None:
    """Run each due job of kind at least once. Concurrent calls, in any process, run different jobs."""
    while True:
        async with session_factory.begin() as session:
            job_id = await session.scalar(LOCK_NEXT_JOB_STATEMENT, {"kind": kind})
            if job_id is None:
                return
            # Another worker may have finished or rescheduled the job between the snapshot and the lock.
            job = await session.scalar(select(Job).where(Job.id == job_id, Job.run_at <= func.now()))
            if job is not None:
                await _run_job(session, job, handle_job)


async def _run_job(session: AsyncSession, job: Job, handle_job: JobHandler) -> None:
    job_id, kind, attempt_count = job.id, job.kind, job.attempt_count + 1
    try:
        async with session.begin_nested():
            await handle_job(session, job)
    except Exception as error:
        # The transaction has ended with its connection, so the job is due again and no attempt can be recorded.
        if isinstance(error, DBAPIError) and error.connection_invalidated:
            raise
        logger.exception("job_failed", job_id=job_id, kind=kind, attempt_count=attempt_count)
        if attempt_count < MAX_ATTEMPT_COUNT:
            run_at = func.clock_timestamp() + get_retry_delay(attempt_count)
            await session.execute(
                update(Job).where(Job.id == job_id).values(attempt_count=attempt_count, run_at=run_at)
            )
            return
        logger.error("job_abandoned", job_id=job_id, kind=kind)
    # A locked row is being deleted by a request, which may in turn wait for a lock that the handler took.
    unlocked_job_id = select(Job.id).where(Job.id == job_id).with_for_update(skip_locked=True)
    await session.execute(delete(Job).where(Job.id.in_(unlocked_job_id)))
