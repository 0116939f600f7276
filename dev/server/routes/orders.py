from fastapi import APIRouter

from luxkontor.database import DatabaseSession
from luxkontor.dependencies import AppSettings, PathId
from luxkontor.orders.schemas import OrderResponse
from luxkontor.orders.service import create_order_response
from luxkontor.orders.state_machine import update_order_status
from luxkontor.orders.values import OrderStatus, Tracking
from luxkontor.schemas import ApiModel

SAMPLE_TRACKING = Tracking(
    carrier="Muster Logistik",
    tracking_number="ML00340434161",
    tracking_url="https://example.com/tracking/ML00340434161",
)

router = APIRouter()


class StatusRequest(ApiModel):
    status: OrderStatus


@router.post("/orders/{id}/status")
async def set_order_status(
    session: DatabaseSession, settings: AppSettings, order_id: PathId, body: StatusRequest
) -> OrderResponse:
    order = await update_order_status(session, order_id=order_id, status=body.status, tracking=SAMPLE_TRACKING)
    return create_order_response(settings, order)
