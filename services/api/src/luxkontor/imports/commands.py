import asyncio
from pathlib import Path
from typing import Annotated

import typer
from asyncpg import InterfaceError, PostgresError
from sqlalchemy.exc import SQLAlchemyError

from luxkontor.connection import open_session_factory
from luxkontor.imports.console import print_json_report, print_text_report
from luxkontor.imports.errors import InputError
from luxkontor.imports.options import ImportKind, ImportOptions
from luxkontor.imports.report import Report
from luxkontor.imports.service import run_import
from luxkontor.settings import StorageSettings, load_settings

cli = typer.Typer()

FileArgument = Annotated[Path, typer.Argument(metavar="FILE", exists=True, dir_okay=False)]
DryRunOption = Annotated[bool, typer.Option("--dry-run", help="Check the file and store nothing.")]
JsonOption = Annotated[bool, typer.Option("--json", help="Print the articles and errors as JSON.")]
SkipOption = Annotated[bool, typer.Option("--skip-invalid-rows", help="Store the valid rows despite errors in others.")]
MediaOption = Annotated[
    Path | None,
    typer.Option("--media-directory", exists=True, file_okay=False, help="Holds the images and datasheets of FILE."),
]


@cli.command()
def import_catalog(
    path: FileArgument,
    dry_run: DryRunOption = False,
    as_json: JsonOption = False,
    skip_invalid_rows: SkipOption = False,
    media_source_directory: MediaOption = None,
) -> None:
    """Import products and variants from a CSV, XLSX or BMEcat file."""
    options = ImportOptions(ImportKind.CATALOG, path, dry_run, skip_invalid_rows, media_source_directory)
    _run_command(options, as_json=as_json)


@cli.command()
def import_prices(
    path: FileArgument,
    dry_run: DryRunOption = False,
    as_json: JsonOption = False,
    skip_invalid_rows: SkipOption = False,
) -> None:
    """Import customer prices from a CSV or XLSX file."""
    _run_command(ImportOptions(ImportKind.PRICES, path, dry_run, skip_invalid_rows), as_json=as_json)


@cli.command()
def import_stock(
    path: FileArgument,
    dry_run: DryRunOption = False,
    as_json: JsonOption = False,
    skip_invalid_rows: SkipOption = False,
) -> None:
    """Import stock levels from a CSV or XLSX file."""
    _run_command(ImportOptions(ImportKind.STOCK, path, dry_run, skip_invalid_rows), as_json=as_json)


def _run_command(options: ImportOptions, *, as_json: bool) -> None:
    settings = load_settings(StorageSettings)
    report = Report(options)
    try:
        asyncio.run(_run_transaction(settings, report))
    except (OSError, InterfaceError, PostgresError, SQLAlchemyError) as error:
        cause = str(error).partition("\n")[0] or type(error).__name__
        report.reject_file(InputError("storage_unavailable", cause=cause))

    if as_json:
        print_json_report(report)
    else:
        print_text_report(report)
    if report.list_errors():
        raise typer.Exit(1)


async def _run_transaction(settings: StorageSettings, report: Report) -> None:
    async with open_session_factory(settings.database_url) as session_factory, session_factory.begin() as session:
        await run_import(session, report, settings.media_directory)
