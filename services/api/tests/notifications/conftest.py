import pytest

from dev.server.fakes.push_gateway import FakePushGateway
from luxkontor.localization import Language
from luxkontor.notifications.models import NotificationKind
from luxkontor.notifications.push_delivery import send_bulk_pushes, send_order_pushes
from luxkontor.notifications.push_gateway import GorushPushGateway
from luxkontor.notifications.service import NotificationText, create_notifications
from tests.realtime.servers import serve_app


@pytest.fixture
def fake_gateway():
    return FakePushGateway()


@pytest.fixture
async def gateway(fake_gateway):
    async with serve_app(fake_gateway.app) as address:
        yield GorushPushGateway(f"http://{address}", "com.luxkontor.app")


@pytest.fixture
def send_pushes(session_factory, gateway, fake_gateway):
    async def send_pushes():
        """Run the due push jobs and return every push that the gateway has delivered so far."""
        await send_order_pushes(session_factory, gateway)
        await send_bulk_pushes(session_factory, gateway)
        return fake_gateway.notifications

    return send_pushes


@pytest.fixture
def add_notification():
    async def add_notification(session, user, *, kind="price_update", title="Title"):
        texts = dict.fromkeys(Language, NotificationText(title, "Body"))
        [notification] = await create_notifications(
            session, user_ids=[user.id], kind=NotificationKind(kind), texts=texts
        )
        return notification

    return add_notification


@pytest.fixture
def notify_user(session_factory, add_notification):
    async def notify_user(user, **fields):
        async with session_factory.begin() as session:
            return await add_notification(session, user, **fields)

    return notify_user
