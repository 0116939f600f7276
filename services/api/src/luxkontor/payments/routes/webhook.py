from fastapi import APIRouter, Depends, Request

from luxkontor.database import DatabaseSession
from luxkontor.dependencies import AppSettings
from luxkontor.payments.attempts import record_payment_result
from luxkontor.payments.errors import InvalidSignatureError
from luxkontor.payments.schemas import PaymentResult
from luxkontor.payments.signatures import verify_signature

WEBHOOK_PATH = "/payments/webhook"

router = APIRouter()


async def require_signature(request: Request, settings: AppSettings) -> None:
    if settings.payment_webhook_secret is None:
        raise InvalidSignatureError("no signature is valid because PAYMENT_WEBHOOK_SECRET is not set")
    verify_signature(settings.payment_webhook_secret, request.headers, await request.body())


@router.post(WEBHOOK_PATH, status_code=204, dependencies=[Depends(require_signature)])
async def receive_payment_result(session: DatabaseSession, body: PaymentResult) -> None:
    """Called by the payment service, with the signature that docs/payments.md describes."""
    await record_payment_result(session, body)
