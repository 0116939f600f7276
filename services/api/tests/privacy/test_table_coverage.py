"""Fails when a table with user data is missing from the export or the deletion."""

import re

from pydantic.alias_generators import to_camel
from sqlalchemy import text

from luxkontor.privacy.export import SECRET_COLUMNS, build_ownership_conditions
from luxkontor.tables import load_metadata

# Reads the database's own catalog, so that the check is independent of the metadata that the export uses.
USER_REFERENCES_STATEMENT = text("""
    WITH RECURSIVE reference(table_id, is_cascading) AS (
        SELECT CAST(CAST('users' AS regclass) AS oid), true
        UNION
        SELECT conrelid, confdeltype = 'c' FROM pg_constraint JOIN reference ON confrelid = table_id
    )
    SELECT relname AS table_name, is_cascading FROM reference JOIN pg_class ON oid = table_id
""")


async def list_user_references(session_factory):
    async with session_factory() as session:
        return (await session.execute(USER_REFERENCES_STATEMENT)).all()


async def test_export_has_every_table_that_references_a_user(customer_client, session_factory):
    references = await list_user_references(session_factory)

    records = (await customer_client.post("/me/export")).json()["records"]

    assert set(records) == {to_camel(reference.table_name) for reference in references}


async def test_only_orders_and_their_payments_outlive_a_user(session_factory):
    references = await list_user_references(session_factory)

    assert {item.table_name for item in references if not item.is_cascading} == {"orders", "payment_attempts"}


def test_every_reference_to_user_data_is_a_foreign_key():
    columns = [column for table in load_metadata().sorted_tables for column in table.columns]
    pattern = re.compile(r"(user|owner|project|login_session|notification)_id$")

    assert [str(column) for column in columns if pattern.search(column.name) and not column.foreign_keys] == []


def test_every_column_named_like_a_credential_is_excluded_from_the_export():
    columns = [column for table in build_ownership_conditions() for column in table.columns]

    names = {str(column) for column in columns if re.search("token|secret|password|code_hash", column.name)}

    assert names - SECRET_COLUMNS == set()


def test_every_excluded_column_exists():
    assert SECRET_COLUMNS - {str(column) for table in build_ownership_conditions() for column in table.columns} == set()
