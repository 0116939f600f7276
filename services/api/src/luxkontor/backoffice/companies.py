from collections.abc import Sequence
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator
from sqlalchemy import ColumnElement, Select, func, or_, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.models import Company, User
from luxkontor.backoffice.errors import DuplicateValueError
from luxkontor.backoffice.forms import FormModel
from luxkontor.backoffice.listing import match_search
from luxkontor.errors import NotFoundError
from luxkontor.pricing.models import CustomerPrice
from luxkontor.realtime.events import ChangeEvent, publish_event
from luxkontor.schemas import limit_text

SEARCH_COLUMNS = (Company.name, Company.customer_number, Company.price_list_id)


class CompanyFields(FormModel):
    name: Annotated[str, limit_text(120, min_length=1)]
    customer_number: Annotated[str, limit_text(64, min_length=1)]
    price_list_id: Annotated[str, limit_text(64, min_length=1)] | None = None
    vat_percent: Decimal = Field(ge=0, lt=100, decimal_places=2)
    invoice_allowed: bool = False

    @field_validator("vat_percent", mode="before")
    @classmethod
    def normalize_percent(cls, value: object) -> str:
        return str(value).replace(",", ".").strip(" %")

    @field_validator("vat_percent")
    @classmethod
    def reject_fraction(cls, vat_percent: Decimal) -> Decimal:
        if 0 < vat_percent < 1:
            raise ValueError(f"must be a percentage such as 19, got the fraction {vat_percent}")
        return vat_percent


def select_companies(search: str) -> Select[Company]:
    return select(Company).where(match_search(search, *SEARCH_COLUMNS)).order_by(Company.name, Company.id)


def select_company_choices(user: User, search: str) -> Select[Company, bool]:
    """Select the companies that user can be linked to, first those that match the registration."""
    is_match = _match_registration(user)
    return (
        select(Company, is_match)
        .where(match_search(search, *SEARCH_COLUMNS), Company.id.is_distinct_from(user.company_id))
        .order_by(is_match.desc(), Company.name, Company.id)
    )


def _match_registration(user: User) -> ColumnElement[bool]:
    return or_(
        func.lower(Company.customer_number) == func.lower(user.requested_customer_number or ""),
        func.lower(Company.name) == func.lower(user.requested_company_name),
    )


async def get_company(session: AsyncSession, company_id: UUID) -> Company:
    company = await session.get(Company, company_id)
    if company is None:
        raise NotFoundError("company", company_id)
    return company


async def list_price_list_ids(session: AsyncSession) -> Sequence[str]:
    """Return the price lists that have at least one price."""
    statement = select(CustomerPrice.price_list_id).where(CustomerPrice.net_price.is_not(None)).distinct()
    return (await session.scalars(statement.order_by(CustomerPrice.price_list_id))).all()


async def save_company(session: AsyncSession, company: Company, fields: CompanyFields) -> None:
    """Insert or update company, and make the apps of its users reload the account and the prices."""
    try:
        async with session.begin_nested():
            company.name = fields.name
            company.customer_number = fields.customer_number
            company.price_list_id = fields.price_list_id
            company.vat_rate = fields.vat_percent / 100
            company.invoice_allowed = fields.invoice_allowed
            session.add(company)
    except IntegrityError:
        raise DuplicateValueError("customerNumber", fields.customer_number) from None
    await publish_event(session, company.id, ChangeEvent(type="account_changed"))
