"""The output of the import commands."""

import json
import sys

import typer

from luxkontor.imports.options import ImportKind
from luxkontor.imports.report import Finding, Report
from luxkontor.imports.summary import PREVIEW_COLUMNS
from luxkontor.localization import Language

# The keys that every article has in the JSON output, in addition to the columns of the file.
JSON_KEYS = PREVIEW_COLUMNS | {ImportKind.CATALOG: ["ean", "nameDe", "nameEn", "listPrice"]}


def print_json_report(report: Report) -> None:
    """Print one article per line, so that the output of a large import is never in memory as a whole."""
    document = {
        "applied": report.allows_writing(),
        "rowCounts": report.count_rows(),
        "errors": [_describe_finding(finding) for finding in report.list_errors()],
        "warnings": [_describe_finding(finding) for finding in report.list_warnings()],
    }
    sys.stdout.write(json.dumps(document).removesuffix("}") + ', "articles": [')
    default_values = dict.fromkeys(["articleNo", *JSON_KEYS[report.options.kind]])
    for index, record in enumerate(record for record in report.records if record.article_no):
        article = default_values | dict(sorted(record.values.items())) | {"status": record.status}
        sys.stdout.write(("," if index else "") + "\n" + json.dumps(article, default=str))
    sys.stdout.write("\n]}\n")


def print_text_report(report: Report) -> None:
    for label, findings in [("Warning", report.list_warnings()), ("Error", report.list_errors())]:
        for finding in findings:
            row = f", row {finding.row}" if finding.row else ""
            column = f", column {finding.column}" if finding.column else ""
            article = f" ({finding.article_no})" if finding.article_no else ""
            typer.echo(f"{label}{row}{article}{column}: {finding.format_message(Language.EN)}", err=True)

    if report.records:
        typer.echo("Rows: " + ", ".join(f"{count} {status}" for status, count in report.count_rows().items()) + ".")
    if report.allows_writing():
        typer.echo("The import was applied.")
    elif report.options.dry_run or not report.list_valid_records():
        typer.echo("Nothing was stored.")
    else:
        typer.echo("Nothing was stored. Correct the errors, or pass --skip-invalid-rows.")


def _describe_finding(finding: Finding) -> dict[str, object]:
    return {"row": finding.row, "column": finding.column, "message": finding.format_message(Language.EN)}
