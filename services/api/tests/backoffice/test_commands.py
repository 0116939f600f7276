import asyncio

import pytest
from typer.testing import CliRunner

from luxkontor.cli import cli
from tests.pages.browser import get_heading

PASSWORD = "a-password-from-stdin"


@pytest.fixture
def run_command(app, settings):
    async def run_command(*arguments, stdin=PASSWORD, database_url=settings.database_url):
        environment = {"DATABASE_URL": database_url}
        # The command starts its own event loop.
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, input=f"{stdin}\n", env=environment)

    return run_command


@pytest.mark.parametrize(
    ("command", "email"), [("create-staff", "New@Example.com"), ("reset-staff-password", "staff@example.com")]
)
async def test_password_from_command_signs_in(run_command, browser_client, staff_member, command, email):
    await run_command(command, email)

    response = await browser_client.submit_form("/backoffice/sign-in", {"email": email, "password": PASSWORD})

    assert get_heading(response) == "Orders"


@pytest.mark.parametrize("command", ["reset-staff-password", "remove-staff"])
async def test_command_ends_sessions(run_command, staff_client, command):
    await run_command(command, "staff@example.com")

    assert (await staff_client.get("/backoffice/orders")).url.path == "/backoffice/sign-in"


async def test_list_omits_removed_account(run_command, staff_member):
    await run_command("create-staff", "new@example.com")
    await run_command("remove-staff", "staff@example.com")

    assert (await run_command("list-staff")).output == "new@example.com\n"


@pytest.mark.parametrize(
    ("command", "email", "password", "expected_output"),
    [
        ("create-staff", "staff@example.com", PASSWORD, "email 'staff@example.com' is already in use\n"),
        ("create-staff", "staff", PASSWORD, "EMAIL must be an email address, got 'staff'\n"),
        ("create-staff", "new@example.com", "short", "password must have 12 to 256 characters, got 5\n"),
        ("remove-staff", "new@example.com", "", "staff account 'new@example.com' does not exist\n"),
    ],
)
async def test_invalid_input_exits_with_message(run_command, staff_member, command, email, password, expected_output):
    result = await run_command(command, email, stdin=password)

    assert (result.exit_code, result.output) == (1, expected_output)


async def test_unreachable_database_exits_with_message(run_command, tmp_path):
    result = await run_command("list-staff", database_url=f"postgresql:///luxkontor?host={tmp_path}")

    assert result.output.startswith("the database at DATABASE_URL is unreachable or not migrated: ")


async def test_malformed_database_url_exits_with_message(run_command):
    result = await run_command("list-staff", database_url="not a URL")

    assert result.output == "DATABASE_URL must have the form postgresql://USER:PASSWORD@HOST:PORT/DATABASE\n"


async def test_creation_prompts_for_a_missing_email_address(run_command):
    await run_command("create-staff", stdin=f"new@example.com\n{PASSWORD}")

    assert (await run_command("list-staff")).output == "new@example.com\n"
