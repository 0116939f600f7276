import asyncio

from alembic import command

from dev.server.databases import create_alembic_config


async def test_models_need_no_new_migration(database_name):
    config = create_alembic_config(database_name)
    messages = []
    config.print_stdout = messages.append

    await asyncio.to_thread(command.check, config)

    assert messages == ["No new upgrade operations detected."]
