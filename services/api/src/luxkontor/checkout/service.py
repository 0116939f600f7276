import hashlib

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.addresses import get_address
from luxkontor.accounts.dependencies import Customer
from luxkontor.accounts.schemas import AddressFields
from luxkontor.cart.service import begin_cart_change, remove_cart_lines
from luxkontor.checkout.errors import (
    CartChangedError,
    IdempotencyKeyReusedError,
    InvoiceNotAllowedError,
    TotalChangedError,
)
from luxkontor.checkout.schemas import CheckoutRequest
from luxkontor.checkout.totals import price_checkout_lines
from luxkontor.orders.models import Order
from luxkontor.orders.service import lock_user_checkout
from luxkontor.orders.state_machine import place_order
from luxkontor.orders.values import PaymentMethod
from luxkontor.payments.errors import PaymentUnavailableError
from luxkontor.payments.gateway import PaymentGateway, check_payment_availability

PLACED_ORDER_STATEMENT = select(Order).where(
    Order.user_id == bindparam("user_id"), Order.idempotency_key == bindparam("idempotency_key")
)


async def require_payment_service(
    session: AsyncSession, gateway: PaymentGateway | None, customer: Customer, request: CheckoutRequest
) -> None:
    """Refuse a new order that could not be paid. Commits session, so that no transaction waits for the service."""
    await session.commit()
    availability = await check_payment_availability(gateway)
    if not availability.available and await _find_placed_order(session, customer, request) is None:
        raise PaymentUnavailableError(f"payment cannot be online: {availability.reason}", details=availability)


async def check_out_cart(session: AsyncSession, customer: Customer, request: CheckoutRequest) -> Order:
    """Place the order, or return the order that request.idempotency_key has already placed."""
    user, company = customer.user, customer.company
    placed_order = await _find_placed_order(session, customer, request)
    if placed_order is not None:
        return placed_order

    if request.payment is PaymentMethod.INVOICE and not company.invoice_allowed:
        raise InvoiceNotAllowedError("payment must be online because the company's invoiceAllowed is false")
    address = await get_address(session, company_id=company.id, address_id=request.address_id)
    cart_revision = await begin_cart_change(session, user.id)
    if request.cart_revision not in (None, cart_revision):
        raise CartChangedError(f"cartRevision must be {cart_revision}, got {request.cart_revision}")
    totals = await price_checkout_lines(session, customer, request.lines)
    if totals.gross != request.expected_gross:
        raise TotalChangedError(f"expectedGross must be {totals.gross}, got {request.expected_gross}", details=totals)

    await remove_cart_lines(session, user.id, [line.variant_id for line in totals.lines])
    order = Order(
        company_id=company.id,
        user_id=user.id,
        address_id=address.id,
        address=AddressFields.model_validate(address),
        reference=request.reference,
        note=request.note,
        payment=request.payment,
        lines=totals.lines,
        vat_rate=company.vat_rate,
        net=totals.net,
        vat=totals.vat,
        gross=totals.gross,
        idempotency_key=request.idempotency_key,
        request_hash=_hash_request(request),
    )
    await place_order(session, order)
    return order


async def _find_placed_order(session: AsyncSession, customer: Customer, request: CheckoutRequest) -> Order | None:
    """Wait for the user's other checkouts, then return the order that request.idempotency_key has placed."""
    await lock_user_checkout(session, customer.user.id)
    parameters = {"user_id": customer.user.id, "idempotency_key": request.idempotency_key}
    order = await session.scalar(PLACED_ORDER_STATEMENT, parameters)
    if order is not None and order.request_hash != _hash_request(request):
        raise IdempotencyKeyReusedError(f"idempotencyKey {request.idempotency_key!r} was used with another body")
    return order


def _hash_request(request: CheckoutRequest) -> str:
    return hashlib.sha256(request.model_dump_json().encode()).hexdigest()
