from datetime import timedelta

import pytest

from luxkontor.accounts.link_requests import process_link_requests
from luxkontor.database import get_current_time
from luxkontor.mail.service import send_queued_mail


@pytest.fixture
def deliver_mail(session_factory, settings, mail_sender):
    """Run the worker's mail tasks and return all mail sent so far."""

    async def deliver_mail():
        await process_link_requests(session_factory, settings.public_url)
        await send_queued_mail(session_factory, mail_sender)
        return mail_sender.messages

    return deliver_mail


@pytest.fixture
def advance_time(time_machine):
    return lambda **duration: time_machine.move_to(get_current_time() + timedelta(**duration))
