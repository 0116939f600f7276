from datetime import UTC, datetime

import pytest
import time_machine

from luxkontor.orders.values import Tracking
from luxkontor.payments.models import PaymentAttempt, PaymentStatus
from tests.backoffice.browser import find_messages, find_row_links, find_texts, find_values
from tests.pages.browser import get_field_errors

TRACKING = {"carrier": "DHL", "trackingNumber": "0034", "trackingUrl": "https://example.com/0034"}
BLANK_TRACKING = dict.fromkeys(TRACKING, "")


@pytest.fixture
async def order(factory, customer):
    return await factory.create_order(customer, reference="Halle 3")


@pytest.fixture
async def due_refund(factory, customer):
    order = await factory.advance_order(await factory.create_order(customer, payment="online"), "received", "cancelled")
    return await factory.insert_row(
        PaymentAttempt(order_id=order.id, amount=order.gross, status=PaymentStatus.SUCCEEDED)
    )


async def fetch_order(client, order):
    return (await client.get(f"/orders/{order.id}")).json()


async def test_list_filters_by_status(staff_client, factory, customer, order):
    await factory.create_order(customer, payment="online")

    response = await staff_client.get("/backoffice/orders?status=received&search=&startDate=&endDate=")

    assert find_row_links(response) == [order.number]


@pytest.mark.parametrize(("search", "expected_count"), [("halle", 1), ("gmbh halle", 1), ("LK-", 2), ("%", 0)])
async def test_search_matches_every_word(staff_client, factory, customer, order, search, expected_count):
    await factory.create_order(customer)

    response = await staff_client.get("/backoffice/orders", params={"search": search})

    assert len(find_row_links(response)) == expected_count


@pytest.mark.parametrize(
    ("query", "expected_count"),
    [("startDate=2026-03-02", 1), ("endDate=2026-03-02", 1), ("endDate=2026-03-01", 0), ("startDate=2026-03-03", 0)],
)
async def test_date_filter_uses_business_time_zone(staff_client, factory, customer, query, expected_count):
    with time_machine.travel(datetime(2026, 3, 1, 23, 30, tzinfo=UTC)):
        await factory.create_order(customer)

    assert len(find_row_links(await staff_client.get(f"/backoffice/orders?{query}"))) == expected_count


async def test_detail_shows_note_as_text(staff_client, factory, customer):
    order = await factory.create_order(customer, note="<b>Tor 2</b>")

    response = await staff_client.get(f"/backoffice/orders/{order.id}")

    assert "<b>Tor 2</b>" in find_texts(response, "//dd")


async def test_detail_opens_after_account_deletion(staff_client, customer_client, order):
    (await customer_client.delete("/me")).raise_for_status()

    assert "Deleted account" in find_texts(await staff_client.get(f"/backoffice/orders/{order.id}"), "//dd")


@pytest.mark.parametrize(
    ("statuses", "expected_actions"),
    [
        ([], ["cancelled"]),
        (["received"], ["cancelled", "confirmed"]),
        (["received", "confirmed"], ["cancelled", "shipped"]),
        (["received", "confirmed", "shipped"], ["delivered", "shipped"]),
        (["cancelled"], []),
    ],
)
async def test_detail_offers_possible_statuses(staff_client, factory, customer, statuses, expected_actions):
    order = await factory.advance_order(await factory.create_order(customer, payment="online"), *statuses)

    response = await staff_client.get(f"/backoffice/orders/{order.id}")

    assert find_values(response, "//*[@name='status']/@value") == expected_actions


async def test_double_submit_notifies_customer_once(staff_client, customer_client, order):
    for _ in range(2):
        await staff_client.submit_form(f"/backoffice/orders/{order.id}", {"status": "confirmed"})

    notifications = (await customer_client.get("/notifications")).json()["items"]
    assert [item["title"] for item in notifications] == ["Bestellung eingegangen", "Bestellung bestätigt"]


