import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from pydantic import SecretStr

from luxkontor.payments.signatures import create_signed_headers
from tests.cart.support import change_cart, get_cart_quantities
from tests.payments.support import SECRET, get_order_statuses


async def test_repeated_success_receives_order_once(customer_client, order, send_webhook):
    responses = await asyncio.gather(*(send_webhook("succeeded") for _ in range(8)))

    assert {response.status_code for response in responses} == {204}
    assert await get_order_statuses(customer_client, order) == ["pending_payment", "received"]


async def test_repeated_failure_restores_cart_once(customer_client, send_webhook):
    await asyncio.gather(*(send_webhook("failed") for _ in range(8)))

    assert await get_cart_quantities(customer_client) == [2]


@pytest.mark.parametrize(("cart_quantity", "expected_quantity"), [(3, 5), (9998, 9999)])
async def test_failure_merges_into_line_added_meanwhile(
    customer_client, order, send_webhook, cart_quantity, expected_quantity
):
    await change_cart(customer_client, (order.lines[0].variant_id, cart_quantity))

    await send_webhook("failed")

    assert await get_cart_quantities(customer_client) == [expected_quantity]


async def test_failure_releases_stock(anonymous_client, send_webhook):
    await send_webhook("failed")

    assert (await anonymous_client.get("/stock/A")).json()["available"] == 10


async def test_failure_after_success_is_ignored(customer_client, order, send_webhook):
    await send_webhook("succeeded")

    response = await send_webhook("failed")

    assert response.status_code == 204
    assert await get_order_statuses(customer_client, order) == ["pending_payment", "received"]


@pytest.mark.parametrize(
    ("fields", "error_code"),
    [
        ({"amount": "237.99"}, "amount_mismatch"),
        ({"amount": "NaN"}, "validation_failed"),
        ({"currency": "USD"}, "validation_failed"),
        ({"paymentId": str(uuid4())}, "not_found"),
    ],
)
async def test_mismatching_result_changes_nothing(customer_client, order, send_webhook, fields, error_code):
    response = await send_webhook("succeeded", **fields)

    assert response.json()["error"]["code"] == error_code
    assert await get_order_statuses(customer_client, order) == ["pending_payment"]


async def test_unsigned_webhook_changes_nothing(customer_client, order, send_webhook):
    response = await send_webhook("succeeded", headers={"Content-Type": "application/json"})

    assert (response.status_code, response.json()["error"]["code"]) == (401, "invalid_signature")
    assert await get_order_statuses(customer_client, order) == ["pending_payment"]


async def test_signature_with_other_secret_is_refused(send_webhook, create_webhook_body):
    headers = create_signed_headers(SecretStr("other-secret"), create_webhook_body("succeeded"))

    assert (await send_webhook("succeeded", headers=headers)).status_code == 401


async def test_signature_of_other_body_is_refused(send_webhook, create_webhook_body):
    headers = create_signed_headers(SECRET, create_webhook_body("failed"))

    assert (await send_webhook("succeeded", headers=headers)).status_code == 401


@pytest.mark.parametrize(("offset_minutes", "status_code"), [(-6, 401), (-4, 204), (4, 204), (6, 401)])
async def test_signature_is_valid_for_five_minutes(send_webhook, create_webhook_body, offset_minutes, status_code):
    with time_machine.travel(timedelta(minutes=offset_minutes)):
        headers = create_signed_headers(SECRET, create_webhook_body("succeeded"))

    assert (await send_webhook("succeeded", headers=headers)).status_code == status_code


@pytest.mark.parametrize("header_name", ["Luxkontor-Timestamp", "Luxkontor-Signature"])
@pytest.mark.parametrize("value", [b"\xb2", b"9" * 5000], ids=["non-ASCII", "oversized"])
async def test_malformed_header_is_refused(send_webhook, create_webhook_body, header_name, value):
    headers = create_signed_headers(SECRET, create_webhook_body("succeeded")) | {header_name: value}

    assert (await send_webhook("succeeded", headers=headers)).status_code == 401


async def test_webhook_is_refused_without_configured_secret(app, settings, send_webhook):
    app.state.settings = settings

    assert (await send_webhook("succeeded")).status_code == 401
