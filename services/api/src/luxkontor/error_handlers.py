"""Converts every exception to the error body of the API, or to an error page for a browser."""

from collections.abc import Mapping
from typing import Any

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import DBAPIError
from starlette.exceptions import HTTPException

from luxkontor.database import CONNECTION_ERRORS, is_connection_error
from luxkontor.errors import ApiError
from luxkontor.pages.rendering import render_page
from luxkontor.schemas import ApiModel

MAX_REPORTED_FIELD_COUNT = 20
HTTP_ERROR_CODES = {404: "not_found", 405: "method_not_allowed", 413: "body_too_large"}

logger = structlog.get_logger()


class ErrorDetail(ApiModel):
    code: str
    message: str
    details: Any = None


class ErrorResponse(ApiModel):
    error: ErrorDetail


def create_error_response(
    request: Request, status_code: int, error: ErrorDetail, headers: Mapping[str, str] | None = None
) -> Response:
    if "text/html" in request.headers.get("accept", ""):
        return render_page(request, "pages/templates/error.html", {"status_code": status_code}, status_code=status_code)
    return Response(ErrorResponse(error=error).model_dump_json(), status_code, headers, "application/json")


async def handle_connection_error(request: Request, error: Exception) -> Response:
    # During an outage every request fails, and formatting a stack would take longer than the request.
    logger.error("dependency_unavailable", error_type=type(error).__name__, errno=getattr(error, "errno", None))
    message = "the database or the file storage is unavailable; retry the request"
    return create_error_response(request, 503, ErrorDetail(code="service_unavailable", message=message))


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        detail = ErrorDetail(code=error.code, message=error.message, details=error.details)
        return create_error_response(request, error.status_code, detail)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        # The rejected input is omitted because it can be a password.
        fields = [
            {"field": ".".join(str(part) for part in item["loc"]), "message": item["msg"]}
            for item in error.errors()[:MAX_REPORTED_FIELD_COUNT]
        ]
        message = "; ".join(f"{item['field']}: {item['message']}" for item in fields)
        detail = ErrorDetail(code="validation_failed", message=message, details={"fields": fields})
        return create_error_response(request, 422, detail)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        detail = ErrorDetail(code=HTTP_ERROR_CODES.get(error.status_code, "bad_request"), message=error.detail)
        return create_error_response(request, error.status_code, detail, error.headers)

    @app.exception_handler(DBAPIError)
    async def handle_database_error(request: Request, error: DBAPIError) -> Response:
        if not is_connection_error(error):
            raise error
        return await handle_connection_error(request, error)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> Response:
        detail = ErrorDetail(code="internal_error", message="the server failed to process the request")
        return create_error_response(request, 500, detail)

    for error_class in CONNECTION_ERRORS:
        app.add_exception_handler(error_class, handle_connection_error)