async def test_flash_message_appears_once(staff_client, order):
    response = await staff_client.submit_form(f"/backoffice/orders/{order.id}", {"status": "cancelled"})

    assert find_messages(response) == ["The order is cancelled."]
    assert find_messages(await staff_client.get(response.url)) == []


@pytest.mark.parametrize(("fields", "expected_tracking"), [(TRACKING, TRACKING), (BLANK_TRACKING, None)])
async def test_shipment_stores_tracking(staff_client, customer_client, factory, order, fields, expected_tracking):
    await factory.advance_order(order, "confirmed")

    await staff_client.submit_form(f"/backoffice/orders/{order.id}", {"status": "shipped", **fields})

    stored_order = await fetch_order(customer_client, order)
    assert (stored_order["status"], stored_order["tracking"]) == ("shipped", expected_tracking)


@pytest.mark.parametrize(("fields", "expected_tracking"), [(TRACKING, TRACKING), (BLANK_TRACKING, None)])
async def test_correction_replaces_tracking(staff_client, customer_client, factory, order, fields, expected_tracking):
    await factory.advance_order(order, "confirmed", "shipped", tracking=Tracking(carrier="Mistyped"))
    form = {"status": "shipped", "isCorrection": "true", **fields}

    await staff_client.submit_form(f"/backoffice/orders/{order.id}", form)

    assert (await fetch_order(customer_client, order))["tracking"] == expected_tracking


async def test_outdated_blank_shipment_form_keeps_tracking(staff_client, customer_client, factory, order):
    await factory.advance_order(order, "confirmed", "shipped", tracking=Tracking.model_validate(TRACKING))

    await staff_client.submit_form(f"/backoffice/orders/{order.id}", {"status": "shipped", **BLANK_TRACKING})

    assert (await fetch_order(customer_client, order))["tracking"] == TRACKING


async def test_invalid_tracking_link_keeps_the_input(staff_client, factory, order):
    await factory.advance_order(order, "confirmed")
    fields = TRACKING | {"status": "shipped", "trackingUrl": "javascript:alert(1)"}

    response = await staff_client.submit_form(f"/backoffice/orders/{order.id}", fields)

    assert get_field_errors(response) == {"trackingUrl": "The link must start with https:// and contain no spaces."}
    assert find_values(response, "//input[@name='trackingNumber']/@value") == ["0034"]


@pytest.mark.parametrize("status", ["received", "confirmed", "shipped"])
async def test_unpaid_order_cannot_advance(staff_client, customer_client, factory, customer, status):
    order = await factory.create_order(customer, payment="online")

    await staff_client.submit_form(f"/backoffice/orders/{order.id}", {"status": status})

    assert (await fetch_order(customer_client, order))["status"] == "pending_payment"


async def test_outdated_page_gets_an_error(staff_client, factory, order):
    await factory.advance_order(order, "confirmed", "shipped")

    response = await staff_client.submit_form(f"/backoffice/orders/{order.id}", {"status": "cancelled"})

    assert find_messages(response) == ["This step is not possible in the current status. Nothing was changed."]


async def test_cancelled_payment_is_listed_for_refund(staff_client, due_refund):
    assert find_texts(await staff_client.get("/backoffice/refunds"), "//td/strong") == ["€119.00"]


async def test_detail_points_to_due_refund(staff_client, due_refund):
    response = await staff_client.get(f"/backoffice/orders/{due_refund.order_id}")

    assert "€119.00 was paid and must be refunded." in response.text


async def test_recorded_refund_leaves_the_list(staff_client, due_refund):
    response = await staff_client.submit_form(f"/backoffice/refunds/{due_refund.id}")

    assert (find_messages(response), find_row_links(response)) == (["The refund is recorded."], [])


async def test_navigation_counts_open_tasks(staff_client, factory, order, due_refund):
    await factory.create_user()
    await factory.create_user()

    response = await staff_client.get("/backoffice/news")

    assert find_texts(response, "//nav/a[span]") == ["Orders 1", "Refunds 1", "Customers 2"]
