import pytest

from luxkontor.accounts.service import get_user_for_update, set_user_company
from luxkontor.orders.status_mails import send_order_mails


@pytest.fixture(autouse=True)
async def ship_order_after_user_has_left(factory, session_factory, settings, mail_sender, customer):
    order = await factory.create_order(customer)
    await send_order_mails(session_factory, settings, mail_sender)
    mail_sender.messages.clear()
    async with session_factory.begin() as session:
        await set_user_company(session, await get_user_for_update(session, customer.id), None)
    await factory.advance_order(order, "confirmed", "shipped")


async def test_former_employee_receives_no_later_notification(customer_client):
    response = await customer_client.get("/notifications")

    assert [item["title"] for item in response.json()["items"]] == ["Bestellung eingegangen"]


async def test_former_employee_receives_no_later_mail(session_factory, settings, mail_sender):
    await send_order_mails(session_factory, settings, mail_sender)

    assert mail_sender.messages == []
