from uuid import UUID

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.jobs.queue import enqueue_job
from luxkontor.notifications.models import Notification, NotificationKind

# There are two queues, so that an order status never waits behind a message to all users.
ORDER_PUSH_JOB_KIND = "order_push"
BULK_PUSH_JOB_KIND = "bulk_push"


class PushJob(BaseModel):
    """Holds no token, because the token can rotate or move to another user before the job runs."""

    notification_id: UUID
    installation_id: str


def enqueue_push_jobs(session: AsyncSession, notification: Notification) -> None:
    job_kind = ORDER_PUSH_JOB_KIND if notification.kind is NotificationKind.ORDER_STATUS else BULK_PUSH_JOB_KIND
    for installation_id in notification.pushed_installation_ids:
        payload = PushJob(notification_id=notification.id, installation_id=installation_id)
        enqueue_job(session, job_kind, payload, user_id=notification.user_id)
