"""The events of one login session, for as long as that session lasts."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import NoReturn
from uuid import UUID

from sqlalchemy import bindparam, select

from luxkontor.accounts.login_sessions import Login
from luxkontor.accounts.models import LoginSession, User
from luxkontor.database import SessionFactory, get_current_time
from luxkontor.errors import UnauthorizedError
from luxkontor.realtime.events import ChangeEvent
from luxkontor.realtime.hub import SYNC_REQUIRED_MESSAGE, EventHub, Subscription

# Bounds how long a stream outlives a login session that was deleted without an event.
MAX_ACCESS_AGE_SECONDS = 300
# Sign-out and a change of company publish account_changed; sync_required means that this event may have been missed.
ACCESS_CHECK_MESSAGES = (ChangeEvent(type="account_changed").model_dump_json(), SYNC_REQUIRED_MESSAGE)

ACCESS_STATEMENT = (
    select(User.id, User.company_id, LoginSession.expires_at)
    .join(LoginSession, LoginSession.user_id == User.id)
    .where(LoginSession.id == bindparam("login_session_id"))
)


@dataclass(frozen=True)
class TopicAccess:
    topics: set[UUID]
    # The event loop time at which the access must be read again.
    deadline: float


async def stream_login_events(
    session_factory: SessionFactory, hub: EventHub, login: Login, send_message: Callable[[str], Awaitable[None]]
) -> NoReturn:
    """Send sync_required and then each event. Raise UnauthorizedError when the login session ends."""
    # Subscribing before the first check ensures that no sign-out or change of company falls between the two.
    with hub.subscribe_topics({login.login_session_id, login.user.id}) as subscription:
        access = await _read_topic_access(session_factory, login.login_session_id)
        hub.replace_topics(subscription, access.topics)
        await send_message(SYNC_REQUIRED_MESSAGE)

        while True:
            message = await _get_message_before(subscription, access.deadline)
            if message is None or message in ACCESS_CHECK_MESSAGES:
                access = await _read_topic_access(session_factory, login.login_session_id)
            if access.topics != subscription.topics:
                hub.replace_topics(subscription, access.topics)
                subscription.put_message(SYNC_REQUIRED_MESSAGE)
            if message is not None:
                await send_message(message)


async def _get_message_before(subscription: Subscription, deadline: float) -> str | None:
    """Return None from deadline on, also if messages are queued."""
    if asyncio.get_running_loop().time() >= deadline:
        return None
    try:
        async with asyncio.timeout_at(deadline):
            return await subscription.get_message()
    except TimeoutError:
        return None


async def _read_topic_access(session_factory: SessionFactory, login_session_id: UUID) -> TopicAccess:
    async with session_factory() as session:
        row = (await session.execute(ACCESS_STATEMENT, {"login_session_id": login_session_id})).one_or_none()
    if row is None or row.expires_at <= get_current_time():
        raise UnauthorizedError(f"login session {login_session_id} has ended")
    remaining_seconds = (row.expires_at - get_current_time()).total_seconds()
    return TopicAccess(
        topics={topic for topic in (login_session_id, row.id, row.company_id) if topic is not None},
        deadline=asyncio.get_running_loop().time() + min(remaining_seconds, MAX_ACCESS_AGE_SECONDS),
    )
