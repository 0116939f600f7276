"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import asyncio
import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from uuid import uuid4

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import URL, make_url

REPOSITORY_DIRECTORY = Path(__file__).parents[2]
DEV_DATABASE_NAME = "luxkontor_dev"


def get_server_url() -> URL:
    return make_url(os.environ.get("DATABASE_URL") or "postgresql://").set(drivername="postgresql")


def get_database_url(database_name: str) -> str:
    return get_server_url().set(database=database_name).render_as_string(hide_password=False)


@asynccontextmanager
async def connect_to_server() -> AsyncIterator[asyncpg.Connection]:
    try:
        connection = await asyncpg.connect(get_database_url("postgres"), timeout=5)
    except (OSError, asyncpg.PostgresError) as error:
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {get_server_url().host or 'the local socket'}: {error}\n"
            "Start PostgreSQL, or set DATABASE_URL to a server on which your role may create databases."
        ) from None
    try:
        yield connection
    finally:
        await connection.close()


def create_alembic_config(database_name: str) -> Config:
    ini_path = REPOSITORY_DIRECTORY / "services/api/alembic.ini"
    return Config(ini_path, attributes={"database_url": get_database_url(database_name)})


async def create_migrated_database(database_name: str) -> None:
    """Create the database unless it exists, then apply all migrations."""
    async with connect_to_server() as connection:
        if not await connection.fetchval("SELECT true FROM pg_database WHERE datname = $1", database_name):
            await connection.execute(f"""CREATE DATABASE "{database_name}" ENCODING 'UTF8' TEMPLATE template0""")
    # The Alembic environment starts its own event loop.
    await asyncio.to_thread(command.upgrade, create_alembic_config(database_name), "head")


@asynccontextmanager
async def create_temporary_database() -> AsyncIterator[str]:
    """Yield the name of a new migrated database and drop it afterwards."""
    database_name = f"luxkontor_test_{uuid4().hex[:12]}"
    await create_migrated_database(database_name)
    try:
        yield database_name
    finally:
        async with connect_to_server() as connection:
            await connection.execute(f'DROP DATABASE "{database_name}" WITH (FORCE)')
