import asyncio

import httpx2
import pytest
import time_machine
from pydantic import SecretStr

from luxkontor.payments.gateway import HttpPaymentGateway, PaymentGatewayError
from luxkontor.payments.schemas import PaymentRequest
from luxkontor.payments.signatures import create_signed_headers
from tests.payments.support import SECRET, SERVICE_URL

PAYMENT = PaymentRequest(
    payment_id="6f1c1f0e-5d0b-4a57-9c35-0d6a3a1f7b42",
    order_number="LK-2027-00042",
    amount="393.89",
    currency="EUR",
    language="de",
    expires_at="2027-01-08T10:30:00Z",
    return_url="https://api.example.com/return",
    webhook_url="https://api.example.com/payments/webhook",
)


def create_gateway(handle_request, **options):
    return HttpPaymentGateway(SERVICE_URL, SECRET, transport=httpx2.MockTransport(handle_request), **options)


@time_machine.travel(1_800_000_000, tick=False)
def test_signature_matches_documented_example():
    headers = create_signed_headers(SecretStr("secret"), b"{}")

    assert headers["Luxkontor-Signature"] == "bb7079132825ac793cea8c013c1dd24d926b9b02132245b10588d9e5c0df70d7"


async def test_silent_service_times_out():
    gateway = create_gateway(lambda request: asyncio.Future(), timeout_seconds=0.01)

    with pytest.raises(PaymentGatewayError, match="TimeoutError"):
        await gateway.check_health()


async def test_refused_connection_is_gateway_error():
    def refuse_connection(request):
        raise httpx2.ConnectError("connection refused")

    with pytest.raises(PaymentGatewayError, match="ConnectError"):
        await create_gateway(refuse_connection).check_health()


@pytest.mark.parametrize(
    "body", ["<html>", "{}", '{"redirectUrl": "javascript:void(0)"}', '{"redirectUrl": "http://payment.example.com"}']
)
async def test_response_without_https_redirect_is_gateway_error(body):
    gateway = create_gateway(lambda request: httpx2.Response(200, text=body))

    with pytest.raises(PaymentGatewayError, match="redirectUrl"):
        await gateway.open_payment(PAYMENT)
