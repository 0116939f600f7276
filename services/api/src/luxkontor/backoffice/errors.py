from luxkontor.errors import ApiError, UnauthorizedError


class StaffSignInRequiredError(UnauthorizedError):
    """Answered with a redirect to the sign-in page."""


class DuplicateValueError(ApiError):
    status_code = 409
    code = "duplicate_value"

    def __init__(self, field_name: str, value: str) -> None:
        super().__init__(f"{field_name} {value!r} is already in use")


class UserAlreadyApprovedError(ApiError):
    status_code = 409
    code = "user_already_approved"


class UnknownArticlesError(ApiError):
    status_code = 422
    code = "unknown_articles"


class InvalidFileCountError(ApiError):
    status_code = 422
    code = "invalid_file_count"
