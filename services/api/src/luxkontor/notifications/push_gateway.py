"""The adapter for the operator's push gateway, which speaks the HTTP API of Gorush."""

import asyncio
import re
from dataclasses import dataclass
from enum import Enum, auto
from typing import Protocol

import httpx2
from pydantic import BaseModel, ValidationError

from luxkontor.accounts.models import PushPlatform
from luxkontor.notifications.schemas import NotificationResponse, PushData

GATEWAY_TIMEOUT_SECONDS = 10
GORUSH_PLATFORM_NUMBERS = {PushPlatform.IOS: 1, PushPlatform.ANDROID: 2}
# Gorush forwards the reason code of APNs and the error text of FCM.
INVALID_TOKEN_PATTERN = re.compile(
    r"BadDeviceToken|DeviceTokenNotForTopic|ExpiredToken|Unregistered"
    r"|Not-?Registered|Requested entity was not found|not a valid FCM registration token",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class Push:
    notification: NotificationResponse
    platform: PushPlatform
    token: str
    unread_count: int


class PushResult(Enum):
    ACCEPTED = auto()
    INVALID_TOKEN = auto()
    PLATFORM_DISABLED = auto()


class PushGatewayError(Exception):
    """A failure that a later attempt may not have. The message holds no token and no URL of the gateway."""


class PushGateway(Protocol):
    async def send_push(self, push: Push) -> PushResult: ...


class GorushLogEntry(BaseModel):
    type: str
    error: str


class GorushResponse(BaseModel):
    counts: int
    logs: list[GorushLogEntry]


class GorushPushGateway:
    """Sends one push per call, so every log entry of a response refers to that push."""

    def __init__(self, gateway_url: str, bundle_id: str, *, timeout_seconds: float = GATEWAY_TIMEOUT_SECONDS) -> None:
        self._client = httpx2.AsyncClient(base_url=gateway_url, timeout=None, trust_env=False)
        self._bundle_id = bundle_id
        self._timeout_seconds = timeout_seconds

    async def send_push(self, push: Push) -> PushResult:
        response = await self._post_notification(_build_notification(push, self._bundle_id))
        error = next((entry.error for entry in response.logs if entry.type == "failed-push"), None)
        if error is None:
            # Gorush drops a push for a platform that is not enabled, without a log entry.
            return PushResult.ACCEPTED if response.counts else PushResult.PLATFORM_DISABLED
        if INVALID_TOKEN_PATTERN.search(error):
            return PushResult.INVALID_TOKEN
        raise PushGatewayError(error.replace(push.token, "<token>"))

    async def _post_notification(self, notification: dict[str, object]) -> GorushResponse:
        try:
            # The timeouts of httpx2 apply to each read, not to the whole call.
            async with asyncio.timeout(self._timeout_seconds):
                response = await self._client.post("/api/push", json={"notifications": [notification]})
            if response.status_code != 200:
                raise PushGatewayError(f"POST /api/push must answer 200, got {response.status_code}")
            return GorushResponse.model_validate_json(response.content)
        except (httpx2.HTTPError, TimeoutError, ValidationError) as error:
            raise PushGatewayError(f"POST /api/push failed with {type(error).__name__}") from error


def _build_notification(push: Push, bundle_id: str) -> dict[str, object]:
    notification = push.notification
    data = PushData.model_validate(notification).model_dump(mode="json", exclude_none=True)
    common_fields: dict[str, object] = {
        "notif_id": str(notification.id),
        "tokens": [push.token],
        "platform": GORUSH_PLATFORM_NUMBERS[push.platform],
        "title": notification.title,
        "message": notification.body,
        "priority": "high",
    }
    if push.platform is PushPlatform.IOS:
        return common_fields | {
            # On Android, topic would name a broadcast topic.
            "topic": bundle_id,
            "push_type": "alert",
            "collapse_id": notification.collapse_id,
            "thread-id": notification.kind,
            "badge": push.unread_count,
            "sound": "default",
            # expo-notifications reads content.data from the top-level key "body" of the APNs payload.
            "data": {"body": data},
        }
    return common_fields | {
        "android": {
            "notification": {
                "channel_id": notification.kind,
                "tag": notification.collapse_id,
                "notification_count": push.unread_count,
            }
        },
        # expo-notifications takes the identifier of a push that arrives in the foreground from "tag".
        "data": data | {"tag": notification.collapse_id},
    }
