"""The commands that manage staff accounts."""

import asyncio
import sys
from collections.abc import Awaitable, Callable
from functools import partial
from typing import Annotated, TypeVar

import typer
from asyncpg import PostgresError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.forms import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from luxkontor.accounts.service import parse_email
from luxkontor.backoffice.staff import (
    create_staff_member,
    delete_staff_member,
    list_staff_emails,
    set_staff_password,
)
from luxkontor.connection import open_session_factory
from luxkontor.errors import ApiError
from luxkontor.settings import StorageSettings, load_settings

ResultT = TypeVar("ResultT")

cli = typer.Typer()


@cli.command()
def create_staff(email: Annotated[str, typer.Argument()] = "") -> None:
    """Create a back office account. Prompts for a missing EMAIL and the password, or reads them from standard input."""
    email = email or typer.prompt("Email address")
    if parse_email(email) is None:
        raise SystemExit(f"EMAIL must be an email address, got {email!r}")
    run_transaction(partial(create_staff_member, email=email, password=read_password()))
    typer.echo(f"Created {email}. Sign in at /backoffice.")


@cli.command()
def reset_staff_password(email: str) -> None:
    """Replace the password of a back office account and end its sessions."""
    run_transaction(partial(set_staff_password, email=email, password=read_password()))
    typer.echo(f"Changed the password of {email}.")


@cli.command()
def remove_staff(email: str) -> None:
    """Delete a back office account and end its sessions."""
    run_transaction(partial(delete_staff_member, email=email))
    typer.echo(f"Removed {email}.")


@cli.command()
def list_staff() -> None:
    """Print the email address of each back office account."""
    for email in run_transaction(list_staff_emails):
        typer.echo(email)


def read_password() -> str:
    if sys.stdin.isatty():
        password: str = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    else:
        password = sys.stdin.readline().rstrip("\r\n")
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise SystemExit(
            f"password must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters, got {len(password)}"
        )
    return password


def run_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run operation on the database at DATABASE_URL. An expected error exits with its message."""
    database_url = load_settings(StorageSettings).database_url

    async def run_operation() -> ResultT:
        async with open_session_factory(database_url) as session_factory, session_factory.begin() as session:
            return await operation(session)

    try:
        return asyncio.run(run_operation())
    except ApiError as error:
        raise SystemExit(error.message) from None
    except (OSError, DBAPIError, PostgresError) as error:
        cause, _, _ = str(error).partition("\n")
        raise SystemExit(f"the database at DATABASE_URL is unreachable or not migrated: {cause}") from None
