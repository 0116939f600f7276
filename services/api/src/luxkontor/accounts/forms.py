from typing import Annotated, Literal

from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError

from luxkontor.accounts.schemas import DisplayName
from luxkontor.accounts.service import parse_email
from luxkontor.schemas import ApiModel, limit_text

MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 256


def require_valid_email(value: str) -> str:
    email = parse_email(value)
    if email is None:
        raise PydanticCustomError("invalid_email", "email must be a valid email address")
    return email


EmailText = Annotated[str, limit_text(254, min_length=1)]


class CredentialsForm(ApiModel):
    email: EmailText
    password: Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)]


class DeletionForm(CredentialsForm):
    confirmation: Literal["on"]


class EmailForm(ApiModel):
    email: Annotated[EmailText, AfterValidator(require_valid_email)]


class RegistrationForm(EmailForm):
    display_name: DisplayName
    company_name: Annotated[str, limit_text(120, min_length=1)]
    customer_number: Annotated[str, limit_text(40)] = ""


class NewPasswordForm(ApiModel):
    password: Annotated[str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]
