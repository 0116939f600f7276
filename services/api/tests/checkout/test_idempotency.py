import asyncio

import pytest
from sqlalchemy import delete, update

from luxkontor.accounts.models import Address, Company
from luxkontor.catalog.models import Product
from tests.cart.support import change_cart, get_cart_quantities
from tests.payments.support import install_gateway_with_status


@pytest.mark.parametrize("payment", ["invoice", "online"])
async def test_50_concurrent_requests_create_one_order(app, customer_client, submit_checkout, count_orders, payment):
    install_gateway_with_status(app, 204)

    responses = await asyncio.gather(*(submit_checkout(payment=payment, cartRevision=1) for _ in range(50)))

    assert len({response.json()["id"] for response in responses}) == 1
    assert await count_orders() == 1
    assert (await customer_client.get("/stock/A")).json()["available"] == 7


async def test_repeated_key_succeeds_where_new_order_would_be_refused(submit_checkout, execute_statement):
    first_order = (await submit_checkout(cartRevision=1)).json()
    await execute_statement(update(Product).values(active=False))
    await execute_statement(update(Company).values(invoice_allowed=False))
    await execute_statement(delete(Address))

    response = await submit_checkout(cartRevision=1)

    assert response.json()["id"] == first_order["id"]


async def test_repeated_key_succeeds_while_payment_service_is_down(app, submit_checkout):
    install_gateway_with_status(app, 204)
    first_order = (await submit_checkout(payment="online")).json()
    install_gateway_with_status(app, 503)

    response = await submit_checkout(payment="online")

    assert response.json()["id"] == first_order["id"]


async def test_repeated_key_leaves_refilled_cart_alone(customer_client, submit_checkout, variants):
    await submit_checkout()
    await change_cart(customer_client, (variants["A"].id, 1))

    await submit_checkout()

    assert await get_cart_quantities(customer_client) == [1]


async def test_repeated_key_with_other_body_is_refused(submit_checkout):
    await submit_checkout()

    response = await submit_checkout(note="Gate 2")

    assert (response.status_code, response.json()["error"]["code"]) == (409, "idempotency_key_reused")


async def test_refused_request_does_not_consume_key(submit_checkout):
    await submit_checkout(expectedGross="1.00")

    assert (await submit_checkout()).status_code == 200


async def test_key_is_scoped_to_user(factory, company, create_client, checkout_body, submit_checkout, count_orders):
    colleague_client = await create_client(await factory.create_user(company=company))
    await submit_checkout()

    await colleague_client.post("/checkout", json=checkout_body)

    assert await count_orders() == 2


async def test_two_devices_cannot_order_one_cart_twice(submit_checkout):
    requests = [submit_checkout(idempotencyKey=key, cartRevision=1) for key in ("phone", "tablet")]

    responses = await asyncio.gather(*requests)

    assert sorted(response.status_code for response in responses) == [200, 409]
