import asyncio
import struct

import pytest
from sqlalchemy import event, func, select
from sqlalchemy.exc import DBAPIError

from luxkontor.database import create_engine, create_session_factory, is_connection_error
from luxkontor.jobs.models import Job
from luxkontor.jobs.queue import run_due_jobs


async def start_refusing_server(sqlstate):
    """Answer each startup message with a PostgreSQL ErrorResponse."""

    async def refuse_connection(reader, writer):
        await reader.read(4096)
        fields = f"SFATAL\0C{sqlstate}\0Mrefused\0\0".encode()
        writer.write(b"E" + struct.pack("!I", len(fields) + 4) + fields)
        await reader.read()
        writer.close()

    return await asyncio.start_server(refuse_connection, "127.0.0.1", 0)


async def terminate_own_connection(session, job):
    await session.execute(select(func.pg_terminate_backend(func.pg_backend_pid())))


@pytest.mark.parametrize("sqlstate", ["57P03", "53300"], ids=["starting or stopping", "too many connections"])
async def test_refused_connection_answers_503(app, anonymous_client, monkeypatch, sqlstate):
    async with await start_refusing_server(sqlstate) as server:
        _, port = server.sockets[0].getsockname()
        engine = create_engine(f"postgresql://127.0.0.1:{port}/luxkontor?ssl=disable")
        monkeypatch.setattr(app.state, "session_factory", create_session_factory(engine))

        response = await anonymous_client.get("/health")

    assert response.status_code == 503
    assert response.json()["error"]["code"] == "service_unavailable"


async def test_connection_that_closes_during_its_setup_answers_503(app, anonymous_client, monkeypatch, settings):
    engine = create_engine(settings.database_url)
    event.listen(engine.sync_engine, "connect", lambda _, entry: entry.driver_connection.terminate(), insert=True)
    monkeypatch.setattr(app.state, "session_factory", create_session_factory(engine))

    response = await anonymous_client.get("/health")

    assert response.status_code == 503


async def test_pool_replaces_connection_that_was_closed_while_idle(settings, session_factory):
    engine = create_engine(settings.database_url, pool_size=1)
    closed = asyncio.Event()
    async with engine.connect() as connection:
        driver_connection = (await connection.get_raw_connection()).driver_connection
        driver_connection.add_termination_listener(lambda _: closed.set())
    async with session_factory() as session:
        await session.execute(select(func.pg_terminate_backend(driver_connection.get_server_pid())))
    await closed.wait()

    async with engine.connect() as connection:
        assert await connection.scalar(select(1)) == 1
    await engine.dispose()


async def test_job_that_loses_its_connection_stays_queued_without_an_attempt(factory, session_factory):
    await factory.insert_row(Job(kind="test", payload={}))

    with pytest.raises(DBAPIError, check=is_connection_error):
        await run_due_jobs(session_factory, "test", terminate_own_connection)

    async with session_factory() as session:
        assert await session.scalar(select(Job.attempt_count)) == 0


async def test_failed_statement_is_no_connection_error(session_factory):
    async with session_factory() as session:
        with pytest.raises(DBAPIError) as error:
            await session.execute(select(func.div(1, 0)))

    assert not is_connection_error(error.value)
