import pytest
from sqlalchemy import update

from luxkontor.accounts.models import Company
from luxkontor.catalog.models import Product, Variant
from tests.payments.support import install_gateway_with_status

INVALID_FIELDS = {
    "no lines": {"lines": []},
    "2001 lines": {"lines": [{"articleNo": f"A{index}", "quantity": 1} for index in range(2001)]},
    "repeated article": {"lines": [{"articleNo": "A", "quantity": 1}] * 2},
    "quantity 0": {"lines": [{"articleNo": "A", "quantity": 0}]},
    "quantity 10000": {"lines": [{"articleNo": "A", "quantity": 10_000}]},
    "fractional quantity": {"lines": [{"articleNo": "A", "quantity": 1.5}]},
    "NUL in article": {"lines": [{"articleNo": "A\x00", "quantity": 1}]},
    "NUL in note": {"note": "a\x00"},
    "long reference": {"reference": "x" * 81},
    "blank key": {"idempotencyKey": " "},
    "unknown payment": {"payment": "cash"},
    "NaN total": {"expectedGross": "NaN"},
    "huge total": {"expectedGross": "1e999999999"},
    "fraction of a cent": {"expectedGross": "393.891"},
}


@pytest.fixture
def assert_refusal(customer_client, checkout_body, count_orders):
    async def assert_refusal(response, status_code, error_code):
        """Assert the error, and that the cart, the stock and the orders are untouched."""
        cart = (await customer_client.get("/cart")).json()
        assert (response.status_code, response.json()["error"]["code"]) == (status_code, error_code)
        assert (cart["revision"], [line["quantity"] for line in cart["lines"]]) == (1, [3, 2])
        assert (await customer_client.get("/stock/A")).json()["available"] == 10
        assert await count_orders() == 0

    return assert_refusal


async def test_guest_is_refused(anonymous_client, checkout_body, assert_refusal):
    await assert_refusal(await anonymous_client.post("/checkout", json=checkout_body), 401, "unauthorized")


async def test_pending_user_is_refused(pending_client, checkout_body, assert_refusal):
    await assert_refusal(await pending_client.post("/checkout", json=checkout_body), 403, "approval_required")


async def test_address_of_other_company_is_refused(factory, submit_checkout, assert_refusal):
    address = await factory.create_address(await factory.create_company())

    await assert_refusal(await submit_checkout(addressId=str(address.id)), 404, "not_found")


async def test_invoice_requires_permission(submit_checkout, execute_statement, assert_refusal):
    await execute_statement(update(Company).values(invoice_allowed=False))

    await assert_refusal(await submit_checkout(), 403, "invoice_not_allowed")


async def test_stale_cart_revision_is_refused(submit_checkout, assert_refusal):
    await assert_refusal(await submit_checkout(cartRevision=0), 409, "cart_changed")


@pytest.mark.parametrize("expected_gross", ["393.88", "393.90"])
async def test_different_total_is_refused_with_server_prices(submit_checkout, assert_refusal, expected_gross):
    response = await submit_checkout(expectedGross=expected_gross)

    await assert_refusal(response, 409, "total_changed")
    totals = response.json()["error"]["details"]
    assert (totals["gross"], [line["unitNet"] for line in totals["lines"]]) == ("393.89", ["80.00", "45.50"])


@pytest.mark.parametrize("model", [Product, Variant])
async def test_discontinued_articles_are_refused(submit_checkout, execute_statement, assert_refusal, model):
    await execute_statement(update(model).values(active=False))

    response = await submit_checkout()

    await assert_refusal(response, 409, "article_unavailable")
    assert response.json()["error"]["details"] == {"articleNos": ["A", "B"]}


async def test_unknown_article_is_refused(submit_checkout, assert_refusal):
    response = await submit_checkout(lines=[{"articleNo": "UNKNOWN", "quantity": 1}])

    await assert_refusal(response, 409, "article_unavailable")


async def test_online_payment_requires_configured_service(submit_checkout, assert_refusal):
    response = await submit_checkout(payment="online")

    await assert_refusal(response, 409, "payment_unavailable")
    assert response.json()["error"]["details"]["reason"] == "not_configured"


async def test_online_payment_requires_reachable_service(app, submit_checkout, assert_refusal):
    install_gateway_with_status(app, 503)

    response = await submit_checkout(payment="online")

    await assert_refusal(response, 409, "payment_unavailable")
    assert response.json()["error"]["details"]["reason"] == "unreachable"


@pytest.mark.parametrize("fields", INVALID_FIELDS.values(), ids=INVALID_FIELDS)
async def test_invalid_body_is_refused(submit_checkout, assert_refusal, fields):
    await assert_refusal(await submit_checkout(**fields), 422, "validation_failed")
