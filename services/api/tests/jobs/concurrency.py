"""Helpers that put concurrent tasks in a defined order, without depending on timing."""

import asyncio
from contextlib import asynccontextmanager

from sqlalchemy import text

# Only a failing test reaches this timeout.
DEADLOCK_TIMEOUT_SECONDS = 30
BLOCKED_CONNECTION_STATEMENT = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


class SuspensionPoint:
    def __init__(self):
        self.suspended = asyncio.Event()
        self.resumed = asyncio.Event()

    async def suspend_caller(self, *arguments):
        self.suspended.set()
        await self.resumed.wait()

    @asynccontextmanager
    async def run_suspended(self, coroutine):
        """Run coroutine until it calls suspend_caller, then the body of the context, then the rest of coroutine."""
        async with asyncio.timeout(DEADLOCK_TIMEOUT_SECONDS), asyncio.TaskGroup() as task_group:
            task = task_group.create_task(coroutine)
            await self.suspended.wait()
            yield task
            self.resumed.set()


async def wait_until_blocked(session_factory, task):
    """Return when a connection waits for a database lock, or when task has ended without doing so."""
    async with asyncio.timeout(DEADLOCK_TIMEOUT_SECONDS):
        while not task.done():
            async with session_factory() as session:
                if await session.scalar(BLOCKED_CONNECTION_STATEMENT):
                    return
