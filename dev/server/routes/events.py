from fastapi import APIRouter
from sqlalchemy import text

from luxkontor.database import DatabaseSession
from luxkontor.dependencies import PathId
from luxkontor.realtime.events import ChangeEvent, publish_event

# A transaction without a write commits without flushing the write-ahead log.
REWRITE_USER_STATEMENT = text("UPDATE users SET display_name = display_name WHERE id = :user_id")

router = APIRouter()


@router.post("/users/{id}/events", status_code=204)
async def publish_bare_event(session: DatabaseSession, user_id: PathId) -> None:
    """Commit one row and one NOTIFY. This is the baseline of the notifications benchmark."""
    await session.execute(REWRITE_USER_STATEMENT, {"user_id": user_id})
    await publish_event(session, user_id, ChangeEvent(type="notifications_changed"))
