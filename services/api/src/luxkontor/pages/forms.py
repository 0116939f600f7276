"""Validates a submitted form, with one message per invalid field in the language of the page."""

from typing import TypeVar

from fastapi import Request
from pydantic import BaseModel, ValidationError
from pydantic_core import ErrorDetails

from luxkontor.errors import ApiError
from luxkontor.localization import Language, translate_message
from luxkontor.pages.rendering import get_page_language

MESSAGE_KEYS = {
    "string_too_short": "pages.field_too_short",
    "string_too_long": "pages.field_too_long",
    "invalid_email": "pages.field_invalid_email",
}

FormT = TypeVar("FormT", bound=BaseModel)


class InvalidFormError(ApiError):
    status_code = 422
    code = "validation_failed"

    def __init__(self, field_errors: dict[str, str]) -> None:
        super().__init__(f"form fields {sorted(field_errors)} are invalid")
        self.field_errors = field_errors


async def read_form_values(request: Request) -> dict[str, str]:
    return {name: value for name, value in (await request.form()).items() if isinstance(value, str)}


async def parse_form(request: Request, form_class: type[FormT]) -> FormT:
    try:
        return form_class.model_validate(await read_form_values(request))
    except ValidationError as error:
        language = get_page_language(request)
        field_errors = {str(item["loc"][0]): _translate_field_error(language, item) for item in error.errors()}
        raise InvalidFormError(field_errors) from None


def _translate_field_error(language: Language, error: ErrorDetails) -> str:
    if error["type"] == "missing" or not error["input"].strip():
        return translate_message(language, "pages.field_required")
    return translate_message(language, MESSAGE_KEYS.get(error["type"], "pages.field_invalid"), **error.get("ctx", {}))
