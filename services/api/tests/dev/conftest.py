import httpx2
import pytest

from dev.server.app import create_dev_app
from dev.server.databases import create_temporary_database
from dev.server.seed.database import seed_database
from dev.server.settings import create_dev_settings
from luxkontor.services import create_services
from tests.fakes import RecordingMailSender


@pytest.fixture(scope="module")
async def seeded_database_name():
    async with create_temporary_database() as name:
        await seed_database(name)
        yield name


@pytest.fixture(scope="module")
async def dev_app(seeded_database_name):
    settings = create_dev_settings(seeded_database_name, 8000)
    app = create_dev_app(settings, create_services(settings, RecordingMailSender()))
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def dev_client(dev_app):
    """A client of the seeded development application, signed in as the account customer."""
    async with httpx2.AsyncClient(transport=httpx2.ASGITransport(dev_app), base_url="http://127.0.0.1") as client:
        tokens = (await client.post("/dev/sessions", json={"account": "customer"})).json()
        client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
        yield client
