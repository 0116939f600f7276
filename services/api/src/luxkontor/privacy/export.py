"""Exports every row that references a user. The tables come from the metadata, so a new one is included by default."""

from functools import cache
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Select, Table, bindparam, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.addresses import list_company_addresses
from luxkontor.accounts.models import User
from luxkontor.accounts.schemas import AddressResponse, CompanyResponse
from luxkontor.database import get_current_time
from luxkontor.privacy.schemas import DataExport
from luxkontor.tables import load_metadata

# Credentials, which must not end up in a file that the user passes on.
SECRET_COLUMNS = {
    "account_links.token_hash",
    "authorization_codes.code_challenge",
    "authorization_codes.code_hash",
    # A queued mail can hold a password reset link.
    "jobs.payload",
    "login_sessions.previous_refresh_token_hash",
    "login_sessions.refresh_token_hash",
    "projects.share_token",
    "push_tokens.token",
    "users.password_hash",
}


async def export_user_data(session: AsyncSession, user: User) -> DataExport:
    records = {}
    for table, condition in build_ownership_conditions().items():
        result = await session.execute(_select_exported_columns(table).where(condition), {"user_id": user.id})
        records[to_camel(table.name)] = [dict(row) for row in result.mappings()]

    addresses = await list_company_addresses(session, user.company_id) if user.company_id else []
    return DataExport(
        exported_at=get_current_time(),
        company=CompanyResponse.model_validate(user.company) if user.company else None,
        addresses=[AddressResponse.model_validate(address) for address in addresses],
        records=records,
    )


@cache
def build_ownership_conditions() -> dict[Table, ColumnElement[bool]]:
    """Return, for each table with a chain of foreign keys to users, the condition that matches the rows of :user_id."""
    metadata = load_metadata()
    conditions = {metadata.tables[User.__tablename__]: User.id == bindparam("user_id")}
    # sorted_tables lists a table after the tables that it references.
    for table in metadata.sorted_tables:
        references = [
            tuple_(*constraint.columns).in_(
                select(*(key.column for key in constraint.elements)).where(conditions[constraint.referred_table])
            )
            for constraint in table.foreign_key_constraints
            if constraint.referred_table in conditions
        ]
        if references:
            conditions[table] = or_(*references)
    return conditions


def _select_exported_columns(table: Table) -> Select[*tuple[Any, ...]]:
    columns = [column for column in table.columns if f"{table.name}.{column.name}" not in SECRET_COLUMNS]
    return select(*(column.label(to_camel(column.name)) for column in columns)).order_by(*table.primary_key)
