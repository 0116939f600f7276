"""Usage, from the repository root: python -m dev.server COMMAND"""

import asyncio
import logging
from contextlib import suppress

import typer
import uvicorn
import uvloop

from dev.server.app import create_dev_app
from dev.server.databases import DEV_DATABASE_NAME, create_migrated_database
from dev.server.seed.database import seed_database
from dev.server.settings import create_dev_services, create_dev_settings
from dev.server.temporary import run_temporary_server
from luxkontor.logs import configure_logging
from luxkontor.worker import run_worker

API_PORT = 8000

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command()
def prepare_database(database_name: str = DEV_DATABASE_NAME) -> None:
    """Create the database if it is missing, migrate it, and seed it if it is empty."""
    asyncio.run(create_migrated_database(database_name))
    asyncio.run(seed_database(database_name))


@cli.command()
def start_api(database_name: str = DEV_DATABASE_NAME, host: str = "127.0.0.1", port: int = API_PORT) -> None:
    configure_logging()
    settings = create_dev_settings(database_name, port)
    app = create_dev_app(settings, create_dev_services(settings, port))
    uvicorn.run(app, host=host, port=port, log_config=None, timeout_graceful_shutdown=1)


@cli.command()
def start_worker(database_name: str = DEV_DATABASE_NAME, api_port: int = API_PORT) -> None:
    configure_logging()
    settings = create_dev_settings(database_name, api_port)
    with suppress(KeyboardInterrupt):
        asyncio.run(run_worker(settings, create_dev_services(settings, api_port)))


@cli.command()
def start_temporary_server(
    port: int = 0, seed: bool = True, product_count: int | None = None, worker: bool = True
) -> None:
    """Print the server's address as one JSON line, and run until standard input closes."""
    configure_logging(logging.WARNING)
    uvloop.run(run_temporary_server(port=port, seed=seed, product_count=product_count, worker=worker))


cli(prog_name="python -m dev.server")
