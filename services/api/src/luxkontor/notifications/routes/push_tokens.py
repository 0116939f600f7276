from fastapi import APIRouter

from luxkontor.accounts.dependencies import CurrentLogin
from luxkontor.database import DatabaseSession
from luxkontor.notifications.push_tokens import register_push_token, unregister_push_token
from luxkontor.notifications.schemas import PushTokenRequest

router = APIRouter()


@router.put("/me/push-token", status_code=204)
async def update_push_token(session: DatabaseSession, login: CurrentLogin, body: PushTokenRequest) -> None:
    """Register the device token until this login session ends, and remove it from any other user."""
    await register_push_token(session, login, body)


@router.delete("/me/push-token", status_code=204)
async def delete_push_token(session: DatabaseSession, login: CurrentLogin) -> None:
    """Remove the token of this login session, if it has one. Sign-out does not require this call."""
    await unregister_push_token(session, login.login_session_id)
