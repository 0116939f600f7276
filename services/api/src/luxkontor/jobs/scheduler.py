import asyncio
import logging
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import UTC

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from luxkontor.database import get_current_time, is_connection_error

logger = structlog.get_logger()


@dataclass(frozen=True)
class PeriodicTask:
    function: Callable[[], Awaitable[object]]
    interval_seconds: float
    # While fewer runs than this are still working, each interval starts another one.
    concurrency: int = 1


async def run_periodic_tasks(tasks: list[PeriodicTask]) -> None:
    """Run each task now and then at its interval, until cancelled. A failed run is logged and does not stop it."""
    active_runs: set[asyncio.Future[object]] = set()

    async def run_task(task: PeriodicTask) -> None:
        run = asyncio.ensure_future(task.function())
        active_runs.add(run)
        run.add_done_callback(active_runs.discard)
        try:
            await run
        except asyncio.CancelledError:
            # APScheduler would log the cancellation at shutdown as a failed run.
            return
        except Exception as error:
            if not is_connection_error(error):
                raise
            # APScheduler would log a stack for each task and interval of the outage.
            logger.error("dependency_unavailable", error_type=type(error).__name__)

    # APScheduler warns about every run that it skips because the previous one is still working.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None})
    for task in tasks:
        scheduler.add_job(
            run_task,
            "interval",
            args=[task],
            seconds=task.interval_seconds,
            max_instances=task.concurrency,
            next_run_time=get_current_time(),
        )
    scheduler.start()
    try:
        await asyncio.Future()
    finally:
        # A run that is cancelled before it enters run_task is logged as failed, so the submitted runs start first.
        scheduler.pause()
        await asyncio.sleep(0)
        scheduler.shutdown(wait=False)
        # The shutdown cancels the runs. They must release their connections before the caller closes the pool.
        await asyncio.gather(*active_runs, return_exceptions=True)
