import random
from datetime import datetime
from typing import Any, Literal

from fastapi import FastAPI, HTTPException
from pydantic import BaseModel, Field

from luxkontor.database import get_current_time
from luxkontor.schemas import ApiModel

PLATFORM_NAMES = {1: "ios", 2: "android"}
INVALID_TOKEN_ERRORS = {1: "Unregistered", 2: "Requested entity was not found."}


class GorushNotification(BaseModel, extra="allow"):
    """A notification in the format of Gorush, with the time at which the fake received it."""

    notif_id: str = ""
    tokens: list[str] = Field(min_length=1)
    platform: Literal[1, 2]
    title: str = ""
    message: str = ""
    data: dict[str, Any] = {}
    received_at: datetime = Field(default_factory=get_current_time)


class GorushRequest(BaseModel):
    notifications: list[GorushNotification] = Field(min_length=1, max_length=100)


class PushFaults(ApiModel):
    failure_rate: float = Field(default=0, ge=0, le=1, description="The fraction of calls that answer 503.")
    invalid_tokens: list[str] = Field(default_factory=list)


class FakePushGateway:
    """Answers like Gorush with core.sync enabled, and keeps the delivered notifications in memory."""

    def __init__(self) -> None:
        self.notifications: list[GorushNotification] = []
        self.faults = PushFaults()
        self.app = FastAPI()
        self.app.post("/api/push")(self.push_notifications)
        self.app.get("/notifications")(self.list_notifications)
        self.app.put("/faults", status_code=204)(self.set_faults)

    async def push_notifications(self, request: GorushRequest) -> dict[str, object]:
        if random.random() < self.faults.failure_rate:
            raise HTTPException(503, "injected failure")
        logs = []
        for notification in request.notifications:
            for token in notification.tokens:
                if token in self.faults.invalid_tokens:
                    logs.append(_create_invalid_token_entry(notification, token))
                else:
                    self.notifications.append(notification.model_copy(update={"tokens": [token]}))
        return {"success": "ok", "counts": sum(len(item.tokens) for item in request.notifications), "logs": logs}

    async def list_notifications(self, token: str | None = None, offset: int = 0) -> list[GorushNotification]:
        """Return the delivered notifications, oldest first. offset skips those that a poller already has."""
        return [item for item in self.notifications if token is None or token in item.tokens][offset:]

    async def set_faults(self, faults: PushFaults) -> None:
        self.faults = faults


def _create_invalid_token_entry(notification: GorushNotification, token: str) -> dict[str, str]:
    return {
        "notif_id": notification.notif_id,
        "type": "failed-push",
        "platform": PLATFORM_NAMES[notification.platform],
        "token": "*" * len(token),
        "message": notification.message,
        "error": INVALID_TOKEN_ERRORS[notification.platform],
    }
