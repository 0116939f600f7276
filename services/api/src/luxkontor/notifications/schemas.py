from datetime import datetime
from uuid import UUID

from luxkontor.notifications.models import NotificationKind
from luxkontor.schemas import ApiModel


class NotificationResponse(ApiModel):
    id: UUID
    user_id: UUID
    kind: NotificationKind
    title: str
    body: str
    target_id: UUID | None
    read: bool
    at: datetime
