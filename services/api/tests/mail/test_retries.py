from datetime import timedelta

import pytest

from luxkontor.mail.sender import Mail
from luxkontor.mail.service import enqueue_mail, send_queued_mail
from luxkontor.orders.status_mails import send_order_mails


class TimeoutOnceMailSender:
    def __init__(self):
        self.mail_ids = []

    async def send_mail(self, mail):
        self.mail_ids.append(mail.id)
        if len(self.mail_ids) == 1:
            raise TimeoutError

    def count_attempts_per_id(self):
        return sorted(self.mail_ids.count(mail_id) for mail_id in set(self.mail_ids))


@pytest.fixture(autouse=True)
def disable_retry_delay(monkeypatch):
    monkeypatch.setattr("luxkontor.jobs.queue.MAX_RETRY_DELAY", timedelta(0))


async def test_only_retry_of_queued_mail_repeats_id(session_factory, customer):
    mail_sender = TimeoutOnceMailSender()
    async with session_factory.begin() as session:
        for _ in range(2):
            enqueue_mail(session, Mail(recipient=customer.email, subject="", text="", html=""), user_id=customer.id)

    await send_queued_mail(session_factory, mail_sender)

    assert mail_sender.count_attempts_per_id() == [1, 2]


async def test_only_retry_of_order_mail_repeats_id(session_factory, settings, factory, customer):
    mail_sender = TimeoutOnceMailSender()
    await factory.advance_order(await factory.create_order(customer), "confirmed", "shipped")

    await send_order_mails(session_factory, settings, mail_sender)

    assert mail_sender.count_attempts_per_id() == [1, 2]
