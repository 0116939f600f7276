import asyncio

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from luxkontor.accounts.login_sessions import authenticate_access_token
from luxkontor.database import DatabaseSessionFactory
from luxkontor.dependencies import AppSettings
from luxkontor.errors import UnauthorizedError
from luxkontor.notifications.socket_schemas import SocketAuthentication
from luxkontor.realtime.events import ChangeEvent
from luxkontor.realtime.hub import EventHub

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter()


@router.websocket("/socket")
async def stream_events(websocket: WebSocket, settings: AppSettings, session_factory: DatabaseSessionFactory) -> None:
    await websocket.accept()
    try:
        message = await asyncio.wait_for(websocket.receive_text(), AUTHENTICATION_TIMEOUT_SECONDS)
        access_token = SocketAuthentication.model_validate_json(message).access_token
        async with session_factory() as session:
            login = await authenticate_access_token(session, settings.secret_key, access_token)
    except (TimeoutError, ValidationError, UnauthorizedError):
        await websocket.close(UNAUTHORIZED_CLOSE_CODE)
        return
    except WebSocketDisconnect:
        return

    hub: EventHub = websocket.app.state.event_hub
    topics = [topic for topic in (login.login_session_id, login.user.id, login.user.company_id) if topic]
    with hub.subscribe_topics(topics) as queue:
        queue.put_nowait(ChangeEvent(type="sync_required").model_dump_json())
        sender = asyncio.create_task(_send_messages(websocket, queue))
        try:
            await websocket.receive()
        finally:
            sender.cancel()


async def _send_messages(websocket: WebSocket, queue: asyncio.Queue[str]) -> None:
    while True:
        await websocket.send_text(await queue.get())
