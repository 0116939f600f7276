"""The engine, the per-request session and the declarative base."""

from collections.abc import AsyncIterator
from datetime import UTC, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from asyncpg import InsufficientResourcesError, InterfaceError, OperatorInterventionError, PostgresConnectionError
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import DateTime, Enum, MetaData, Numeric, Text, event, make_url, text
from sqlalchemy.exc import DBAPIError, DisconnectionError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column
from sqlalchemy.pool import ConnectionPoolEntry

CONNECT_TIMEOUT_SECONDS = 5
# JIT compilation takes longer than any statement of this application.
SERVER_SETTINGS = {"timezone": "UTC", "jit": "off"}
ADVISORY_LOCK_STATEMENT = text("SELECT pg_advisory_xact_lock(hashtextextended(:lock_name, 0))")
# The errors of a server that is unreachable, starting, stopping or overloaded.
CONNECTION_ERRORS = (
    OSError,
    InsufficientResourcesError,
    InterfaceError,
    OperatorInterventionError,
    PoolTimeoutError,
    PostgresConnectionError,
)

SessionFactory = async_sessionmaker[AsyncSession]


def get_current_time() -> datetime:
    return datetime.now(UTC)


UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        Decimal: Numeric(18, 2),
        StrEnum: Enum(
            StrEnum, native_enum=False, length=32, values_callable=lambda members: [item.value for item in members]
        ),
    }


def is_connection_error(error: Exception) -> bool:
    """Return True if the operation that raised error can succeed unchanged at a later time."""
    if isinstance(error, DBAPIError):
        return error.connection_invalidated or is_connection_error(error.driver_exception)
    # asyncpg raises InterfaceError for a closed connection, and a subclass that is a ValueError for invalid arguments.
    return isinstance(error, CONNECTION_ERRORS) and not isinstance(error, ValueError)


def _reject_closed_connection(connection: object, entry: ConnectionPoolEntry, proxy: object) -> None:
    """Make the pool replace a connection that PostgreSQL has closed. Unlike pool_pre_ping, this needs no round trip."""
    if entry.driver_connection is not None and entry.driver_connection.is_closed():
        raise DisconnectionError("PostgreSQL closed the connection while it was in the pool")


def create_engine(database_url: str, *, pool_size: int = 10) -> AsyncEngine:
    engine = create_async_engine(
        make_url(database_url).set(drivername="postgresql+asyncpg"),
        pool_size=pool_size,
        max_overflow=0,
        # Statement parameters hold personal data and would appear in logged exceptions.
        hide_parameters=True,
        connect_args={"timeout": CONNECT_TIMEOUT_SECONDS, "server_settings": SERVER_SETTINGS},
    )
    event.listen(engine.sync_engine, "checkout", _reject_closed_connection)
    return engine


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


async def acquire_advisory_lock(session: AsyncSession, lock_name: str) -> None:
    """Wait for the exclusive lock lock_name and hold it until the transaction ends."""
    await session.execute(ADVISORY_LOCK_STATEMENT, {"lock_name": lock_name})


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


async def get_autocommit_engine(connection: HTTPConnection) -> AsyncEngine:
    engine: AsyncEngine = connection.app.state.autocommit_engine
    return engine


async def get_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Yield the request's session. A route commits it early to hold no connection during a call to another service."""
    session_factory = await get_session_factory(connection)
    async with session_factory() as session:
        yield session
        await session.commit()


# scope="function" commits before the response is sent, so a failed commit cannot answer 200.
DatabaseSession = Annotated[AsyncSession, Depends(get_session, scope="function")]
# For work that must not share the request's transaction, such as a call to another service.
DatabaseSessionFactory = Annotated[SessionFactory, Depends(get_session_factory)]
# For a frequent route with a single read, which then needs no session, BEGIN or COMMIT.
AutocommitEngine = Annotated[AsyncEngine, Depends(get_autocommit_engine)]
