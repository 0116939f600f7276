"""A payment service that implements the protocol of docs/payments.md and moves no money."""

from pathlib import Path
from typing import Annotated, Literal
from uuid import UUID

import httpx2
from fastapi import Depends, FastAPI, Form, HTTPException, Request, Response
from fastapi.responses import RedirectResponse
from fastapi.templating import Jinja2Templates
from pydantic import SecretStr

from luxkontor.localization import Language, format_money
from luxkontor.payments.errors import InvalidSignatureError
from luxkontor.payments.schemas import PaymentRequest, PaymentResult
from luxkontor.payments.signatures import create_signed_headers, verify_signature

TEMPLATES = Jinja2Templates(Path(__file__).parent / "templates")


class FakePaymentService:
    """Keeps payments in memory. It ignores expiresAt, so that a payment after the cancellation can be tried."""

    def __init__(
        self, public_url: str, secret: SecretStr, *, webhook_transport: httpx2.AsyncBaseTransport | None = None
    ) -> None:
        self._public_url = public_url
        self._secret = secret
        self._webhook_client = httpx2.AsyncClient(transport=webhook_transport, trust_env=False, timeout=30)
        self.payments: dict[UUID, PaymentRequest] = {}
        self._completed_payment_ids: set[UUID] = set()

        self.app = FastAPI()
        signed = [Depends(self.require_signature)]
        self.app.get("/health", status_code=204, dependencies=signed)(self.get_health)
        self.app.post("/payments", dependencies=signed)(self.open_payment)
        self.app.get("/pages/{payment_id}")(self.show_page)
        self.app.post("/pages/{payment_id}")(self.submit_page)

    async def require_signature(self, request: Request) -> None:
        try:
            verify_signature(self._secret, request.headers, await request.body())
        except InvalidSignatureError as error:
            raise HTTPException(401, error.message) from error

    async def get_health(self) -> None:
        """Answer 204: the fake always accepts payments."""

    async def open_payment(self, payment: PaymentRequest) -> dict[str, str]:
        self.payments[payment.payment_id] = payment
        return {"redirectUrl": f"{self._public_url}/pages/{payment.payment_id}"}

    async def show_page(self, request: Request, payment_id: UUID) -> Response:
        payment = self._get_payment(payment_id)
        if payment_id in self._completed_payment_ids:
            return RedirectResponse(payment.return_url, status_code=303)
        context = {"order_number": payment.order_number, "amount": format_money(Language.EN, payment.amount)}
        return TEMPLATES.TemplateResponse(request, "payment.html", context)

    async def submit_page(
        self, payment_id: UUID, result: Annotated[Literal["success", "failure", "abandon"], Form()]
    ) -> Response:
        payment = self._get_payment(payment_id)
        if result != "abandon" and payment_id not in self._completed_payment_ids:
            await self._send_webhook(payment, "succeeded" if result == "success" else "failed")
            self._completed_payment_ids.add(payment_id)
        return RedirectResponse(payment.return_url, status_code=303)

    def _get_payment(self, payment_id: UUID) -> PaymentRequest:
        if payment_id not in self.payments:
            raise HTTPException(404, f"paymentId {payment_id} does not exist")
        return self.payments[payment_id]

    async def _send_webhook(self, payment: PaymentRequest, status: Literal["succeeded", "failed"]) -> None:
        result = PaymentResult(payment_id=payment.payment_id, status=status, amount=payment.amount, currency="EUR")
        body = result.model_dump_json().encode()
        headers = create_signed_headers(self._secret, body)
        response = await self._webhook_client.post(payment.webhook_url, content=body, headers=headers)
        response.raise_for_status()
