from fastapi import APIRouter

from luxkontor.accounts.dependencies import CurrentLogin
from luxkontor.accounts.schemas import UserResponse, UserUpdate
from luxkontor.accounts.service import read_profile, update_user
from luxkontor.database import DatabaseSession

router = APIRouter()


@router.get("/me")
async def get_profile(session: DatabaseSession, login: CurrentLogin) -> UserResponse:
    return await read_profile(session, login)


@router.patch("/me")
async def update_profile(session: DatabaseSession, login: CurrentLogin, body: UserUpdate) -> UserResponse:
    await update_user(session, login.user, body)
    return await read_profile(session, login)
