from fastapi import APIRouter, Depends

from luxkontor.accounts.dependencies import require_customer
from luxkontor.database import DatabaseSession
from luxkontor.payments.dependencies import OptionalPaymentGateway
from luxkontor.payments.gateway import check_payment_availability
from luxkontor.payments.schemas import PaymentAvailability

router = APIRouter()


@router.get("/payment-availability", dependencies=[Depends(require_customer)])
async def get_payment_availability(session: DatabaseSession, gateway: OptionalPaymentGateway) -> PaymentAvailability:
    """Report whether a payment service is configured and answers."""
    # Ends the transaction that authenticated the request.
    await session.commit()
    return await check_payment_availability(gateway)
