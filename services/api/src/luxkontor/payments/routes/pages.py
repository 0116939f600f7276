"""The pages before and after the payment service. The token in the path authorizes the browser."""

import hmac
from typing import Annotated

import structlog
from fastapi import APIRouter, Depends, Request, Response
from fastapi.responses import RedirectResponse

from luxkontor.database import DatabaseSession
from luxkontor.dependencies import AppSettings, PathId
from luxkontor.errors import NotFoundError
from luxkontor.localization import Language
from luxkontor.orders.models import Order
from luxkontor.orders.service import create_payment_token, create_payment_url
from luxkontor.pages.csrf import verify_csrf_token
from luxkontor.pages.rendering import get_page_language, render_page
from luxkontor.payments.attempts import find_payment_attempt, open_payment_attempt
from luxkontor.payments.dependencies import OptionalPaymentGateway
from luxkontor.payments.expiry import get_payment_deadline, is_payable
from luxkontor.payments.gateway import PaymentGatewayError
from luxkontor.payments.models import PaymentAttempt
from luxkontor.payments.outcomes import get_payment_outcome
from luxkontor.payments.routes.webhook import WEBHOOK_PATH
from luxkontor.payments.schemas import PaymentRequest
from luxkontor.settings import Settings

logger = structlog.get_logger()
router = APIRouter(prefix="/pay/{id}/{token}", include_in_schema=False)


async def authorize_order(session: DatabaseSession, settings: AppSettings, order_id: PathId, token: str) -> Order:
    is_authorized = hmac.compare_digest(token.encode(), create_payment_token(settings, order_id).encode())
    order = await session.get(Order, order_id) if is_authorized else None
    if order is None:
        raise NotFoundError("order", order_id)
    return order


AuthorizedOrder = Annotated[Order, Depends(authorize_order)]


def create_return_url(settings: Settings, order: Order, language: Language) -> str:
    return f"{create_payment_url(settings, order.id)}/return?language={language}"


def create_payment_request(
    settings: Settings, order: Order, attempt: PaymentAttempt, language: Language
) -> PaymentRequest:
    return PaymentRequest(
        payment_id=attempt.id,
        order_number=order.number,
        amount=attempt.amount,
        currency="EUR",
        language=language,
        expires_at=get_payment_deadline(order),
        return_url=create_return_url(settings, order, language),
        webhook_url=settings.public_url + WEBHOOK_PATH,
    )


def render_payment_page(request: Request, order: Order, *, is_service_unavailable: bool) -> Response:
    return render_page(
        request,
        "payments/templates/payment.html",
        {"order": order, "deadline": get_payment_deadline(order), "is_service_unavailable": is_service_unavailable},
        status_code=503 if is_service_unavailable else 200,
        # The host of the service's page is known only after the form has been submitted.
        form_redirect_sources=["https:"],
    )


@router.get("")
async def show_payment_page(request: Request, settings: AppSettings, order: AuthorizedOrder) -> Response:
    if not is_payable(order):
        return RedirectResponse(create_return_url(settings, order, get_page_language(request)), status_code=303)
    return render_payment_page(request, order, is_service_unavailable=False)


@router.post("", dependencies=[Depends(verify_csrf_token)])
async def continue_to_payment_service(
    request: Request,
    session: DatabaseSession,
    settings: AppSettings,
    gateway: OptionalPaymentGateway,
    order: AuthorizedOrder,
) -> Response:
    language = get_page_language(request)
    attempt = await open_payment_attempt(session, order.id)
    if attempt is None:
        return RedirectResponse(create_return_url(settings, order, language), status_code=303)
    if gateway is None:
        return render_payment_page(request, order, is_service_unavailable=True)

    # Releases the order's lock, and stores the attempt before the service can report on it.
    await session.commit()
    try:
        redirect_url = await gateway.open_payment(create_payment_request(settings, order, attempt, language))
    except PaymentGatewayError as error:
        logger.warning("payment_not_opened", payment_id=str(attempt.id), reason=str(error))
        return render_payment_page(request, order, is_service_unavailable=True)
    return RedirectResponse(redirect_url, status_code=303)


@router.get("/return")
async def show_return_page(
    request: Request, session: DatabaseSession, settings: AppSettings, order: AuthorizedOrder
) -> Response:
    outcome = get_payment_outcome(order, await find_payment_attempt(session, order.id))
    context = {"order": order, "outcome": outcome, "payment_url": create_payment_url(settings, order.id)}
    return render_page(request, "payments/templates/return.html", context)
