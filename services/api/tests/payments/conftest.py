import json
from datetime import timedelta

import httpx2
import pytest
from sqlalchemy import update

from dev.server.fakes.payment import FakePaymentService
from luxkontor.orders.models import Order
from luxkontor.payments.signatures import create_signed_headers
from tests.payments.support import SECRET, SERVICE_URL, install_gateway, submit_payment_page


@pytest.fixture
def payment_service(app):
    service = FakePaymentService(SERVICE_URL, SECRET, webhook_transport=httpx2.ASGITransport(app))
    install_gateway(app, httpx2.ASGITransport(service.app))
    return service


@pytest.fixture
def browser(app, settings, payment_service):
    transports = {settings.public_url: httpx2.ASGITransport(app)}
    return httpx2.AsyncClient(
        transport=httpx2.ASGITransport(payment_service.app),
        mounts=transports,
        headers={"Accept": "text/html", "Accept-Language": "en"},
        follow_redirects=True,
    )


@pytest.fixture
async def order(factory, customer):
    """An unpaid order of 2 × 100.00, with a gross of 238.00."""
    variant = await factory.create_variant(article_no="A")
    await factory.create_stock(variant, on_hand_quantity=10)
    return await factory.create_order(customer, variant=variant, quantity=2, payment="online", reference="<b>Hall</b>")


@pytest.fixture
async def payment_url(customer_client, order):
    return (await customer_client.get(f"/orders/{order.id}")).json()["paymentUrl"]


@pytest.fixture
async def payment_id(browser, payment_service, payment_url):
    await submit_payment_page(browser, payment_url)
    return next(iter(payment_service.payments))


@pytest.fixture
def create_webhook_body(payment_id):
    def create_webhook_body(status, **fields):
        defaults = {"paymentId": str(payment_id), "status": status, "amount": "238.00", "currency": "EUR"}
        return json.dumps(defaults | fields).encode()

    return create_webhook_body


@pytest.fixture
def send_webhook(anonymous_client, create_webhook_body):
    async def send_webhook(status, *, headers=None, **fields):
        body = create_webhook_body(status, **fields)
        headers = headers or create_signed_headers(SECRET, body)
        return await anonymous_client.post("/payments/webhook", content=body, headers=headers)

    return send_webhook


@pytest.fixture
def backdate_orders(session_factory):
    async def backdate_orders(*, minutes):
        async with session_factory.begin() as session:
            await session.execute(update(Order).values(created_at=Order.created_at - timedelta(minutes=minutes)))

    return backdate_orders
