import asyncio
from datetime import timedelta

import pytest

from luxkontor.payments.expiry import cancel_expired_orders
from luxkontor.payments.refunds import mark_refunded
from tests.payments.support import (
    get_order_statuses,
    install_gateway_with_status,
    read_form_fields,
    record_open_transaction_counts,
    submit_payment_page,
)


async def complete_payment(browser, payment_url, result):
    service_page = await submit_payment_page(browser, payment_url)
    return await browser.post(service_page.url, data={"result": result})


@pytest.mark.parametrize(
    ("language", "button_label", "gross"),
    [("de", "Weiter zur Zahlung", "238,00\xa0€"), ("en", "Continue to payment", "€238.00")],
)
async def test_payment_page_shows_order_in_requested_language(browser, payment_url, language, button_label, gross):
    page = await browser.get(payment_url, params={"language": language})

    assert button_label in page.text
    assert gross in page.text


async def test_payment_page_escapes_reference(browser, payment_url):
    assert "&lt;b&gt;Hall&lt;/b&gt;" in (await browser.get(payment_url)).text


@pytest.mark.parametrize("path", ["0" * 64, "ä", "0/return"])
async def test_wrong_token_answers_404(anonymous_client, order, path):
    response = await anonymous_client.get(f"/pay/{order.id}/{path}")

    assert response.status_code == 404


async def test_token_opens_only_its_own_order(browser, factory, customer, order, payment_url):
    other_order = await factory.create_order(customer, payment="online")

    response = await browser.get(payment_url.replace(str(order.id), str(other_order.id)))

    assert response.status_code == 404


async def test_form_requires_csrf_token(browser, payment_url):
    assert (await browser.post(payment_url)).status_code == 403


@pytest.mark.parametrize(
    ("result", "heading", "statuses"),
    [
        ("success", "Payment received", ["pending_payment", "received"]),
        ("failure", "Payment failed", ["pending_payment", "cancelled"]),
        ("abandon", "Payment still open", ["pending_payment"]),
    ],
)
async def test_result_reaches_order_and_return_page(
    browser, customer_client, order, payment_url, result, heading, statuses
):
    return_page = await complete_payment(browser, payment_url, result)

    assert f"<h1>{heading}</h1>" in return_page.text
    assert f'href="luxkontor://orders/{order.id}"' in return_page.text
    assert await get_order_statuses(customer_client, order) == statuses


async def test_service_receives_amount_and_deadline(payment_service, order, payment_id):
    payment = payment_service.payments[payment_id]

    assert (str(payment.amount), payment.expires_at - order.created_at) == ("238.00", timedelta(minutes=30))


async def test_abandoned_payment_resumes_with_same_attempt(browser, payment_service, payment_url):
    await complete_payment(browser, payment_url, "abandon")

    return_page = await complete_payment(browser, payment_url, "success")

    assert "<h1>Payment received</h1>" in return_page.text
    assert len(payment_service.payments) == 1


async def test_concurrent_submissions_share_one_attempt(browser, payment_service, payment_url):
    fields = await read_form_fields(browser, payment_url)

    responses = await asyncio.gather(*(browser.post(payment_url, data=fields) for _ in range(8)))

    assert {response.status_code for response in responses} == {200}
    assert len(payment_service.payments) == 1


async def test_paid_order_offers_no_second_payment(browser, payment_url, send_webhook):
    await send_webhook("succeeded")

    assert "<h1>Payment received</h1>" in (await browser.get(payment_url)).text


async def test_form_submitted_after_deadline_opens_no_payment(browser, payment_service, payment_url, backdate_orders):
    fields = await read_form_fields(browser, payment_url)
    await backdate_orders(minutes=30)

    page = await browser.post(payment_url, data=fields)

    assert "<h1>Payment time expired</h1>" in page.text
    assert payment_service.payments == {}


async def test_return_page_reports_expiry(browser, session_factory, payment_url, backdate_orders):
    await backdate_orders(minutes=30)
    await cancel_expired_orders(session_factory)

    assert "<h1>Payment time expired</h1>" in (await browser.get(payment_url)).text


async def test_return_page_reports_cancellation_by_staff(browser, factory, order, payment_url):
    await factory.advance_order(order, "cancelled")

    assert "<h1>Order cancelled</h1>" in (await browser.get(payment_url)).text


async def test_return_page_announces_refund(browser, factory, order, payment_url, send_webhook):
    await factory.advance_order(order, "cancelled")
    await send_webhook("succeeded")

    assert "<h1>We will refund your payment</h1>" in (await browser.get(payment_url)).text


async def test_return_page_confirms_refund(browser, session_factory, payment_url, payment_id, send_webhook):
    await send_webhook("failed")
    await send_webhook("succeeded")
    async with session_factory.begin() as session:
        await mark_refunded(session, payment_id)

    assert "<h1>Payment refunded</h1>" in (await browser.get(payment_url)).text


async def test_unreachable_service_leaves_order_payable(app, browser, payment_url):
    install_gateway_with_status(app, 502)

    page = await submit_payment_page(browser, payment_url)

    assert "The payment service cannot be reached right now." in page.text
    assert "Continue to payment" in page.text


async def test_page_reports_service_that_is_no_longer_configured(anonymous_client, payment_url):
    page = await submit_payment_page(anonymous_client, payment_url)

    assert "Der Zahlungsdienst ist gerade nicht erreichbar." in page.text


async def test_no_transaction_is_open_while_payment_is_opened(app, anonymous_client, payment_url):
    transaction_counts = record_open_transaction_counts(app)

    await submit_payment_page(anonymous_client, payment_url)

    assert transaction_counts == [0]
