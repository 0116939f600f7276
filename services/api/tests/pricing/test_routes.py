import pytest
from sqlalchemy import update

from luxkontor.pricing.models import CustomerPrice


@pytest.fixture(autouse=True)
async def create_installer_price(factory):
    await factory.create_price(await factory.create_variant(article_no="A"), "80")


async def test_customer_receives_company_prices(customer_client):
    response = await customer_client.get("/prices")

    assert response.json()["items"] == [
        {"priceListId": "INSTALLER", "articleNo": "A", "netPrice": "80.00", "validUntil": None}
    ]


async def test_other_company_receives_no_prices(other_company_client):
    response = await other_company_client.get("/prices")

    assert response.json()["items"] == []


async def test_pending_user_receives_no_prices(pending_client):
    response = await pending_client.get("/prices")

    assert response.json()["items"] == []


async def test_unchanged_prices_are_not_sent_again(customer_client):
    cursor = (await customer_client.get("/prices")).json()["syncCursor"]

    response = await customer_client.get("/prices", params={"cursor": cursor})

    assert response.json()["items"] == []


async def test_removed_price_is_reported(customer_client, session_factory):
    cursor = (await customer_client.get("/prices")).json()["syncCursor"]
    async with session_factory.begin() as session:
        await session.execute(update(CustomerPrice).values(net_price=None))

    response = await customer_client.get("/prices", params={"cursor": cursor})

    assert [item["netPrice"] for item in response.json()["items"]] == [None]
