import re
from dataclasses import replace

import httpx2
from pydantic import SecretStr
from sqlalchemy import text

from luxkontor.payments.gateway import HttpPaymentGateway

SERVICE_URL = "https://payment.example.com"
SECRET = SecretStr("test-webhook-secret-with-32-characters")


def install_gateway(app, transport):
    gateway = HttpPaymentGateway(SERVICE_URL, SECRET, transport=transport)
    app.state.services = replace(app.state.services, payment_gateway=gateway)
    app.state.settings = app.state.settings.model_copy(update={"payment_webhook_secret": SECRET})


def install_gateway_with_status(app, status_code):
    install_gateway(app, httpx2.MockTransport(lambda request: httpx2.Response(status_code)))


def record_open_transaction_counts(app):
    """Install a gateway and return a list that receives the number of open transactions during each call."""
    transaction_counts = []
    statement = text(
        "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND state = 'idle in transaction'"
    )

    async def handle_request(request):
        async with app.state.session_factory() as session:
            transaction_counts.append(await session.scalar(statement))
        return httpx2.Response(200, json={"redirectUrl": f"{SERVICE_URL}/page"})

    install_gateway(app, httpx2.MockTransport(handle_request))
    return transaction_counts


async def read_form_fields(client, payment_url):
    page = await client.get(payment_url)
    return {"csrfToken": re.search(r'name="csrfToken" value="(\w+)"', page.text)[1]}


async def submit_payment_page(client, payment_url):
    return await client.post(payment_url, data=await read_form_fields(client, payment_url))


async def get_order_statuses(client, order):
    return [entry["status"] for entry in (await client.get(f"/orders/{order.id}")).json()["timeline"]]
