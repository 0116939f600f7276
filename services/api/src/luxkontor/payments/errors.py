from luxkontor.errors import ApiError


class PaymentUnavailableError(ApiError):
    """A 4xx status, because the app treats a 5xx as an unknown outcome and would resend the checkout."""

    status_code = 409
    code = "payment_unavailable"


class InvalidSignatureError(ApiError):
    status_code = 401
    code = "invalid_signature"


class AmountMismatchError(ApiError):
    status_code = 409
    code = "amount_mismatch"
