import pytest
from lxml import html

from dev.server.fakes.push_gateway import GorushNotification
from luxkontor.mail.sender import Mail


async def load_overview(client):
    return html.fromstring((await client.get("/dev")).raise_for_status().text)


@pytest.mark.parametrize(
    ("reference", "expected_buttons"),
    [
        ("Musterleuchten Fassade", ["received", "cancelled", "expire"]),
        ("Büro 2. OG", ["confirmed", "cancelled"]),
        ("Praxis Empfang", []),
    ],
)
async def test_order_row_offers_the_allowed_transitions(dev_client, reference, expected_buttons):
    [row] = (await load_overview(dev_client)).xpath("//tr[contains(., $reference)]", reference=reference)

    assert row.xpath(".//button/text()") == expected_buttons


async def test_approved_user_leaves_the_pending_list(dev_client):
    [approve_url] = (await load_overview(dev_client)).xpath("//button[. = 'approve']/@data-url")

    await dev_client.post(approve_url)

    assert (await load_overview(dev_client)).xpath("//button[. = 'approve']") == []


async def test_mail_is_escaped_and_its_links_are_clickable(dev_app, dev_client):
    text = "<b>Hello</b> http://127.0.0.1:8000/verify?token=a&language=de"
    dev_app.state.fake_mail_service.messages.append(Mail(recipient="a@example.com", subject="Hi", text=text, html=""))

    [paragraph] = (await load_overview(dev_client)).find_class("mail-text")

    assert paragraph.text_content() == text
    assert paragraph.xpath("a/@href") == ["http://127.0.0.1:8000/verify?token=a&language=de"]


async def test_captured_push_is_listed(dev_app, dev_client):
    push = GorushNotification(tokens=["token"], platform=1, title="Order shipped")
    dev_app.state.fake_push_gateway.notifications.append(push)

    assert (await load_overview(dev_client)).xpath("//*[@id = 'pushes']//strong/text()") == ["Order shipped"]
