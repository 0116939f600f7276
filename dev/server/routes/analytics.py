import json

from fastapi import APIRouter, Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from luxkontor.schemas import ApiModel

router = APIRouter()


class EventCounter(ApiModel):
    event_count: int = 0


class EventCountMiddleware:
    """Counts the events in each POST /events, also when the API refuses them."""

    def __init__(self, app: ASGIApp, counter: EventCounter) -> None:
        self.app = app
        self.counter = counter

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if (scope.get("method"), scope.get("path")) != ("POST", "/events"):
            await self.app(scope, receive, send)
            return

        body = bytearray()

        async def receive_and_count() -> Message:
            message = await receive()
            body.extend(message.get("body", b""))
            if message["type"] == "http.request" and not message.get("more_body"):
                self.counter.event_count += count_events(body)
            return message

        await self.app(scope, receive_and_count, send)


def count_events(body: bytearray) -> int:
    """Return the size of the batch. A malformed body counts as one event, so that it cannot go unnoticed."""
    try:
        return len(json.loads(body)["events"])
    except (ValueError, KeyError, TypeError):
        return 1


@router.get("/analytics")
async def get_event_count(request: Request) -> EventCounter:
    counter: EventCounter = request.app.state.event_counter
    return counter
