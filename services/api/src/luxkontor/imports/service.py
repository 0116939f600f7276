import asyncio
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.imports.catalog.importer import import_catalog_records
from luxkontor.imports.errors import InputError
from luxkontor.imports.files import read_file
from luxkontor.imports.options import ImportKind
from luxkontor.imports.price_importer import import_price_records
from luxkontor.imports.report import Report
from luxkontor.imports.stock_importer import import_stock_records
from luxkontor.imports.validation import reject_duplicate_articles


async def run_import(session: AsyncSession, report: Report, media_directory: Path) -> None:
    """Run the import that report.options describes, and fill report while it proceeds.

    The work is CPU-bound, so the API and the worker never call this function in their own process.
    """
    try:
        # The thread lets the caller publish the progress meanwhile.
        await asyncio.to_thread(read_file, report)
    except InputError as error:
        report.reject_file(error)
        return

    reject_duplicate_articles(report.records)
    match report.options.kind:
        case ImportKind.CATALOG:
            await import_catalog_records(session, report, media_directory)
        case ImportKind.PRICES:
            await import_price_records(session, report)
        case ImportKind.STOCK:
            await import_stock_records(session, report)
