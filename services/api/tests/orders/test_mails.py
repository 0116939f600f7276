from datetime import date

import pytest

from luxkontor.localization import Language
from luxkontor.orders.status_mails import send_order_mails
from luxkontor.orders.values import Tracking


@pytest.fixture
def send_mails(session_factory, settings, mail_sender):
    async def send_mails():
        await send_order_mails(session_factory, settings, mail_sender)
        return mail_sender.messages

    return send_mails


def find_missing_texts(mail, expected_texts):
    """Return the texts that the plain part or the HTML part lacks."""
    parts = [part.replace("\N{NO-BREAK SPACE}", " ") for part in (mail.text, mail.html)]
    return [text for text in expected_texts if any(text not in part for part in parts)]


async def test_receipt_and_shipment_are_mailed_to_orderer(factory, company, send_mails):
    user = await factory.create_user(company=company, email="buyer@example.com")

    order = await factory.advance_order(await factory.create_order(user), "confirmed", "shipped", "delivered")

    assert [(mail.recipient, mail.subject) for mail in await send_mails()] == [
        ("buyer@example.com", f"Bestellbestätigung {order.number}"),
        ("buyer@example.com", f"Ihre Bestellung {order.number} ist unterwegs"),
    ]


async def test_unpaid_order_has_no_confirmation(factory, customer, send_mails):
    await factory.create_order(customer, payment="online")

    assert await send_mails() == []


@pytest.mark.parametrize(
    ("language", "expected_texts"),
    [
        ("de", ["Einbauleuchte", "3 × 80,00 €", "240,00 €", "MwSt. 19 %", "45,60 €", "285,60 €", "Teststraße 1"]),
        ("en", ["Recessed luminaire", "3 × €80.00", "€240.00", "VAT 19%", "€45.60", "€285.60", "Teststraße 1"]),
    ],
)
async def test_confirmation_has_lines_and_totals(factory, company, send_mails, language, expected_texts):
    user = await factory.create_user(company=company, language=Language(language))
    await factory.create_order(user, variant=await factory.create_variant(list_price="80.00"), quantity=3)

    [mail] = await send_mails()

    assert find_missing_texts(mail, expected_texts) == []


async def test_confirmation_names_backorder(factory, customer, send_mails):
    variant = await factory.create_variant()
    await factory.create_stock(variant, on_hand_quantity=1, next_arrival=date(2099, 3, 15))
    await factory.create_order(customer, variant=variant, quantity=3)

    [mail] = await send_mails()

    assert find_missing_texts(mail, ["Nachlieferung: 2 Stk., voraussichtlich ab 15.03.2099"]) == []


async def test_only_shipment_mail_has_tracking(factory, customer, send_mails):
    tracking = Tracking(carrier="Muster Logistik", tracking_number="ML1", tracking_url="https://example.com/t/1")
    await factory.advance_order(await factory.create_order(customer), "confirmed", "shipped", tracking=tracking)

    confirmation, shipment = await send_mails()

    assert find_missing_texts(shipment, ["Muster Logistik", "ML1", "https://example.com/t/1"]) == []
    assert "Muster Logistik" not in confirmation.text


@pytest.mark.parametrize(
    ("payment", "statuses", "expected_text"),
    [
        ("invoice", ["cancelled"], "Die folgenden Artikel werden nicht geliefert."),
        ("online", ["cancelled"], "Die Artikel liegen wieder in Ihrem Warenkorb."),
        ("online", ["received", "cancelled"], "Wir erstatten Ihnen den gezahlten Betrag."),
    ],
)
async def test_cancellation_mail_states_consequence(factory, customer, send_mails, payment, statuses, expected_text):
    await factory.advance_order(await factory.create_order(customer, payment=payment), *statuses)

    mails = await send_mails()

    assert find_missing_texts(mails[-1], [expected_text]) == []


async def test_user_text_is_escaped_in_html(factory, company, send_mails):
    user = await factory.create_user(company=company, display_name="<i>{name}</i>")
    await factory.create_order(user, note="<i>Tor 2</i>\nKlingeln")

    [mail] = await send_mails()

    assert "Guten Tag &lt;i&gt;{name}&lt;/i&gt;," in mail.html
    assert "&lt;i&gt;Tor 2&lt;/i&gt;<br>Klingeln" in mail.html
