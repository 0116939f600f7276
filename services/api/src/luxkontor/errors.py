"""The base of all expected errors. Each domain declares its subclasses in its own errors.py."""

from typing import ClassVar


class ApiError(Exception):
    """An error that the client can act on. code is stable; message is for developers and never shown to users."""

    status_code: ClassVar[int] = 400
    code: ClassVar[str] = "bad_request"

    def __init__(self, message: str, *, details: object = None) -> None:
        super().__init__(message)
        self.message = message
        self.details = details


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class NotFoundError(ApiError):
    """Also raised for a record of another user or company, so that its existence stays hidden."""

    status_code = 404
    code = "not_found"

    def __init__(self, resource_name: str, key: object) -> None:
        super().__init__(f"{resource_name} {str(key)!r} does not exist")
