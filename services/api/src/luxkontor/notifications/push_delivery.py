"""The worker's side of a push.

On each installation, either the gateway or the app's sync shows a notification. It is assigned to the gateway in the
transaction that creates it, so the timing of a sync cannot produce a duplicate. If the gateway cannot deliver it,
the worker reassigns it to the sync.
"""

from functools import partial

import structlog
from sqlalchemy import delete, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.models import PushToken
from luxkontor.database import SessionFactory, acquire_advisory_lock
from luxkontor.jobs.models import Job
from luxkontor.jobs.queue import run_due_jobs
from luxkontor.notifications.models import Notification, NotificationSettings
from luxkontor.notifications.push_gateway import Push, PushGateway, PushGatewayError, PushResult
from luxkontor.notifications.push_jobs import BULK_PUSH_JOB_KIND, ORDER_PUSH_JOB_KIND, PushJob
from luxkontor.notifications.push_tokens import find_push_token
from luxkontor.notifications.schemas import NotificationResponse
from luxkontor.notifications.service import lock_recipients

# The last attempt runs after about 9 minutes, which is within one interval of the app's background sync.
MAX_PUSH_ATTEMPT_COUNT = 10

logger = structlog.get_logger()


async def send_order_pushes(session_factory: SessionFactory, gateway: PushGateway | None) -> None:
    await run_due_jobs(session_factory, ORDER_PUSH_JOB_KIND, partial(_handle_push_job, gateway))


async def send_bulk_pushes(session_factory: SessionFactory, gateway: PushGateway | None) -> None:
    await run_due_jobs(session_factory, BULK_PUSH_JOB_KIND, partial(_handle_push_job, gateway))


async def _handle_push_job(gateway: PushGateway | None, session: AsyncSession, job: Job) -> None:
    payload = PushJob.model_validate(job.payload)
    notification = await session.get(Notification, payload.notification_id)
    if notification is None or notification.read:
        return
    # Without this lock, a slow call for an older status could finish last and replace the newer one in the tray.
    await acquire_advisory_lock(session, f"push:{payload.installation_id}:{notification.collapse_id}")
    if await _is_superseded(session, notification) or await _is_main_switch_off(session, notification):
        return

    push_token = await find_push_token(session, notification.user_id, payload.installation_id)
    if gateway is None or push_token is None:
        await _reassign_to_sync(session, notification, payload.installation_id)
        return

    try:
        result = await gateway.send_push(await _build_push(session, notification, push_token))
    except PushGatewayError as error:
        logger.warning("push_failed", job_id=job.id, reason=str(error))
        if job.attempt_count + 1 < MAX_PUSH_ATTEMPT_COUNT:
            raise
        result = None

    if result is not PushResult.ACCEPTED:
        await _reassign_to_sync(session, notification, payload.installation_id)
    if result is PushResult.INVALID_TOKEN:
        # Matching the value keeps a token that the installation registered during the call.
        await session.execute(delete(PushToken).where(PushToken.token == push_token.token))


async def _is_superseded(session: AsyncSession, notification: Notification) -> bool:
    if notification.target_id is None:
        return False
    newer_notification = exists().where(
        Notification.user_id == notification.user_id,
        Notification.kind == notification.kind,
        Notification.target_id == notification.target_id,
        Notification.at > notification.at,
    )
    return bool(await session.scalar(select(newer_notification)))


async def _is_main_switch_off(session: AsyncSession, notification: Notification) -> bool:
    settings = await session.get(NotificationSettings, notification.user_id)
    return settings is not None and not settings.enabled


async def _build_push(session: AsyncSession, notification: Notification, push_token: PushToken) -> Push:
    count_statement = select(func.count()).where(Notification.user_id == notification.user_id, ~Notification.read)
    return Push(
        notification=NotificationResponse.model_validate(notification),
        platform=push_token.platform,
        token=push_token.token,
        unread_count=(await session.execute(count_statement)).scalar_one(),
    )


async def _reassign_to_sync(session: AsyncSession, notification: Notification, installation_id: str) -> None:
    """The update draws a new change number, so an installation that has already synced receives the row again."""
    await lock_recipients(session, [notification.user_id])
    await session.execute(
        update(Notification)
        .where(Notification.id == notification.id)
        .values(pushed_installation_ids=func.array_remove(Notification.pushed_installation_ids, installation_id))
    )
