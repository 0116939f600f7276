import re
from uuid import UUID

from sqlalchemy import delete, or_
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.login_sessions import Login
from luxkontor.accounts.models import LoginSession, PushPlatform, PushToken
from luxkontor.database import acquire_advisory_lock
from luxkontor.errors import UnauthorizedError
from luxkontor.notifications.schemas import PushTokenRequest
from luxkontor.notifications.service import ACTIVE_PUSH_TOKENS, lock_recipients


async def register_push_token(session: AsyncSession, login: Login, request: PushTokenRequest) -> None:
    """Replace every registration of the token, of the installation and of the login session, whoever made it."""
    installation_id = request.installation_id or str(login.login_session_id)
    await lock_recipients(session, [login.user.id])
    if await session.get(LoginSession, login.login_session_id, with_for_update={"read": True}) is None:
        raise UnauthorizedError("the login session ended during the request")
    # The rows to replace may not exist yet, so row locks cannot serialize two registrations.
    await acquire_advisory_lock(session, "push_tokens")
    await session.execute(
        delete(PushToken).where(
            or_(
                PushToken.token == request.token,
                PushToken.installation_id == installation_id,
                PushToken.login_session_id == login.login_session_id,
            )
        )
    )
    session.add(
        PushToken(
            user_id=login.user.id,
            login_session_id=login.login_session_id,
            installation_id=installation_id,
            platform=request.platform or _infer_platform(request.token),
            token=request.token,
        )
    )


async def unregister_push_token(session: AsyncSession, login_session_id: UUID) -> None:
    await session.execute(delete(PushToken).where(PushToken.login_session_id == login_session_id))


async def find_push_token(session: AsyncSession, user_id: UUID, installation_id: str) -> PushToken | None:
    """Return the installation's token, unless another user has registered it or its login session has expired."""
    statement = ACTIVE_PUSH_TOKENS.where(PushToken.user_id == user_id, PushToken.installation_id == installation_id)
    return await session.scalar(statement)


def _infer_platform(token: str) -> PushPlatform:
    return PushPlatform.IOS if re.fullmatch(r"[0-9A-Fa-f]+", token) else PushPlatform.ANDROID
