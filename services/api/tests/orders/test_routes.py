from uuid import uuid4

import pytest

from luxkontor.orders.values import Tracking


@pytest.fixture
async def order(factory, customer):
    return await factory.create_order(customer, reference="first")


async def read_page(client, **parameters):
    return (await client.get("/orders", params=parameters)).json()


def get_references(page):
    return [order["reference"] for order in page["items"]]


async def test_orders_require_login(anonymous_client, order):
    assert (await anonymous_client.get("/orders")).status_code == 401
    assert (await anonymous_client.get(f"/orders/{order.id}")).status_code == 401


async def test_pending_user_sees_no_order(pending_client, order):
    assert (await read_page(pending_client))["items"] == []
    assert (await pending_client.get(f"/orders/{order.id}")).status_code == 404


async def test_other_company_sees_no_order(other_company_client, order):
    assert (await read_page(other_company_client))["items"] == []
    assert (await other_company_client.get(f"/orders/{order.id}")).status_code == 404


async def test_colleague_sees_order(create_client, factory, company, order):
    colleague_client = await create_client(await factory.create_user(company=company))

    assert get_references(await read_page(colleague_client)) == ["first"]
    assert (await colleague_client.get(f"/orders/{order.id}")).json()["reference"] == "first"


async def test_unknown_order_answers_404(customer_client):
    assert (await customer_client.get(f"/orders/{uuid4()}")).status_code == 404


@pytest.mark.parametrize("statuses", [(), ("received", "confirmed", "shipped")], ids=["unpaid", "shipped"])
async def test_list_item_equals_detail(factory, customer, customer_client, statuses):
    order = await factory.create_order(customer, payment="online", note='Tor "Süd"\n\\')
    await factory.advance_order(order, *statuses, tracking=Tracking(carrier="Test Logistik"))

    page = await read_page(customer_client)

    assert page["items"] == [(await customer_client.get(f"/orders/{order.id}")).json()]


@pytest.mark.parametrize("status", ["received", "cancelled"])
async def test_payment_url_ends_with_pending_payment(factory, customer, customer_client, status):
    order = await factory.advance_order(await factory.create_order(customer, payment="online"), status)

    assert (await customer_client.get(f"/orders/{order.id}")).json()["paymentUrl"] is None


async def test_next_cursor_continues_list(factory, customer, customer_client, order):
    for reference in ("second", "third"):
        await factory.create_order(customer, reference=reference)

    first_page = await read_page(customer_client, limit=2)
    last_page = await read_page(customer_client, limit=2, cursor=first_page["nextCursor"])

    assert (get_references(first_page), get_references(last_page)) == (["first", "second"], ["third"])
    assert last_page["nextCursor"] is None


async def test_page_ends_at_line_limit(monkeypatch, factory, customer, customer_client, order):
    monkeypatch.setattr("luxkontor.orders.history.PAGE_LINE_COUNT", 1)
    await factory.create_order(customer, reference="second")

    first_page = await read_page(customer_client)
    last_page = await read_page(customer_client, cursor=first_page["nextCursor"])

    assert (get_references(first_page), get_references(last_page)) == (["first"], ["second"])


async def test_sync_cursor_returns_only_changed_orders(factory, customer, customer_client, order):
    await factory.create_order(customer, reference="second")
    sync_cursor = (await read_page(customer_client))["syncCursor"]
    await factory.advance_order(order, "confirmed")

    page = await read_page(customer_client, cursor=sync_cursor)

    assert [(item["reference"], item["status"]) for item in page["items"]] == [("first", "confirmed")]


async def test_sync_cursor_stays_without_changes(customer_client, order):
    sync_cursor = (await read_page(customer_client))["syncCursor"]

    page = await read_page(customer_client, cursor=sync_cursor)

    assert page == {"items": [], "nextCursor": None, "syncCursor": sync_cursor}


@pytest.mark.parametrize("parameters", [{"cursor": "invalid"}, {"limit": 0}, {"limit": 501}])
async def test_invalid_page_parameter_is_refused(customer_client, parameters):
    assert (await customer_client.get("/orders", params=parameters)).status_code == 422
