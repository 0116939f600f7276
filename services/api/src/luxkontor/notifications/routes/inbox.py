from fastapi import APIRouter
from sqlalchemy import select

from luxkontor.accounts.dependencies import CurrentUser
from luxkontor.change_feed import ChangePage, PageSizeQuery, read_change_page
from luxkontor.cursors import CursorQuery
from luxkontor.database import DatabaseSession
from luxkontor.notifications.models import Notification
from luxkontor.notifications.schemas import NotificationResponse

router = APIRouter()


@router.get("/notifications")
async def list_notifications(
    session: DatabaseSession, user: CurrentUser, cursor: CursorQuery = None, limit: PageSizeQuery = 200
) -> ChangePage[NotificationResponse]:
    """Return the notifications that were created or read after cursor."""
    statement = select(Notification).where(Notification.user_id == user.id)
    return await read_change_page(
        session, statement, cursor=cursor, page_size=limit, convert_row=NotificationResponse.model_validate
    )
