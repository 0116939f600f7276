from luxkontor.errors import ApiError


class TotalChangedError(ApiError):
    status_code = 409
    code = "total_changed"


class CartChangedError(ApiError):
    status_code = 409
    code = "cart_changed"


class ArticleUnavailableError(ApiError):
    status_code = 409
    code = "article_unavailable"


class IdempotencyKeyReusedError(ApiError):
    status_code = 409
    code = "idempotency_key_reused"


class InvoiceNotAllowedError(ApiError):
    status_code = 403
    code = "invoice_not_allowed"
