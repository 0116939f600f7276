from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.errors import InvalidCredentialsError
from luxkontor.accounts.login_sessions import Login
from luxkontor.accounts.models import PushToken, User, UserRole
from luxkontor.accounts.passwords import verify_password
from luxkontor.accounts.schemas import UserResponse, UserUpdate
from luxkontor.errors import NotFoundError, UnauthorizedError
from luxkontor.realtime.events import ChangeEvent, publish_event


def parse_email(text: str) -> str | None:
    """Return the address in lower case and with an ASCII domain, or None when text is not a valid address."""
    # Mail software decodes an RFC 2047 encoded word and would deliver to another address than the stored one.
    if "=?" in text:
        return None
    try:
        return validate_email(text.strip().lower(), check_deliverability=False, allow_smtputf8=False).ascii_email
    except EmailNotValidError:
        return None


def normalize_email(email: str) -> str:
    return parse_email(email) or email.strip().lower()


async def get_user_for_update(session: AsyncSession, user_id: UUID) -> User:
    user = await session.get(User, user_id, with_for_update={"key_share": True}, populate_existing=True)
    if user is None:
        raise NotFoundError("user", user_id)
    return user


async def block_user_deletion(session: AsyncSession, user_id: UUID) -> None:
    """Keep the user's rows until the transaction ends, or raise UnauthorizedError if they have just been deleted."""
    statement = select(User.id).where(User.id == user_id).with_for_update(read=True, key_share=True)
    if await session.scalar(statement) is None:
        raise UnauthorizedError(f"user {user_id} was deleted during the request")


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).where(User.email == normalize_email(email)))


async def find_user_by_credentials(session: AsyncSession, *, email: str, password: str) -> User | None:
    """Compute one password hash whether the address is verified, unverified or unknown."""
    user = await find_user_by_email(session, email)
    is_valid = await verify_password(password, user.password_hash if user and user.email_verified_at else None)
    return user if is_valid else None


async def authenticate_user(session: AsyncSession, *, email: str, password: str) -> User:
    user = await find_user_by_credentials(session, email=email, password=password)
    if user is None:
        raise InvalidCredentialsError("email and password match no verified account")
    return user


async def lock_password(session: AsyncSession, user: User) -> None:
    """Block a password reset until the transaction ends, so that the reset revokes what this transaction creates."""
    password_hash = await session.scalar(
        select(User.password_hash).where(User.id == user.id).with_for_update(read=True)
    )
    if password_hash != user.password_hash:
        raise InvalidCredentialsError("the password changed while it was being verified")


async def read_profile(session: AsyncSession, login: Login) -> UserResponse:
    token_statement = select(PushToken.token).where(PushToken.login_session_id == login.login_session_id)
    profile = UserResponse.model_validate(login.user)
    profile.push_token = await session.scalar(token_statement)
    return profile


async def update_user(session: AsyncSession, user: User, changes: UserUpdate) -> None:
    for field_name, value in changes.model_dump(exclude_none=True, by_alias=False).items():
        setattr(user, field_name, value)
    await publish_event(session, user.id, ChangeEvent(type="account_changed"))


async def set_user_company(session: AsyncSession, user: User, company_id: UUID | None) -> None:
    """Approve the user as a customer of company_id, or withdraw the approval when company_id is None."""
    user.company_id = company_id
    user.role = UserRole.CUSTOMER if company_id else UserRole.PENDING
    user.rejected_at = None
    await publish_event(session, user.id, ChangeEvent(type="account_changed"))
