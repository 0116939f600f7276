from uuid import uuid4

from sqlalchemy import select

from luxkontor.backoffice import news
from luxkontor.jobs.models import Job
from luxkontor.notifications.models import Notification
from luxkontor.notifications.push_jobs import BULK_PUSH_JOB_KIND
from tests.backoffice.browser import find_messages, find_texts
from tests.notifications.api_calls import register_token, save_settings
from tests.pages.browser import get_field_errors

DRAFT = {"draftId": uuid4(), "titleDe": "Neu", "bodyDe": "Ab Lager", "titleEn": "New", "bodyEn": "In stock"}


async def submit_news(client, step="send", **fields):
    return await client.submit_form("/backoffice/news/new", {**DRAFT, "step": step, **fields})


async def deliver_titles(session_factory):
    await news.deliver_queued_news(session_factory)
    async with session_factory() as session:
        return sorted(await session.scalars(select(Notification.title)))


async def test_each_verified_user_gets_news_in_own_language(staff_client, session_factory, factory, monkeypatch):
    monkeypatch.setattr(news, "RECIPIENTS_PER_JOB", 2)
    for language in ["de", "de", "en"]:
        await factory.create_user(language=language)
    await factory.create_user(email_verified_at=None)

    await submit_news(staff_client)

    assert await deliver_titles(session_factory) == ["Neu", "Neu", "New"]


async def test_only_opted_in_user_gets_a_push(staff_client, session_factory, customer, customer_client, pending_client):
    await register_token(customer_client, "token-1", installation_id="phone-1")
    await register_token(pending_client, "token-2", installation_id="phone-2")
    await save_settings(customer_client, news=True)

    await submit_news(staff_client)
    await news.deliver_queued_news(session_factory)

    async with session_factory() as session:
        assert list(await session.scalars(select(Job.user_id).where(Job.kind == BULK_PUSH_JOB_KIND))) == [customer.id]


async def test_double_submit_sends_once(staff_client, session_factory, customer):
    await submit_news(staff_client)
    await submit_news(staff_client)

    assert await deliver_titles(session_factory) == ["Neu"]


async def test_reused_form_with_other_text_is_sent(staff_client, session_factory, customer):
    await submit_news(staff_client)
    await submit_news(staff_client, titleDe="Korrektur")

    assert await deliver_titles(session_factory) == ["Korrektur", "Neu"]


async def test_sent_news_is_listed(staff_client):
    response = await submit_news(staff_client, titleEn="<b>{New}</b>")

    assert find_texts(response, "//article//strong") == ["Neu", "<b>{New}</b>"]


async def test_preview_sends_nothing(staff_client, session_factory, customer):
    response = await submit_news(staff_client, "preview")

    assert "Recipients: 1" in response.text
    assert await deliver_titles(session_factory) == []


async def test_editing_after_preview_keeps_the_texts(staff_client):
    assert find_texts(await submit_news(staff_client, "edit"), "//textarea") == ["Ab Lager", "In stock"]


async def test_both_languages_are_required(staff_client):
    assert get_field_errors(await submit_news(staff_client, titleEn="")) == {"titleEn": "Please fill in this field."}


async def test_line_break_counts_as_one_character(staff_client):
    response = await submit_news(staff_client, bodyDe="a\r\n" + "b" * 498)

    assert find_messages(response) == ["The news is being delivered."]


async def test_overlong_text_is_refused(staff_client):
    assert "Please enter at most 500 characters." in (await submit_news(staff_client, bodyDe="b" * 501)).text
