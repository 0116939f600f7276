"""The adapter for the operator's payment service. A caller holds no database transaction during a call."""

import asyncio
from typing import Protocol
from urllib.parse import urlsplit

import httpx2
import structlog
from pydantic import SecretStr, ValidationError

from luxkontor.payments.schemas import PaymentAvailability, PaymentRedirect, PaymentRequest
from luxkontor.payments.signatures import create_signed_headers

# Well below the app's 8 s request timeout, so that the app receives the refusal.
TIMEOUT_SECONDS = 4

logger = structlog.get_logger()


class PaymentGatewayError(Exception):
    """The payment service is unreachable or violated the protocol."""


class PaymentGateway(Protocol):
    async def check_health(self) -> None:
        """Raise PaymentGatewayError unless the service accepts payments."""

    async def open_payment(self, payment: PaymentRequest) -> str:
        """Create the payment, or resume the one with this payment_id. Return the URL of its hosted page."""


class HttpPaymentGateway:
    def __init__(
        self,
        service_url: str,
        secret: SecretStr,
        *,
        timeout_seconds: float = TIMEOUT_SECONDS,
        transport: httpx2.AsyncBaseTransport | None = None,
    ) -> None:
        self._client = httpx2.AsyncClient(base_url=service_url, transport=transport, trust_env=False)
        self._secret = secret
        self._timeout_seconds = timeout_seconds

    async def check_health(self) -> None:
        await self._send_request("GET", "/health", b"")

    async def open_payment(self, payment: PaymentRequest) -> str:
        response_body = await self._send_request("POST", "/payments", payment.model_dump_json().encode())
        try:
            redirect_url = PaymentRedirect.model_validate_json(response_body).redirect_url
        except ValidationError as error:
            raise PaymentGatewayError("POST /payments must answer with a redirectUrl") from error
        if redirect_url.scheme == "http" and urlsplit(payment.return_url).scheme == "https":
            raise PaymentGatewayError("redirectUrl must use https because returnUrl does")
        return str(redirect_url)

    async def _send_request(self, method: str, path: str, body: bytes) -> bytes:
        headers = create_signed_headers(self._secret, body)
        try:
            # The timeouts of httpx2 apply to each read, not to the whole request.
            async with asyncio.timeout(self._timeout_seconds):
                response = await self._client.request(method, path, content=body, headers=headers)
        except (httpx2.HTTPError, TimeoutError) as error:
            raise PaymentGatewayError(f"{method} {path} failed with {type(error).__name__}") from error
        if not response.is_success:
            raise PaymentGatewayError(f"{method} {path} must answer 2xx, got {response.status_code}")
        return response.content


async def check_payment_availability(gateway: PaymentGateway | None) -> PaymentAvailability:
    if gateway is None:
        return PaymentAvailability(available=False, reason="not_configured")
    try:
        await gateway.check_health()
    except PaymentGatewayError as error:
        logger.warning("payment_service_unreachable", reason=str(error))
        return PaymentAvailability(available=False, reason="unreachable")
    return PaymentAvailability(available=True, reason=None)
