from fastapi import APIRouter

from luxkontor.accounts.dependencies import CurrentUser
from luxkontor.accounts.schemas import UserResponse, UserUpdate
from luxkontor.accounts.service import update_user
from luxkontor.database import DatabaseSession

router = APIRouter()


@router.get("/me")
async def get_profile(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch("/me")
async def update_profile(session: DatabaseSession, user: CurrentUser, body: UserUpdate) -> UserResponse:
    await update_user(session, user, body)
    return UserResponse.model_validate(user)
