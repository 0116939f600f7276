"""Command-line interface: python -m luxkontor COMMAND"""

import json
from pathlib import Path

import typer

from luxkontor.backoffice.commands import cli as backoffice_cli
from luxkontor.imports.commands import cli as imports_cli

cli = typer.Typer(help="Administer Luxkontor.", no_args_is_help=True, add_completion=False)
cli.add_typer(backoffice_cli)
cli.add_typer(imports_cli)


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH."""
    # Imported here because it loads every route, which would delay the start of the other commands.
    from luxkontor.openapi import build_openapi_document

    output_path.write_text(json.dumps(build_openapi_document(), indent=2) + "\n", encoding="utf-8")
