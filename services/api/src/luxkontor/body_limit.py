"""Refuses oversized request bodies with the error format of the API."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 4 * 1024**2
MAX_UPLOAD_BYTES = 512 * 1024**2
# Routes under this prefix must authenticate the request before they read its body.
UPLOAD_PATH_PREFIX = "/backoffice/uploads/"


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_bytes = MAX_UPLOAD_BYTES if scope["path"].startswith(UPLOAD_PATH_PREFIX) else MAX_BODY_BYTES
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if max(declared_bytes, received_bytes) > max_bytes:
                raise HTTPException(413, f"request body must be at most {max_bytes} bytes")
            return message

        await self.app(scope, receive_within_limit, send)
