import pytest

from tests.projects.support import create_item, save_project


@pytest.fixture
async def variant(factory):
    return await factory.create_variant(article_no="DL-1", attributes={"wattage": 14})


@pytest.fixture
async def project(customer_client, variant):
    items = [create_item(variant, room="Corridor")]
    return await save_project(customer_client, clientName="Muster", notes="Margin is thin", items=items)


@pytest.fixture
async def colleague_client(create_client, factory, company):
    return await create_client(await factory.create_user(company=company))
