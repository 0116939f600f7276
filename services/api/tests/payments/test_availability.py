import pytest

from tests.payments.support import install_gateway_with_status, record_open_transaction_counts


async def test_availability_requires_login(anonymous_client):
    assert (await anonymous_client.get("/payment-availability")).status_code == 401


async def test_availability_requires_approval(pending_client):
    assert (await pending_client.get("/payment-availability")).status_code == 403


async def test_payment_is_unavailable_without_service(customer_client):
    response = await customer_client.get("/payment-availability")

    assert response.json() == {"available": False, "reason": "not_configured"}


async def test_payment_is_available_with_healthy_service(customer_client, payment_service):
    response = await customer_client.get("/payment-availability")

    assert response.json() == {"available": True, "reason": None}


@pytest.mark.parametrize("status_code", [302, 401, 503])
async def test_payment_is_unavailable_with_failing_service(app, customer_client, status_code):
    install_gateway_with_status(app, status_code)

    response = await customer_client.get("/payment-availability")

    assert response.json() == {"available": False, "reason": "unreachable"}


async def test_no_transaction_is_open_during_health_check(app, customer_client):
    transaction_counts = record_open_transaction_counts(app)

    await customer_client.get("/payment-availability")

    assert transaction_counts == [0]
