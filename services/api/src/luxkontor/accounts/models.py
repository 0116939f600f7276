from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Numeric
from sqlalchemy.orm import Mapped, mapped_column, relationship

from luxkontor.database import Base, CreationTime, UuidPrimaryKey
from luxkontor.localization import Language

# A column of a row that is deleted with its user.
UserReference = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


class UserRole(StrEnum):
    PENDING = "pending"
    CUSTOMER = "customer"


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Company(Base):
    __tablename__ = "companies"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    customer_number: Mapped[str] = mapped_column(unique=True)
    # None means list prices.
    price_list_id: Mapped[str | None]
    invoice_allowed: Mapped[bool] = mapped_column(default=False)
    vat_rate: Mapped[Decimal] = mapped_column(Numeric(5, 4), default=Decimal("0.19"))


class User(Base):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint("(role = 'customer') = (company_id IS NOT NULL)", name="customer_has_company"),)

    id: Mapped[UuidPrimaryKey]
    # Trimmed and in lower case.
    email: Mapped[str] = mapped_column(unique=True)
    # Empty until the email address is verified.
    password_hash: Mapped[str]
    display_name: Mapped[str]
    role: Mapped[UserRole] = mapped_column(default=UserRole.PENDING)
    company_id: Mapped[UUID | None] = mapped_column(ForeignKey("companies.id"), index=True)
    # What the user entered at registration. Staff compare it with their records before they link a company.
    requested_company_name: Mapped[str] = mapped_column(default="")
    requested_customer_number: Mapped[str | None]
    language: Mapped[Language] = mapped_column(default=Language.DE)
    analytics_consent: Mapped[bool] = mapped_column(default=False)
    email_verified_at: Mapped[datetime | None]
    rejected_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    company: Mapped[Company | None] = relationship(lazy="raise")


class Address(Base):
    __tablename__ = "addresses"

    id: Mapped[UuidPrimaryKey]
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    label: Mapped[str]
    street: Mapped[str]
    zip: Mapped[str]
    city: Mapped[str]
    country: Mapped[str]
    created_at: Mapped[CreationTime]


class LoginSession(Base):
    """One sign-in on one device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "login_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    refresh_token_hash: Mapped[str] = mapped_column(unique=True)
    previous_refresh_token_hash: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]


class PushToken(Base):
    """The APNs or FCM device token of one installation of the app. It is deleted with its login session."""

    __tablename__ = "push_tokens"

    installation_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(index=True)
    login_session_id: Mapped[UUID] = mapped_column(ForeignKey("login_sessions.id", ondelete="CASCADE"), unique=True)
    platform: Mapped[PushPlatform]
    token: Mapped[str] = mapped_column(unique=True)
    registered_at: Mapped[CreationTime]


class DeletedAccountToken(Base):
    """A refresh token of a deleted account. It lets the device that holds it tell the deletion from an expiry."""

    __tablename__ = "deleted_account_tokens"

    refresh_token_hash: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class AuthorizationCode(Base):
    """The single-use code with which the sign-in page redirects to the app."""

    __tablename__ = "authorization_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(index=True)
    code_challenge: Mapped[str]
    expires_at: Mapped[datetime]


class AccountLink(Base):
    """A mailed single-use link. It proves control of the email address and lets its holder set the password."""

    __tablename__ = "account_links"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    # A keyed hash, so that the table holds no email address and no IP address.
    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
