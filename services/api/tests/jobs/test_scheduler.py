import asyncio
import time

import pytest

from luxkontor.jobs.scheduler import PeriodicTask, run_periodic_tasks
from tests.jobs.concurrency import DEADLOCK_TIMEOUT_SECONDS


async def collect_results(tasks, results, result_count):
    scheduler = asyncio.create_task(run_periodic_tasks(tasks))
    try:
        async with asyncio.timeout(DEADLOCK_TIMEOUT_SECONDS):
            return [await results.get() for _ in range(result_count)]
    finally:
        scheduler.cancel()
        await asyncio.wait([scheduler])


async def run_loop_iterations(iteration_count):
    for _ in range(iteration_count):
        # Blocking makes the timer of a 1 ms interval due in every iteration.
        time.sleep(0.002)  # noqa: ASYNC251
        await asyncio.sleep(0)


async def test_task_runs_again_after_failure():
    results = asyncio.Queue()

    async def fail_run():
        results.put_nowait("started")
        raise ConnectionError

    assert await collect_results([PeriodicTask(fail_run, 0.01)], results, 2) == ["started", "started"]


async def test_slow_run_does_not_block_next_run():
    results = asyncio.Queue()

    async def block_run():
        results.put_nowait("started")
        await asyncio.Future()

    assert await collect_results([PeriodicTask(block_run, 0.01, concurrency=2)], results, 2) == ["started", "started"]


async def test_shutdown_cancels_running_task_without_error_log(caplog):
    results = asyncio.Queue()

    async def block_run():
        results.put_nowait(asyncio.current_task())
        await asyncio.Future()

    [run] = await collect_results([PeriodicTask(block_run, 60)], results, 1)

    assert run.done()
    assert caplog.records == []


async def test_unexpected_error_is_logged_with_its_stack(caplog):
    results = asyncio.Queue()

    async def fail_run():
        results.put_nowait("started")
        raise ValueError

    await collect_results([PeriodicTask(fail_run, 0.01)], results, 2)

    assert caplog.records[0].exc_info[0] is ValueError


@pytest.mark.parametrize("loop_iteration_count", [1, 2, 3, 4])
async def test_shutdown_while_a_run_becomes_due_logs_no_error(caplog, loop_iteration_count):
    scheduler = asyncio.create_task(run_periodic_tasks([PeriodicTask(asyncio.Future, 0.001, concurrency=10)]))
    await run_loop_iterations(loop_iteration_count)

    scheduler.cancel()
    await asyncio.wait([scheduler])
    await run_loop_iterations(5)

    assert caplog.records == []
