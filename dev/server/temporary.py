"""The server of one test or benchmark run: its own database and port, removed when standard input closes."""

import asyncio
import json
import signal
import socket
import sys

import uvicorn

from dev.server.app import create_dev_app
from dev.server.databases import create_temporary_database
from dev.server.seed.database import seed_database
from dev.server.settings import create_dev_services, create_dev_settings
from luxkontor.worker import run_worker


async def run_temporary_server(*, port: int, seed: bool, product_count: int | None, worker: bool) -> None:
    # The parent process ends this one by closing standard input, also on Ctrl-C, so the database is always dropped.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    async with create_temporary_database() as database_name:
        if seed:
            await seed_database(database_name, product_count=product_count)

        listener = socket.create_server(("127.0.0.1", port), backlog=4096)
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        port = listener.getsockname()[1]
        settings = create_dev_settings(database_name, port)
        services = create_dev_services(settings, port)
        app = create_dev_app(settings, services)
        server = uvicorn.Server(
            uvicorn.Config(app, log_config=None, timeout_graceful_shutdown=1, timeout_keep_alive=120)
        )
        server_task = asyncio.create_task(server.serve([listener]))
        worker_task = asyncio.create_task(run_worker(settings, services)) if worker else None

        address = {"apiUrl": f"http://127.0.0.1:{port}", "databaseUrl": settings.database_url}
        print(json.dumps({**address, "databaseName": database_name}), flush=True)
        await asyncio.to_thread(sys.stdin.read)

        if worker_task:
            worker_task.cancel()
            await asyncio.wait([worker_task])
        server.should_exit = True
        await server_task
