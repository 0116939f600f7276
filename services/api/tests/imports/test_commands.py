import asyncio
import json

import pytest
from typer.testing import CliRunner

from luxkontor.imports.commands import cli

CATALOG = "Artikelnummer;Bezeichnung;Listenpreis\nA;Strahler;1.234,50 €\n"


@pytest.fixture
def run_command(app, settings, tmp_path):
    async def run_command(name, content, *flags, database_url=settings.database_url):
        path = tmp_path / "input.csv"
        path.write_text(content, encoding="utf-8")
        environment = {"DATABASE_URL": database_url, "MEDIA_DIRECTORY": str(settings.media_directory)}
        # The command starts its own event loop.
        return await asyncio.to_thread(
            CliRunner().invoke, cli, [name, str(path), *flags], env=environment, catch_exceptions=False
        )

    return run_command


async def test_commands_fill_an_empty_database(run_command, customer_client):
    results = [
        await run_command("import-catalog", CATALOG),
        await run_command("import-prices", "priceListId,articleNo,netPrice\nINSTALLER,A,999"),
        await run_command("import-stock", "articleNo,onHandQuantity\nA,7"),
    ]

    assert [result.exit_code for result in results] == [0, 0, 0]
    assert (await customer_client.get("/prices")).json()["items"][0]["netPrice"] == "999.00"
    assert (await customer_client.get("/stock/A")).json()["available"] == 7


async def test_dry_run_prints_articles_and_errors_as_json(run_command):
    result = await run_command("import-catalog", CATALOG + "B;Panel;\n", "--dry-run", "--json")

    assert json.loads(result.stdout) == {
        "applied": False,
        "rowCounts": {"new": 1, "changed": 0, "unchanged": 0, "invalid": 1},
        "errors": [{"row": 3, "column": "listPrice", "message": "The price is missing."}],
        "warnings": [],
        "articles": [
            {
                "articleNo": "A",
                "ean": None,
                "nameDe": "Strahler",
                "nameEn": "Strahler",
                "listPrice": "1234.50",
                "status": "new",
            },
            {"articleNo": "B", "ean": None, "nameDe": "Panel", "nameEn": None, "listPrice": None, "status": "invalid"},
        ],
    }


async def test_error_is_printed_with_exit_code_1(run_command):
    result = await run_command("import-catalog", CATALOG + "B;Panel;\n")

    assert (result.exit_code, result.stderr) == (1, "Error, row 3 (B), column listPrice: The price is missing.\n")


@pytest.mark.parametrize("url_template", ["postgresql:///absent?host={directory}", "not a URL", "postgresql://:x/"])
async def test_unusable_database_names_the_setting(run_command, tmp_path, url_template):
    result = await run_command("import-catalog", CATALOG, database_url=url_template.format(directory=tmp_path))

    assert result.exit_code == 1
    assert "DATABASE_URL" in result.output
