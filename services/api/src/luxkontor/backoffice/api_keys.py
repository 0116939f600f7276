"""The API keys of the ERP. The database stores only their hashes."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.backoffice.errors import DuplicateValueError
from luxkontor.backoffice.models import ApiKey
from luxkontor.database import get_current_time
from luxkontor.errors import UnauthorizedError
from luxkontor.tokens import generate_token, hash_token

KEY_PREFIX = "lk_erp_"
KEY_SUFFIX_LENGTH = 4


def generate_api_key() -> str:
    return KEY_PREFIX + generate_token()


async def store_api_key(session: AsyncSession, *, name: str, key: str) -> None:
    api_key_id = await session.scalar(
        insert(ApiKey)
        .values(name=name, key_hash=hash_token(key), key_suffix=key[-KEY_SUFFIX_LENGTH:])
        .on_conflict_do_nothing(index_elements=[ApiKey.name])
        .returning(ApiKey.id)
    )
    if api_key_id is None:
        raise DuplicateValueError("name", name)


async def list_api_keys(session: AsyncSession) -> Sequence[ApiKey]:
    return (await session.scalars(select(ApiKey).order_by(ApiKey.created_at.desc()))).all()


async def revoke_api_key(session: AsyncSession, api_key_id: UUID) -> None:
    await session.execute(delete(ApiKey).where(ApiKey.id == api_key_id))


async def authenticate_api_key(session: AsyncSession, key: str) -> None:
    """Record the use of key, or raise UnauthorizedError."""
    statement = update(ApiKey).where(ApiKey.key_hash == hash_token(key)).values(last_used_at=get_current_time())
    if await session.scalar(statement.returning(ApiKey.id)) is None:
        raise UnauthorizedError("the API key is unknown or revoked")
