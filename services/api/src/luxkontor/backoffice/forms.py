"""The input and the errors of a form, which a page shows again when it rejects the submission."""

from collections.abc import Mapping
from dataclasses import dataclass, field

from fastapi import Request
from pydantic import model_validator

from luxkontor.localization import translate_message
from luxkontor.pages.forms import FormT, InvalidFormError, parse_form, read_form_values
from luxkontor.pages.rendering import get_page_language
from luxkontor.schemas import ApiModel

# The fields whose error explains the expected format.
FORMAT_ERROR_KEYS = {"trackingUrl": "error_tracking_url", "vatPercent": "error_vat_percent"}


class FormModel(ApiModel):
    """The fields of an HTML form. A blank field counts as absent."""

    @model_validator(mode="before")
    @classmethod
    def normalize_values(cls, values: dict[str, object]) -> dict[str, str]:
        # A browser counts a line break as one character of maxlength, but submits two.
        return {name: str(value).replace("\r\n", "\n") for name, value in values.items() if str(value).strip()}


@dataclass(frozen=True)
class FormState:
    values: Mapping[str, object] = field(default_factory=dict)
    # The translated message by field name.
    errors: dict[str, str] = field(default_factory=dict)

    def set_error(self, request: Request, field_name: str, message_key: str) -> None:
        self.errors[field_name] = translate_message(get_page_language(request), f"backoffice.{message_key}")


async def read_form(request: Request, form_class: type[FormT]) -> tuple[FormT | None, FormState]:
    """Return the validated fields, or None if any is invalid, and the state of the form."""
    values = await read_form_values(request)
    try:
        return await parse_form(request, form_class), FormState(values)
    except InvalidFormError as error:
        form = FormState(values, error.field_errors)
        for field_name in form.errors.keys() & FORMAT_ERROR_KEYS.keys():
            form.set_error(request, field_name, FORMAT_ERROR_KEYS[field_name])
        return None, form
