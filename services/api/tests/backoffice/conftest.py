import pytest

from dev.server.accounts import get_test_password_hash
from luxkontor.backoffice.models import StaffMember
from luxkontor.backoffice.staff_sessions import SESSION_COOKIE_NAME, create_staff_session
from tests.backoffice.browser import BrowserClient


@pytest.fixture
async def staff_member(factory):
    return await factory.insert_row(StaffMember(email="staff@example.com", password_hash=get_test_password_hash()))


@pytest.fixture
def browser_client(app):
    return BrowserClient(app)


@pytest.fixture
async def staff_client(app, session_factory, staff_member):
    client = BrowserClient(app)
    async with session_factory.begin() as session:
        token = await create_staff_session(session, staff_member.id)
    client.cookies.set(SESSION_COOKIE_NAME, token, domain=client.base_url.host)
    return client
