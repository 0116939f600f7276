"""Opaque cursors: a Pydantic model as URL-safe Base64."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import Annotated, TypeVar

from fastapi import Query
from pydantic import BaseModel

from luxkontor.errors import ApiError

CursorQuery = Annotated[str | None, Query(max_length=400)]

CursorT = TypeVar("CursorT", bound=BaseModel)


class InvalidCursorError(ApiError):
    status_code = 422
    code = "invalid_cursor"


def encode_cursor(cursor: BaseModel) -> str:
    return urlsafe_b64encode(cursor.model_dump_json().encode()).decode().rstrip("=")


def decode_cursor(text: str | None, cursor_class: type[CursorT]) -> CursorT:
    """Parse text. An empty text gives the defaults of cursor_class, which denote the start of the list."""
    if not text:
        return cursor_class()
    try:
        return cursor_class.model_validate_json(urlsafe_b64decode(text + "=="))
    except ValueError:
        raise InvalidCursorError(f"cursor must be a value returned by this route, got {text!r}") from None
