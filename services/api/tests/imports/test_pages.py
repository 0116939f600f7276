import asyncio
import shutil
import sys
from datetime import timedelta
from io import BytesIO

import pytest
from openpyxl import load_workbook
from sqlalchemy import func, select, update

from luxkontor.database import get_current_time
from luxkontor.imports.models import ImportRun, UploadChunk
from luxkontor.imports.runs.child_process import execute_run
from luxkontor.imports.runs.jobs import run_import_jobs
from luxkontor.imports.runs.service import discard_expired_runs
from luxkontor.jobs.models import Job
from tests.backoffice.browser import find_messages, find_texts, find_values
from tests.backoffice.conftest import browser_client, staff_client, staff_member
from tests.imports.support import create_archive, create_image, list_errors, list_warnings, save_workbook

__all__ = ["browser_client", "staff_client", "staff_member"]

CATALOG = "Artikelnummer;Bezeichnung;Listenpreis;Bilder\nA;Strahler;120\n"
UPLOAD_PATH = "/backoffice/uploads/imports/catalog"


@pytest.fixture
def read_scalar(session_factory):
    async def read_scalar(expression):
        async with session_factory() as session:
            return await session.scalar(select(expression))

    return read_scalar


@pytest.fixture
def process_run(session_factory, settings, read_scalar):
    """Does the work of the worker's child process without the cost of starting one."""

    async def process_run():
        await execute_run(session_factory, settings.media_directory, await read_scalar(ImportRun.id))

    return process_run


@pytest.fixture
def upload_catalog(staff_client):
    async def upload_catalog(content=CATALOG, **files):
        response = await staff_client.submit_form(UPLOAD_PATH, files={"file": ("a.csv", content.encode()), **files})
        return response.url.path

    return upload_catalog


@pytest.fixture
def create_preview(upload_catalog, process_run):
    async def create_preview(content=CATALOG, **files):
        path = await upload_catalog(content, **files)
        await process_run()
        return path

    return create_preview


async def test_upload_requires_a_staff_session(browser_client, read_scalar):
    response = await browser_client.submit_form(UPLOAD_PATH, files={"file": ("a.csv", b"A")})

    assert response.url.path == "/backoffice/sign-in"
    assert await read_scalar(func.count(ImportRun.id)) == 0


async def test_upload_without_a_file_shows_the_error(staff_client):
    response = await staff_client.submit_form(UPLOAD_PATH)

    assert (response.status_code, find_texts(response, "//*[@id='file-message']")) == (422, ["Please choose a file."])


async def test_running_import_refreshes_its_page(staff_client, upload_catalog):
    response = await staff_client.get(await upload_catalog())

    assert find_messages(response) == ["The import is waiting to start."]
    assert response.headers["Refresh"] == "2"


async def test_refresh_can_be_paused(staff_client, upload_catalog):
    response = await staff_client.get(await upload_catalog())
    [pause_url] = find_values(response, "//a[.='Pause page updates']/@href")

    paused_response = await staff_client.get(response.url.join(pause_url))

    assert find_messages(paused_response) == ["The import is waiting to start."]
    assert "Refresh" not in paused_response.headers


async def test_preview_shows_the_change_and_stores_nothing(staff_client, create_preview, import_file, get_product):
    await import_file(CATALOG.replace("120", "100"))

    response = await staff_client.get(await create_preview())

    assert find_texts(response, "//td") == ["A Row 2", "Strahler", "€120.00", "List price: €100.00 → €120.00"]
    assert (await get_product())["listPrice"] == "100.00"


async def test_errors_are_shown_in_the_language_of_the_page(staff_client, create_preview):
    path = await create_preview(CATALOG + "<b>B</b>;Panel;\n")

    response = await staff_client.get(path, params={"language": "de"})

    assert find_texts(response, "//td") == ["<b>B</b> Zeile 3", "Listenpreis", "Der Preis fehlt."]


async def test_file_error_is_shown(staff_client, create_preview):
    assert find_messages(await staff_client.get(await create_preview(""))) == ["The file is empty."]


async def test_damaged_media_archive_is_shown(staff_client, create_preview):
    response = await staff_client.get(await create_preview(media=("media.zip", b"no archive")))

    assert find_messages(response) == ["The XLSX or ZIP file is damaged, incomplete or protected by a password."]


