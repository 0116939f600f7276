import asyncio
from itertools import chain

import pytest
from pydantic import BaseModel
from sqlalchemy import delete, select, update

from luxkontor.accounts.models import User
from luxkontor.database import get_current_time
from luxkontor.jobs.models import Job
from luxkontor.jobs.queue import MAX_ATTEMPT_COUNT, enqueue_job, get_retry_delay, run_due_jobs
from tests.jobs.concurrency import SuspensionPoint, wait_until_blocked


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


async def run_and_record_jobs(session_factory):
    indexes = []

    async def record_job(session, job):
        indexes.append(job.payload["index"])

    await run_due_jobs(session_factory, "test", record_job)
    return indexes


async def test_concurrent_workers_run_each_job_once(session_factory):
    await enqueue_jobs(session_factory, 20)

    indexes_by_worker = await asyncio.gather(*(run_and_record_jobs(session_factory) for _ in range(4)))

    assert sorted(chain(*indexes_by_worker)) == list(range(20))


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


@pytest.mark.parametrize(("attempt_count", "expected_seconds"), [(1, 1), (2, 2), (5, 16), (39, 3600)])
def test_retry_delay_doubles_up_to_one_hour(attempt_count, expected_seconds):
    assert get_retry_delay(attempt_count).total_seconds() == expected_seconds


async def test_failed_job_rolls_back_its_writes(session_factory):
    await enqueue_jobs(session_factory, 1)

    async def write_and_fail(session, job):
        enqueue_job(session, "other", Payload(index=1))
        await session.flush()
        raise ConnectionError

    await run_due_jobs(session_factory, "test", write_and_fail)

    assert [job.kind for job in await list_jobs(session_factory)] == ["test"]


async def test_running_job_locks_no_other_job(session_factory):
    await enqueue_jobs(session_factory, 3)
    handler = SuspensionPoint()

    async with handler.run_suspended(run_due_jobs(session_factory, "test", handler.suspend_caller)):
        assert await run_and_record_jobs(session_factory) == [1, 2]


async def test_job_of_stopped_worker_is_available_at_once(session_factory):
    await enqueue_jobs(session_factory, 1)
    handler = SuspensionPoint()

    async with handler.run_suspended(run_due_jobs(session_factory, "test", handler.suspend_caller)) as worker:
        worker.cancel()

    assert await run_and_record_jobs(session_factory) == [0]


async def test_running_job_does_not_block_deletion_of_its_user(session_factory, customer):
    async with session_factory.begin() as session:
        enqueue_job(session, "test", Payload(index=0), user_id=customer.id)
    handler = SuspensionPoint()

    async with handler.run_suspended(run_due_jobs(session_factory, "test", handler.suspend_caller)):
        async with session_factory.begin() as session:
            await session.execute(delete(User))

        assert await list_jobs(session_factory) == []


async def test_request_that_deletes_running_job_does_not_deadlock(session_factory, customer):
    await enqueue_jobs(session_factory, 1)
    suspension_point = SuspensionPoint()

    async def lock_user(session, job):
        await session.execute(select(User.id).with_for_update())
        await suspension_point.suspend_caller()

    async def delete_job_and_user():
        async with session_factory.begin() as session:
            await session.execute(delete(Job))
            return (await session.execute(delete(User))).rowcount

    async with suspension_point.run_suspended(run_due_jobs(session_factory, "test", lock_user)):
        request = asyncio.create_task(delete_job_and_user())
        await wait_until_blocked(session_factory, request)

    assert await request == 1
