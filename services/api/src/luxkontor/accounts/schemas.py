from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints, computed_field

from luxkontor.accounts.models import UserRole
from luxkontor.localization import Language
from luxkontor.schemas import ApiModel, limit_text

Token = Annotated[str, limit_text(256, min_length=1)]
DisplayName = Annotated[str, limit_text(100, min_length=1)]


class LoginRequest(ApiModel):
    code: Token
    code_verifier: Annotated[str, limit_text(128, min_length=43)]


class RefreshTokenRequest(ApiModel):
    refresh_token: Token


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str


class CompanyResponse(ApiModel):
    id: UUID
    name: str
    customer_number: str
    price_list_id: str | None
    invoice_allowed: bool
    vat_rate: float
    currency: Literal["EUR"] = "EUR"


class UserResponse(ApiModel):
    id: UUID
    email: str
    display_name: str
    role: UserRole
    company_id: UUID | None
    company: CompanyResponse | None
    requested_company_name: str
    rejected_at: datetime | None
    language: Language
    analytics_consent: bool
    push_token: str | None = Field(default=None, description="The token that this login session has registered.")
    created_at: datetime

    @computed_field(description="The subject of the user's access tokens.")
    def auth_id(self) -> UUID:
        return self.id


class UserUpdate(ApiModel):
    """An absent field keeps its value."""

    display_name: DisplayName | None = None
    language: Language | None = None
    analytics_consent: bool | None = None


class AddressFields(ApiModel):
    label: Annotated[str, limit_text(80, min_length=1)]
    street: Annotated[str, limit_text(120, min_length=1)]
    zip: Annotated[str, limit_text(12, min_length=1)]
    city: Annotated[str, limit_text(80, min_length=1)]
    country: Annotated[str, StringConstraints(pattern=r"^[A-Z]{2}$", max_length=2)]


class AddressResponse(AddressFields):
    id: UUID
    company_id: UUID
