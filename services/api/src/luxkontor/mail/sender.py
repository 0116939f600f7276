import asyncio
import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, parseaddr
from typing import Protocol
from urllib.parse import unquote, urlsplit
from uuid import UUID, uuid4

from pydantic import BaseModel, Field

SMTP_TIMEOUT_SECONDS = 20
DEFAULT_PORTS = {"smtp": 587, "smtps": 465}
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}


class Mail(BaseModel):
    # Forms the Message-ID. Each attempt of a job has the same id, so that mail clients can collapse a duplicate.
    id: UUID = Field(default_factory=uuid4)
    recipient: str
    subject: str
    text: str
    html: str


class MailSender(Protocol):
    async def send_mail(self, mail: Mail) -> None: ...


class SmtpMailSender:
    """Sends over smtps:// (implicit TLS) or smtp:// (STARTTLS, required unless the host is a loopback address)."""

    def __init__(self, smtp_url: str, mail_from: str) -> None:
        self._url = urlsplit(smtp_url)
        if self._url.scheme not in DEFAULT_PORTS or not self._url.hostname:
            raise ValueError("SMTP_URL must have the form smtp[s]://[user:password@]host[:port]")
        self._host = self._url.hostname
        self._port = self._url.port or DEFAULT_PORTS[self._url.scheme]
        self._mail_from = mail_from

    async def send_mail(self, mail: Mail) -> None:
        await asyncio.to_thread(self._send_message, self._build_message(mail))

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._mail_from
        message["To"] = mail.recipient
        message["Subject"] = " ".join(mail.subject.split())
        message["Date"] = formatdate()
        sender_domain = parseaddr(self._mail_from)[1].rpartition("@")[2]
        message["Message-ID"] = f"<{mail.id}@{sender_domain}>"
        # Suppresses automatic replies (RFC 3834).
        message["Auto-Submitted"] = "auto-generated"
        # The default encoding, 8bit, requires an SMTP extension that smtplib does not negotiate.
        message.set_content(mail.text, cte="quoted-printable")
        message.add_alternative(mail.html, subtype="html", cte="quoted-printable")
        return message

    def _open_connection(self) -> smtplib.SMTP:
        if self._url.scheme == "smtps":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(self._host, self._port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(self._host, self._port, timeout=SMTP_TIMEOUT_SECONDS)

    def _send_message(self, message: EmailMessage) -> None:
        with self._open_connection() as connection:
            if self._url.scheme == "smtp" and self._host not in LOOPBACK_HOSTS:
                connection.starttls(context=ssl.create_default_context())
            if self._url.username:
                connection.login(unquote(self._url.username), unquote(self._url.password or ""))
            connection.send_message(message)
