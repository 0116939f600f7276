from datetime import datetime
from typing import Any

from pydantic import Field

from luxkontor.accounts.schemas import AddressResponse, CompanyResponse
from luxkontor.schemas import ApiModel


class LegalLinks(ApiModel):
    """A URL is null when the operator has not set it."""

    imprint_url: str | None
    privacy_url: str | None
    terms_url: str | None


class DataExport(ApiModel):
    exported_at: datetime
    company: CompanyResponse | None
    addresses: list[AddressResponse]
    records: dict[str, list[dict[str, Any]]] = Field(
        description="The user's records by kind, such as users (the profile), projects and orders."
    )
