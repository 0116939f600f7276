import asyncio

from pydantic import BaseModel
from sqlalchemy import select, update

from luxkontor.database import get_current_time
from luxkontor.jobs.models import Job
from luxkontor.jobs.queue import MAX_ATTEMPT_COUNT, enqueue_job, run_due_jobs


class Payload(BaseModel):
    index: int


async def enqueue_jobs(session_factory, job_count):
    async with session_factory.begin() as session:
        for index in range(job_count):
            enqueue_job(session, "test", Payload(index=index))


async def list_jobs(session_factory):
    async with session_factory() as session:
        return (await session.scalars(select(Job))).all()


async def fail_job(session, job):
    raise ConnectionError


async def test_concurrent_workers_run_each_job_once(session_factory):
    await enqueue_jobs(session_factory, 20)
    indexes = []

    async def record_job(session, job):
        indexes.append(job.payload["index"])

    await asyncio.gather(*(run_due_jobs(session_factory, "test", record_job) for _ in range(4)))

    assert sorted(indexes) == list(range(20))


async def test_failed_job_is_rescheduled(session_factory):
    await enqueue_jobs(session_factory, 1)
    start_time = get_current_time()

    await run_due_jobs(session_factory, "test", fail_job)

    [job] = await list_jobs(session_factory)
    assert (job.run_at - start_time).total_seconds() >= 1


async def test_job_is_abandoned_after_last_attempt(session_factory):
    await enqueue_jobs(session_factory, 1)
    async with session_factory.begin() as session:
        await session.execute(update(Job).values(attempt_count=MAX_ATTEMPT_COUNT - 1))

    await run_due_jobs(session_factory, "test", fail_job)

    assert await list_jobs(session_factory) == []
