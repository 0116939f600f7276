"""The test logins."""

from dataclasses import dataclass
from enum import StrEnum
from functools import cache

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.models import Address, Company, User, UserRole
from luxkontor.accounts.passwords import PASSWORD_CONTEXT
from luxkontor.accounts.schemas import AddressFields
from luxkontor.accounts.service import find_user_by_email
from luxkontor.database import get_current_time
from luxkontor.localization import Language

TEST_PASSWORD = "luxkontor-dev-password"


class AccountName(StrEnum):
    PENDING = "pending"
    CUSTOMER = "customer"
    SAME_COMPANY_CUSTOMER = "same_company_customer"
    OTHER_COMPANY_CUSTOMER = "other_company_customer"


@dataclass(frozen=True)
class CompanyTemplate:
    name: str
    customer_number: str
    price_list_id: str
    invoice_allowed: bool
    addresses: list[AddressFields]


@dataclass(frozen=True)
class AccountTemplate:
    email: str
    display_name: str
    language: Language
    company: CompanyTemplate | None


INSTALLER_COMPANY = CompanyTemplate(
    name="Muster Elektro GmbH",
    customer_number="K-10001",
    price_list_id="INSTALLER",
    invoice_allowed=True,
    addresses=[
        AddressFields(label="Lager", street="Musterstraße 12", zip="20457", city="Hamburg", country="DE"),
        AddressFields(label="Baustelle Halle 3", street="Am Musterhafen 4", zip="21079", city="Hamburg", country="DE"),
    ],
)
PLANNER_COMPANY = CompanyTemplate(
    name="Example Lighting Design GmbH",
    customer_number="K-10002",
    price_list_id="PLANNER",
    invoice_allowed=False,
    addresses=[AddressFields(label="Studio", street="Beispielallee 7", zip="10115", city="Berlin", country="DE")],
)
ACCOUNTS = {
    AccountName.CUSTOMER: AccountTemplate("customer@example.com", "Demo-Kunde", Language.DE, INSTALLER_COMPANY),
    AccountName.SAME_COMPANY_CUSTOMER: AccountTemplate(
        "buyer@example.com", "Demo-Einkauf", Language.DE, INSTALLER_COMPANY
    ),
    AccountName.OTHER_COMPANY_CUSTOMER: AccountTemplate(
        "planner@example.com", "Demo Planner", Language.EN, PLANNER_COMPANY
    ),
    AccountName.PENDING: AccountTemplate("pending@example.com", "Demo-Interessent", Language.DE, None),
}


async def create_company(session: AsyncSession, template: CompanyTemplate, *, key_prefix: str = "") -> Company:
    """Insert the company and its addresses. key_prefix makes the customer number of a copy unique."""
    company = Company(
        name=template.name,
        customer_number=key_prefix + template.customer_number,
        price_list_id=template.price_list_id,
        invoice_allowed=template.invoice_allowed,
    )
    session.add(company)
    await session.flush()
    session.add_all(Address(company_id=company.id, **address.model_dump()) for address in template.addresses)
    return company


async def create_user(
    session: AsyncSession, template: AccountTemplate, company: Company | None, *, key_prefix: str = ""
) -> User:
    """Insert the user. key_prefix makes the email address of a copy unique."""
    user = User(
        email=key_prefix + template.email,
        password_hash=get_test_password_hash(),
        display_name=template.display_name,
        language=template.language,
        role=UserRole.CUSTOMER if company else UserRole.PENDING,
        company=company,
        requested_company_name=company.name if company else "Beispiel Gebäudetechnik KG",
        email_verified_at=get_current_time(),
    )
    session.add(user)
    await session.flush()
    return user


async def get_seeded_company(session: AsyncSession, template: CompanyTemplate) -> Company:
    return (await session.scalars(select(Company).filter_by(customer_number=template.customer_number))).one()


async def ensure_account(session: AsyncSession, name: AccountName) -> User:
    """Return the user of a test login, and create it if it does not exist or has been deleted."""
    template = ACCOUNTS[name]
    if user := await find_user_by_email(session, template.email):
        return user
    company = await get_seeded_company(session, template.company) if template.company else None
    return await create_user(session, template, company)


async def seed_accounts(session: AsyncSession) -> dict[AccountName, User]:
    for template in (INSTALLER_COMPANY, PLANNER_COMPANY):
        await create_company(session, template)
    return {name: await ensure_account(session, name) for name in ACCOUNTS}


@cache
def get_test_password_hash() -> str:
    password_hash: str = PASSWORD_CONTEXT.hash(TEST_PASSWORD)
    return password_hash
