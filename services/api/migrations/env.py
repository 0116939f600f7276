import asyncio
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Connection

from luxkontor.column_types import ValidatedJson
from luxkontor.database import create_engine
from luxkontor.settings import StorageSettings, load_settings
from luxkontor.tables import load_metadata


def render_item(item_type: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render ValidatedJson as plain JSONB, so that no migration imports application code."""
    if item_type == "type" and isinstance(item, ValidatedJson):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    return False


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=load_metadata(), render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


async def main() -> None:
    database_url = context.config.attributes.get("database_url") or load_settings(StorageSettings).database_url
    engine = create_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(main())
