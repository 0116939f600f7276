import pytest

from luxkontor.imports.options import ImportKind, ImportOptions
from luxkontor.imports.report import Report
from luxkontor.imports.service import run_import


@pytest.fixture
def import_file(session_factory, settings, tmp_path):
    """Import content, which is text or bytes, and return the report."""

    async def import_file(content, kind="catalog", **options):
        path = tmp_path / "upload"
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        report = Report(ImportOptions(ImportKind(kind), path, **options))
        async with session_factory.begin() as session:
            await run_import(session, report, settings.media_directory)
        return report

    return import_file


@pytest.fixture
def get_catalog(anonymous_client):
    async def get_catalog(**parameters):
        return (await anonymous_client.get("/catalog", params=parameters)).json()

    return get_catalog


@pytest.fixture
def get_product(get_catalog):
    """Return the only product of the catalog as the app receives it."""

    async def get_product():
        [product] = (await get_catalog())["products"]
        return product

    return get_product
