import asyncio
from contextlib import suppress

import structlog
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from luxkontor.accounts.login_sessions import Login, authenticate_access_token
from luxkontor.database import CONNECTION_ERRORS, DatabaseSessionFactory, SessionFactory
from luxkontor.dependencies import AppSettings
from luxkontor.errors import UnauthorizedError
from luxkontor.notifications.event_stream import stream_login_events
from luxkontor.notifications.socket_schemas import SocketAuthentication
from luxkontor.settings import Settings

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter()
logger = structlog.get_logger()


@router.websocket("/socket")
async def stream_events(websocket: WebSocket, settings: AppSettings, session_factory: DatabaseSessionFactory) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            login = await _authenticate_socket(websocket, settings, session_factory)
            await _stream_until_disconnect(websocket, session_factory, login)
        except UnauthorizedError:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
        except (DBAPIError, *CONNECTION_ERRORS) as error:
            logger.warning("socket_database_unavailable", error_type=type(error).__name__)
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _authenticate_socket(websocket: WebSocket, settings: Settings, session_factory: SessionFactory) -> Login:
    """Read the access token from the first message. In the URL, it would appear in the logs of proxies."""
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            text = await _receive_text(websocket)
        access_token = SocketAuthentication.model_validate_json(text).access_token
    except (TimeoutError, ValidationError):
        raise UnauthorizedError("the first message must be a JSON object with accessToken") from None
    async with session_factory() as session:
        return await authenticate_access_token(session, settings.secret_key, access_token)


async def _stream_until_disconnect(websocket: WebSocket, session_factory: SessionFactory, login: Login) -> None:
    hub = websocket.app.state.event_hub
    sender = asyncio.create_task(stream_login_events(session_factory, hub, login, websocket.send_text))
    receiver = asyncio.create_task(_discard_messages(websocket))
    try:
        # Both tasks end only with an exception, and gather raises the first one.
        await asyncio.gather(sender, receiver)
    finally:
        sender.cancel()
        receiver.cancel()


async def _discard_messages(websocket: WebSocket) -> None:
    while True:
        await _receive_text(websocket)


async def _receive_text(websocket: WebSocket) -> str:
    """Return "" for a binary message, for which WebSocket.receive_text raises KeyError."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""
