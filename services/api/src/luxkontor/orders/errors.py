from luxkontor.errors import ApiError
from luxkontor.orders.values import OrderStatus


class InvalidTransitionError(ApiError):
    status_code = 409
    code = "invalid_transition"

    def __init__(self, *, current_status: OrderStatus, requested_status: OrderStatus) -> None:
        super().__init__(
            f"status cannot change from {current_status} to {requested_status}",
            details={"currentStatus": current_status, "requestedStatus": requested_status},
        )
