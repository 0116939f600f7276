import hashlib

from sqlalchemy import select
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
from luxkontor.database import acquire_advisory_lock
from luxkontor.orders.models import Order
from luxkontor.orders.state_machine import place_order
from luxkontor.orders.values import PaymentMethod


async def check_out_cart(session: AsyncSession, customer: Customer, request: CheckoutRequest) -> Order:
    """Place the order, or return the order that request.idempotency_key has already placed."""
    user, company = customer.user, customer.company
    request_hash = hashlib.sha256(request.model_dump_json().encode()).hexdigest()

    await acquire_advisory_lock(session, f"checkout:{user.id}")
    existing_order = await session.scalar(
        select(Order).where(Order.user_id == user.id, Order.idempotency_key == request.idempotency_key)
    )
    if existing_order is not None:
        if existing_order.request_hash != request_hash:
            raise IdempotencyKeyReusedError(f"idempotencyKey {request.idempotency_key!r} was used with another body")
        return existing_order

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
        request_hash=request_hash,
    )
    await place_order(session, order)
    return order