async def test_worker_applies_a_confirmed_preview_with_its_media(
    staff_client, create_preview, session_factory, settings, get_product, anonymous_client
):
    archive = create_archive({"bilder/a.png": create_image("orange")})
    path = await create_preview(CATALOG.replace("120", "120;a.png"), media=("media.zip", archive))

    await staff_client.submit_form(f"{path}/apply")
    await run_import_jobs(session_factory, settings)

    assert find_texts(await staff_client.get("/backoffice/imports"), "//td")[1:] == ["Catalog", "1 new", "Applied"]
    assert (await anonymous_client.get((await get_product())["thumbnailUrl"])).status_code == 200


@pytest.mark.parametrize(("form", "product_count"), [({}, 0), ({"skipInvalidRows": "true"}, 1)])
async def test_invalid_rows_are_skipped_only_on_request(
    staff_client, create_preview, process_run, get_catalog, form, product_count
):
    path = await create_preview(CATALOG + "B;Panel;\n")

    await staff_client.submit_form(f"{path}/apply", form)
    await process_run()

    assert len((await get_catalog())["products"]) == product_count


async def test_repeated_confirmation_adds_no_job(staff_client, create_preview, read_scalar):
    path = await create_preview()
    await staff_client.submit_form(f"{path}/apply")
    job_count = await read_scalar(func.count(Job.id))

    await staff_client.submit_form(f"{path}/apply")

    assert await read_scalar(func.count(Job.id)) - job_count == 0


async def test_discarded_preview_cannot_be_applied(staff_client, create_preview):
    path = await create_preview()
    await staff_client.submit_form(f"{path}/discard")

    response = await staff_client.submit_form(f"{path}/apply")

    assert find_messages(response) == ["The preview was discarded or has expired. Nothing was stored."]


async def test_expired_preview_loses_its_upload(create_preview, session_factory, read_scalar):
    await create_preview()
    async with session_factory.begin() as session:
        await session.execute(update(ImportRun).values(created_at=get_current_time() - timedelta(days=8)))

    await discard_expired_runs(session_factory)

    assert (await read_scalar(ImportRun.status), await read_scalar(func.count(UploadChunk.run_id))) == ("discarded", 0)


async def test_next_worker_finishes_the_import_of_a_stopped_one(upload_catalog, session_factory, settings, read_scalar):
    await upload_catalog()
    stopped_worker = asyncio.create_task(run_import_jobs(session_factory, settings))
    while not await read_scalar(ImportRun.attempt_count):
        assert not stopped_worker.done()
    stopped_worker.cancel()
    await asyncio.wait([stopped_worker])

    await run_import_jobs(session_factory, settings)

    assert await read_scalar(ImportRun.status) == "checked"


async def test_import_whose_process_keeps_failing_ends(
    upload_catalog, session_factory, settings, staff_client, monkeypatch
):
    path = await upload_catalog()
    monkeypatch.setattr(sys, "executable", shutil.which("false"))

    await run_import_jobs(session_factory, settings)

    assert find_messages(await staff_client.get(path)) == [
        "A technical error ended the import, and nothing was stored. Please upload the file again."
    ]


@pytest.mark.parametrize(("language", "row"), [("de", "A;Strahler;10"), ("en", "A,Strahler,10")])
async def test_filled_csv_template_is_accepted(staff_client, import_file, language, row):
    response = await staff_client.get("/backoffice/imports/templates/catalog.csv", params={"language": language})

    report = await import_file(response.content + row.encode())

    assert (list_errors(report), list_warnings(report)) == ([], [])


@pytest.mark.parametrize(
    ("kind", "row"), [("catalog", ["A", "Strahler", 10]), ("prices", ["A", "INSTALLER", 8]), ("stock", ["A", 5])]
)
async def test_filled_workbook_template_is_accepted(staff_client, import_file, factory, company, kind, row):
    await factory.create_variant(article_no="A")
    response = await staff_client.get(f"/backoffice/imports/templates/{kind}.xlsx", params={"language": "de"})
    workbook = load_workbook(BytesIO(response.content))
    workbook.active.append(row)

    report = await import_file(save_workbook(workbook), kind)

    assert (list_errors(report), list_warnings(report)) == ([], [])
