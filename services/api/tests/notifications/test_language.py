from luxkontor.backoffice.models import StaffMember
from luxkontor.backoffice.staff_sessions import SESSION_COOKIE_NAME, create_staff_session
from tests.backoffice.browser import BrowserClient
from tests.notifications.api_calls import register_token


async def test_english_speaking_staff_sends_german_push_to_german_recipient(
    app, session_factory, factory, customer, customer_client, send_pushes
):
    await register_token(customer_client)
    order = await factory.create_order(customer)
    staff_member = await factory.insert_row(StaffMember(email="staff@example.com", password_hash=""))
    staff_client = BrowserClient(app)
    staff_client.headers["Accept-Language"] = "en"
    async with session_factory.begin() as session:
        staff_client.cookies.set(SESSION_COOKIE_NAME, await create_staff_session(session, staff_member.id))

    await staff_client.submit_form(f"/backoffice/orders/{order.id}", {"status": "confirmed"})

    assert [push.title for push in await send_pushes()] == ["Bestellung bestätigt"]
