"""Single-use authorization codes, bound to the app by PKCE (RFC 7636, method S256)."""

import hashlib
from base64 import urlsafe_b64encode
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.errors import InvalidAuthorizationCodeError
from luxkontor.accounts.models import AuthorizationCode
from luxkontor.database import get_current_time
from luxkontor.tokens import generate_token, hash_token

AUTHORIZATION_CODE_LIFETIME = timedelta(minutes=10)


def compute_code_challenge(code_verifier: str) -> str:
    return urlsafe_b64encode(hashlib.sha256(code_verifier.encode()).digest()).decode().rstrip("=")


def create_authorization_code(session: AsyncSession, *, user_id: UUID, code_challenge: str) -> str:
    code = generate_token()
    session.add(
        AuthorizationCode(
            code_hash=hash_token(code),
            user_id=user_id,
            code_challenge=code_challenge,
            expires_at=get_current_time() + AUTHORIZATION_CODE_LIFETIME,
        )
    )
    return code


async def redeem_authorization_code(session: AsyncSession, *, code: str, code_verifier: str) -> UUID:
    """Delete the code and return the ID of its user."""
    user_id: UUID | None = await session.scalar(
        delete(AuthorizationCode)
        .where(
            AuthorizationCode.code_hash == hash_token(code),
            AuthorizationCode.code_challenge == compute_code_challenge(code_verifier),
            AuthorizationCode.expires_at > get_current_time(),
        )
        .returning(AuthorizationCode.user_id)
    )
    if user_id is None:
        raise InvalidAuthorizationCodeError("code is unknown, used or expired, or codeVerifier does not match")
    return user_id
