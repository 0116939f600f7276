import asyncio
import json

import pytest

from dev.server.accounts import get_test_password_hash
from luxkontor.backoffice.api_keys import store_api_key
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


@pytest.fixture
async def erp_client(create_client, session_factory):
    async with session_factory.begin() as session:
        await store_api_key(session, name="ERP", key="test-api-key")
    client = await create_client()
    client.headers["Authorization"] = "Bearer test-api-key"
    return client


@pytest.fixture
def receive_company_event(app, company):
    with app.state.event_hub.subscribe_topics({company.id}) as subscription:

        async def receive_company_event():
            return json.loads(await asyncio.wait_for(subscription.get_message(), timeout=10))

        yield receive_company_event
