import pytest


@pytest.fixture
async def order(factory, customer):
    return await factory.create_order(customer, reference="invoice")


@pytest.fixture
async def unpaid_order(factory, customer):
    return await factory.create_order(customer, payment="online", reference="online")


async def read_page(client, **parameters):
    return (await client.get("/erp/orders", params=parameters)).json()


async def read_statuses(client, **parameters):
    return [(item["reference"], item["status"]) for item in (await read_page(client, **parameters))["items"]]


async def put_status(client, order, status, **fields):
    return await client.put(f"/erp/orders/{order.id}/status", json={"status": status, **fields})


async def test_order_names_its_customer(erp_client, order):
    [item] = (await read_page(erp_client))["items"]

    assert (item["customerNumber"], item["companyName"], item["gross"]) == ("K-1", "Test GmbH", "119.00")
    assert item["orderedBy"] == {"displayName": "Test User", "email": "user2@example.com"}


async def test_order_of_deleted_account_has_no_contact(erp_client, customer_client, order):
    (await customer_client.delete("/me")).raise_for_status()

    assert (await erp_client.get(f"/erp/orders/{order.id}")).json()["orderedBy"] is None


@pytest.mark.parametrize("statuses", [[], ["cancelled"]])
async def test_unpaid_order_is_hidden(erp_client, factory, unpaid_order, statuses):
    await factory.advance_order(unpaid_order, *statuses)

    assert await read_statuses(erp_client) == []
    assert (await erp_client.get(f"/erp/orders/{unpaid_order.id}")).status_code == 404


async def test_cursor_returns_older_order_that_is_paid_later(erp_client, factory, unpaid_order, order):
    cursor = (await read_page(erp_client))["syncCursor"]

    await factory.advance_order(unpaid_order, "received")

    assert await read_statuses(erp_client, cursor=cursor) == [("online", "received")]


async def test_cursor_returns_cancellation_of_received_order(erp_client, factory, order):
    cursor = (await read_page(erp_client))["syncCursor"]

    await factory.advance_order(order, "cancelled")

    assert await read_statuses(erp_client, cursor=cursor) == [("invoice", "cancelled")]


async def test_next_cursor_continues_the_list(erp_client, factory, customer, order):
    await factory.create_order(customer, reference="second")

    cursor = (await read_page(erp_client, limit=1))["nextCursor"]

    assert await read_statuses(erp_client, cursor=cursor) == [("second", "received")]


async def test_shipment_reaches_the_customer(erp_client, customer_client, order):
    await put_status(erp_client, order, "confirmed")

    response = await put_status(erp_client, order, "shipped", tracking={"trackingNumber": "0034"})

    assert response.json()["status"] == "shipped"
    assert (await customer_client.get(f"/orders/{order.id}")).json()["tracking"]["trackingNumber"] == "0034"


@pytest.mark.parametrize(("tracking", "expected_carrier"), [(None, "DHL"), ({"carrier": "DPD"}, "DPD")])
async def test_repeated_shipment_replaces_only_given_tracking(erp_client, order, tracking, expected_carrier):
    await put_status(erp_client, order, "confirmed")
    await put_status(erp_client, order, "shipped", tracking={"carrier": "DHL"})

    response = await put_status(erp_client, order, "shipped", tracking=tracking)

    assert response.json()["tracking"]["carrier"] == expected_carrier


async def test_skipped_status_is_refused(erp_client, order):
    response = await put_status(erp_client, order, "delivered")

    assert (response.status_code, response.json()["error"]["code"]) == (409, "invalid_transition")


@pytest.mark.parametrize(("status", "tracking"), [("confirmed", {"carrier": "DHL"}), ("shipped", {"number": "0034"})])
async def test_tracking_that_would_be_lost_is_refused(erp_client, order, status, tracking):
    assert (await put_status(erp_client, order, status, tracking=tracking)).status_code == 422


@pytest.mark.parametrize(("status", "expected_code"), [("received", 422), ("confirmed", 404), ("cancelled", 404)])
async def test_unpaid_order_cannot_be_changed(erp_client, unpaid_order, status, expected_code):
    assert (await put_status(erp_client, unpaid_order, status)).status_code == expected_code
