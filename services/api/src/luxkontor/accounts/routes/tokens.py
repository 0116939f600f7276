from fastapi import APIRouter

from luxkontor.accounts.authorization_codes import redeem_authorization_code
from luxkontor.accounts.login_sessions import (
    create_login_session,
    end_login_sessions,
    match_refresh_token,
    refresh_login_session,
)
from luxkontor.accounts.schemas import LoginRequest, RefreshTokenRequest, TokenPair
from luxkontor.database import DatabaseSession
from luxkontor.dependencies import AppSettings

router = APIRouter()


@router.post("/auth/login")
async def exchange_code(session: DatabaseSession, settings: AppSettings, body: LoginRequest) -> TokenPair:
    """Exchange the code from the sign-in page for tokens."""
    user_id = await redeem_authorization_code(session, code=body.code, code_verifier=body.code_verifier)
    return await create_login_session(session, settings.secret_key, user_id)


@router.post("/auth/refresh")
async def refresh_tokens(session: DatabaseSession, settings: AppSettings, body: RefreshTokenRequest) -> TokenPair:
    return await refresh_login_session(session, settings.secret_key, body.refresh_token)


@router.post("/auth/logout", status_code=204)
async def revoke_tokens(session: DatabaseSession, body: RefreshTokenRequest) -> None:
    """End the login session of refreshToken. An unknown token also answers 204, so the call can be repeated."""
    await end_login_sessions(session, match_refresh_token(body.refresh_token))
