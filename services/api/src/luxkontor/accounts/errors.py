from luxkontor.errors import ApiError


class InvalidAuthorizationCodeError(ApiError):
    code = "invalid_authorization_code"


class InvalidRefreshTokenError(ApiError):
    status_code = 401
    code = "invalid_refresh_token"

    def __init__(self, *, is_account_deleted: bool) -> None:
        super().__init__(
            "refreshToken is unknown, superseded or expired", details={"isAccountDeleted": is_account_deleted}
        )


class ApprovalRequiredError(ApiError):
    status_code = 403
    code = "approval_required"


class AddressLimitReachedError(ApiError):
    status_code = 409
    code = "address_limit_reached"


class TooManyAttemptsError(ApiError):
    status_code = 429
    code = "too_many_attempts"


class InvalidCredentialsError(ApiError):
    code = "invalid_credentials"


class InvalidLinkError(ApiError):
    status_code = 410
    code = "invalid_link"
