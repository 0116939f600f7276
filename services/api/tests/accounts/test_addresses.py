import asyncio

import pytest

from luxkontor.accounts.models import Address

ADDRESS = {"label": "Baustelle", "street": "Testweg 2", "zip": "10115", "city": "Berlin", "country": "DE"}


@pytest.fixture
async def address(factory, company):
    return await factory.create_address(company)


async def list_labels(client):
    return [item["label"] for item in (await client.get("/me/addresses")).json()["items"]]


async def test_colleague_sees_a_new_address(customer_client, create_client, factory, company):
    colleague_client = await create_client(await factory.create_user(company=company))

    response = await customer_client.post("/me/addresses", json=ADDRESS)

    assert response.status_code == 201
    assert await list_labels(colleague_client) == ["Baustelle"]


async def test_update_replaces_every_field(customer_client, address):
    await customer_client.put(f"/me/addresses/{address.id}", json=ADDRESS)

    items = (await customer_client.get("/me/addresses")).json()["items"]

    assert items == [{"id": str(address.id), "companyId": str(address.company_id), **ADDRESS}]


async def test_deleted_address_stays_on_its_order(customer_client, factory, customer):
    order = await factory.create_order(customer)

    await customer_client.delete(f"/me/addresses/{order.address_id}")

    assert await list_labels(customer_client) == []
    assert (await customer_client.get(f"/orders/{order.id}")).json()["address"]["street"] == "Teststraße 1"


@pytest.mark.parametrize(("method", "path"), [("POST", ""), ("PUT", "/{id}"), ("DELETE", "/{id}")])
async def test_change_is_published_to_the_company(app, customer_client, address, method, path):
    with app.state.event_hub.subscribe_topics({address.company_id}) as subscription:
        await customer_client.request(method, "/me/addresses" + path.format(id=address.id), json=ADDRESS)

        assert await asyncio.wait_for(subscription.get_message(), timeout=10) == '{"type":"addresses_changed"}'


async def test_parallel_requests_cannot_exceed_200_addresses(customer_client, session_factory, company):
    async with session_factory.begin() as session:
        session.add_all(Address(company_id=company.id, **ADDRESS) for _ in range(199))

    responses = await asyncio.gather(*(customer_client.post("/me/addresses", json=ADDRESS) for _ in range(3)))

    assert [item.json()["error"]["code"] for item in responses if item.is_error] == ["address_limit_reached"] * 2


@pytest.mark.parametrize(
    "fields", [{"label": " "}, {"street": "x" * 121}, {"zip": 10115}, {"city": "nul\x00"}, {"country": "Germany"}]
)
async def test_invalid_address_is_refused(customer_client, fields):
    assert (await customer_client.post("/me/addresses", json=ADDRESS | fields)).status_code == 422
