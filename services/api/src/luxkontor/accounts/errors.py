from luxkontor.errors import ApiError


class InvalidAuthorizationCodeError(ApiError):
    code = "invalid_authorization_code"


class InvalidRefreshTokenError(ApiError):
    status_code = 401
    code = "invalid_refresh_token"


class ApprovalRequiredError(ApiError):
    status_code = 403
    code = "approval_required"
