"""The messages of the WebSocket at /socket."""

from typing import Annotated, Literal

from pydantic import RootModel

from luxkontor.notifications.schemas import NotificationResponse
from luxkontor.realtime.events import ChangeEvent
from luxkontor.schemas import ApiModel, limit_text


class SocketAuthentication(ApiModel):
    """The client's first message. The server acknowledges it with sync_required."""

    access_token: Annotated[str, limit_text(1024)]


class NotificationEvent(ApiModel):
    type: Literal["notification"]
    notification: NotificationResponse


class SocketMessage(RootModel[NotificationEvent | ChangeEvent]):
    """A message from the server."""
