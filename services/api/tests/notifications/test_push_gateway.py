import asyncio
from uuid import uuid4

import pytest
from fastapi.responses import HTMLResponse, JSONResponse

from luxkontor.accounts.models import PushPlatform
from luxkontor.database import get_current_time
from luxkontor.notifications.models import Notification
from luxkontor.notifications.push_gateway import GorushPushGateway, Push, PushGatewayError, PushResult
from luxkontor.notifications.schemas import NotificationResponse
from tests.notifications.api_calls import read_feed_values, register_token
from tests.realtime.servers import serve_app


async def send_push(gateway_app, *, user_info="", **options):
    notification = Notification(
        id=uuid4(), user_id=uuid4(), kind="news", title="", body="", read=False, muted=False, at=get_current_time()
    )
    push = Push(NotificationResponse.model_validate(notification), PushPlatform.IOS, "token-1", unread_count=1)
    async with serve_app(gateway_app) as address:
        return await GorushPushGateway(f"http://{user_info}{address}", "com.luxkontor.app", **options).send_push(push)


def create_failure_response(error):
    return JSONResponse({"success": "ok", "counts": 1, "logs": [{"type": "failed-push", "error": error}]})


async def test_ios_push_nests_data_in_body(factory, customer, customer_client, send_pushes):
    await register_token(customer_client, platform="ios")
    order = await factory.create_order(customer)
    [notification_id] = await read_feed_values(customer_client, "id")

    [push] = await send_pushes()

    assert push.model_dump(exclude={"received_at"}) == {
        "notif_id": notification_id,
        "tokens": ["token-1"],
        "platform": 1,
        "title": "Bestellung eingegangen",
        "message": f"{order.number} ist bei uns eingegangen.",
        "priority": "high",
        "topic": "com.luxkontor.app",
        "push_type": "alert",
        "collapse_id": f"order_status:{order.id}",
        "thread-id": "order_status",
        "badge": 1,
        "sound": "default",
        "data": {
            "body": {
                "id": notification_id,
                "userId": str(customer.id),
                "kind": "order_status",
                "targetId": str(order.id),
            }
        },
    }


async def test_android_push_has_flat_data_and_no_topic(customer, customer_client, notify_user, send_pushes):
    await register_token(customer_client, platform="android")
    notification = await notify_user(customer, kind="price_update")

    [push] = await send_pushes()

    tag = f"price_update:{notification.id}"
    assert push.model_dump(exclude={"received_at"}) == {
        "notif_id": str(notification.id),
        "tokens": ["token-1"],
        "platform": 2,
        "title": "Title",
        "message": "Body",
        "priority": "high",
        "android": {"notification": {"channel_id": "price_update", "tag": tag, "notification_count": 1}},
        "data": {"id": str(notification.id), "userId": str(customer.id), "kind": "price_update", "tag": tag},
    }


@pytest.mark.parametrize(
    "error", ["BadDeviceToken", "NotRegistered", "The registration token is not a valid FCM registration token"]
)
async def test_token_error_means_invalid_token(error):
    assert await send_push(create_failure_response(error)) is PushResult.INVALID_TOKEN


@pytest.mark.parametrize("error", ["InvalidProviderToken", "ExpiredProviderToken", "max capacity reached"])
async def test_gateway_error_does_not_invalidate_token(error):
    with pytest.raises(PushGatewayError, match=error):
        await send_push(create_failure_response(error))


async def test_error_message_omits_token():
    with pytest.raises(PushGatewayError, match=r"^Post /3/device/<token>: EOF$"):
        await send_push(create_failure_response("Post /3/device/token-1: EOF"))


async def test_uncounted_push_means_platform_disabled():
    assert await send_push(JSONResponse({"success": "ok", "counts": 0, "logs": []})) is PushResult.PLATFORM_DISABLED


async def test_response_of_other_service_is_an_error():
    with pytest.raises(PushGatewayError, match="ValidationError"):
        await send_push(HTMLResponse("<h1>Welcome</h1>"))


async def test_credentials_in_url_are_sent_as_basic_authentication(fake_gateway):
    headers = {}

    async def record_headers(scope, receive, send):
        headers.update(scope["headers"])
        await fake_gateway.app(scope, receive, send)

    await send_push(record_headers, user_info="user:password@")

    assert headers[b"authorization"] == b"Basic dXNlcjpwYXNzd29yZA=="


async def test_unresponsive_gateway_times_out():
    async def ignore_request(scope, receive, send):
        await asyncio.Future()

    with pytest.raises(PushGatewayError, match="TimeoutError"):
        await send_push(ignore_request, timeout_seconds=0.05)
