import httpx2
import pytest
from sqlalchemy import text

from dev.server.databases import create_temporary_database, get_database_url
from luxkontor.accounts.login_sessions import create_login_session
from luxkontor.app import create_app
from luxkontor.services import create_services
from luxkontor.settings import Settings
from luxkontor.tables import load_metadata
from tests.factories import Factory
from tests.fakes import RecordingMailSender

PUBLIC_URL = "https://api.example.com"


@pytest.fixture(scope="session")
async def database_name():
    async with create_temporary_database() as name:
        yield name


@pytest.fixture(scope="session")
def settings(database_name, tmp_path_factory):
    return Settings(
        database_url=get_database_url(database_name),
        media_directory=tmp_path_factory.mktemp("media"),
        public_url=PUBLIC_URL,
        secret_key="test-secret-key-with-32-characters",
    )


@pytest.fixture(scope="session")
async def running_app(settings):
    app = create_app(settings, create_services(settings, RecordingMailSender()))
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def mail_sender():
    return RecordingMailSender()


@pytest.fixture
async def app(running_app, settings, mail_sender):
    """The application on an empty database. A test may replace app.state.settings and app.state.services."""
    running_app.state.settings = settings
    running_app.state.services = create_services(settings, mail_sender)
    deletions = "".join(f'DELETE FROM "{table.name}";' for table in reversed(load_metadata().sorted_tables))
    async with running_app.state.session_factory.begin() as session:
        await session.execute(text(f"DO $$ BEGIN {deletions} END $$"))
    return running_app


@pytest.fixture
def session_factory(app):
    return app.state.session_factory


@pytest.fixture
def factory(session_factory):
    return Factory(session_factory)


@pytest.fixture
def create_client(app, settings, session_factory):
    async def create_client(user=None):
        client = httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url=PUBLIC_URL)
        if user is not None:
            async with session_factory.begin() as session:
                client.tokens = await create_login_session(session, settings.secret_key, user.id)
            client.headers["Authorization"] = f"Bearer {client.tokens.access_token}"
        return client

    return create_client


@pytest.fixture
async def company(factory):
    return await factory.create_company(price_list_id="INSTALLER")


@pytest.fixture
async def customer(factory, company):
    return await factory.create_user(company=company)


@pytest.fixture
async def anonymous_client(create_client):
    return await create_client()


@pytest.fixture
async def customer_client(create_client, customer):
    return await create_client(customer)


@pytest.fixture
async def pending_client(create_client, factory):
    return await create_client(await factory.create_user())


@pytest.fixture
async def other_company_client(create_client, factory):
    return await create_client(await factory.create_user(company=await factory.create_company()))
