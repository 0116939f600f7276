from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from luxkontor.database import DatabaseSession
from luxkontor.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: DatabaseSession) -> HealthResponse:
    """Answer 200 when the database is reachable and 503 otherwise."""
    await session.execute(select(1))
    return HealthResponse(status="ok")
