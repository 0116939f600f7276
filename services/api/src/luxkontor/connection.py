from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy.exc import ArgumentError

from luxkontor.database import SessionFactory, create_engine, create_session_factory
from luxkontor.tables import load_metadata


@asynccontextmanager
async def open_session_factory(database_url: str) -> AsyncIterator[SessionFactory]:
    """Connect a command-line process, and close its connections afterwards."""
    load_metadata()
    try:
        engine = create_engine(database_url)
    except (ArgumentError, ValueError):
        raise SystemExit("DATABASE_URL must have the form postgresql://USER:PASSWORD@HOST:PORT/DATABASE") from None
    try:
        yield create_session_factory(engine)
    finally:
        await engine.dispose()
