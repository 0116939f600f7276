import asyncio
import smtplib
from base64 import b64decode
from email import message_from_bytes, policy
from uuid import UUID

import pytest

from luxkontor.mail.sender import Mail, SmtpMailSender

MAIL = Mail(recipient="buyer@example.com", subject="Bestätigung", text="Grüße\n.\n80,00 €\n", html="<p>Grüße</p>\n")


class FakeSmtpServer:
    """Speaks the part of SMTP that smtplib uses, without STARTTLS."""

    def __init__(self):
        self.replies = {"EHLO": "250-localhost\r\n250 AUTH PLAIN", "AUTH": "235 OK", "QUIT": "221 Bye"}
        self.arguments = {}
        self.messages = []

    async def handle_connection(self, reader, writer):
        writer.write(b"220 localhost\r\n")
        async for line in reader:
            command, _, argument = line.decode().strip().partition(" ")
            self.arguments[command.upper()] = argument
            if command.upper() == "DATA":
                writer.write(b"354 Continue\r\n")
                data = await reader.readuntil(b"\r\n.\r\n")
                self.messages.append(data.removesuffix(b".\r\n").replace(b"\r\n..", b"\r\n.").replace(b"\r\n", b"\n"))
            writer.write(f"{self.replies.get(command.upper(), '250 OK')}\r\n".encode())
        writer.close()

    def parse_message(self):
        [data] = self.messages
        return message_from_bytes(data, policy=policy.default)


@pytest.fixture
def smtp_server():
    return FakeSmtpServer()


@pytest.fixture
async def send_mail(smtp_server):
    async with await asyncio.start_server(smtp_server.handle_connection, "127.0.0.1", 0) as listener:
        port = listener.sockets[0].getsockname()[1]

        async def send_mail(*, user_info="", **fields):
            sender = SmtpMailSender(f"smtp://{user_info}127.0.0.1:{port}", "Luxkontor <shop@example.com>")
            await sender.send_mail(MAIL.model_copy(update=fields))

        yield send_mail


async def test_envelope_has_sender_and_recipient(smtp_server, send_mail):
    await send_mail()

    assert smtp_server.arguments["MAIL"].lower() == "from:<shop@example.com>"
    assert smtp_server.arguments["RCPT"].lower() == "to:<buyer@example.com>"


async def test_message_has_text_and_html(smtp_server, send_mail):
    await send_mail()

    parts = {part.get_content_type(): part.get_content() for part in smtp_server.parse_message().iter_parts()}
    assert parts == {"text/plain": "Grüße\n.\n80,00 €\n", "text/html": "<p>Grüße</p>\n"}


async def test_message_is_encoded_as_ascii(smtp_server, send_mail):
    await send_mail()

    assert smtp_server.messages[0].isascii()
    assert smtp_server.parse_message()["Subject"] == "Bestätigung"


async def test_message_id_has_mail_id_and_sender_domain(smtp_server, send_mail):
    await send_mail(id=UUID(int=1))

    assert smtp_server.parse_message()["Message-ID"] == "<00000000-0000-0000-0000-000000000001@example.com>"


async def test_line_break_in_subject_adds_no_header(smtp_server, send_mail):
    await send_mail(subject="Order\r\nBcc: other@example.com")

    assert smtp_server.parse_message()["Subject"] == "Order Bcc: other@example.com"


async def test_credentials_in_url_are_percent_decoded(smtp_server, send_mail):
    await send_mail(user_info="shop%40example.com:p%2Fw@")

    assert b64decode(smtp_server.arguments["AUTH"].removeprefix("PLAIN ")) == b"\0shop@example.com\0p/w"


async def test_refused_recipient_raises(smtp_server, send_mail):
    smtp_server.replies["RCPT"] = "451 Try again later"

    with pytest.raises(smtplib.SMTPRecipientsRefused):
        await send_mail()


async def test_remote_server_without_starttls_receives_no_credentials(smtp_server, send_mail, monkeypatch):
    monkeypatch.setattr("luxkontor.mail.sender.LOOPBACK_HOSTS", set())

    with pytest.raises(smtplib.SMTPNotSupportedError):
        await send_mail(user_info="shop:password@")

    assert list(smtp_server.arguments) == ["EHLO", "QUIT"]


@pytest.mark.parametrize("smtp_url", ["mail.example.com", "https://mail.example.com", "smtp://"])
def test_invalid_url_is_rejected(smtp_url):
    with pytest.raises(ValueError, match="SMTP_URL must have the form"):
        SmtpMailSender(smtp_url, "shop@example.com")
