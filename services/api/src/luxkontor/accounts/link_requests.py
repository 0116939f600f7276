"""Registrations and password reset requests.

The page only queues the request, and the worker looks up the address. Neither the response nor its duration can
therefore reveal whether the address is registered.
"""

from dataclasses import dataclass
from datetime import timedelta

from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.authorization import Authorization, build_page_query
from luxkontor.accounts.forms import RegistrationForm
from luxkontor.accounts.links import PASSWORD_RESET_PATH, VERIFICATION_PATH, create_link_token, revoke_links
from luxkontor.accounts.models import User
from luxkontor.database import SessionFactory
from luxkontor.jobs.models import Job
from luxkontor.jobs.queue import enqueue_job, run_due_jobs
from luxkontor.localization import Language, translate_message
from luxkontor.mail.service import enqueue_mail, render_mail

LINK_REQUEST_JOB_KIND = "link_request"


class LinkRequest(BaseModel):
    email: str
    # None for a password reset.
    registration: RegistrationForm | None
    authorization: Authorization | None
    language: Language


@dataclass(frozen=True)
class LinkMail:
    # The prefix of the mail's message keys. Its "note" message states the lifetime.
    key_prefix: str
    path: str
    lifetime: timedelta


VERIFICATION_MAIL = LinkMail("accounts.verification_mail", VERIFICATION_PATH, timedelta(hours=24))
PASSWORD_RESET_MAIL = LinkMail("accounts.reset_mail", PASSWORD_RESET_PATH, timedelta(hours=1))
ALREADY_REGISTERED_MAIL = LinkMail("accounts.registered_mail", PASSWORD_RESET_PATH, timedelta(hours=1))


def enqueue_link_request(session: AsyncSession, link_request: LinkRequest) -> None:
    enqueue_job(session, LINK_REQUEST_JOB_KIND, link_request)


async def process_link_requests(session_factory: SessionFactory, public_url: str) -> None:
    async def handle_job(session: AsyncSession, job: Job) -> None:
        await _process_link_request(session, public_url, LinkRequest.model_validate(job.payload))

    await run_due_jobs(session_factory, LINK_REQUEST_JOB_KIND, handle_job)


async def _process_link_request(session: AsyncSession, public_url: str, link_request: LinkRequest) -> None:
    user = await session.scalar(select(User).where(User.email == link_request.email).with_for_update(key_share=True))
    if user and user.email_verified_at:
        link_mail = ALREADY_REGISTERED_MAIL if link_request.registration else PASSWORD_RESET_MAIL
        _enqueue_link_mail(session, public_url, link_request, user, link_mail)
        return

    if link_request.registration:
        user = user or User(email=link_request.email, password_hash="")
        await _store_registration(session, user, link_request.registration, link_request.language)
    if user:
        _enqueue_link_mail(session, public_url, link_request, user, VERIFICATION_MAIL)


async def _store_registration(session: AsyncSession, user: User, form: RegistrationForm, language: Language) -> None:
    user.display_name = form.display_name
    user.requested_company_name = form.company_name
    user.requested_customer_number = form.customer_number or None
    user.language = language
    session.add(user)
    if session.is_modified(user):
        await session.flush()
        # An earlier link must not confirm details that someone else entered later.
        await revoke_links(session, user.id)


def _enqueue_link_mail(
    session: AsyncSession, public_url: str, link_request: LinkRequest, user: User, link_mail: LinkMail
) -> None:
    """Queue the mail. It quotes nothing from the form, because anyone can have it sent to any address."""
    language = link_request.language
    token = create_link_token(session, user.id, link_mail.lifetime)
    url = f"{public_url}{link_mail.path}?token={token}&{build_page_query(link_request.authorization, language)}"
    mail = render_mail(
        "accounts/templates/link_mail",
        {"key_prefix": link_mail.key_prefix, "url": url},
        recipient=user.email,
        subject=translate_message(language, f"{link_mail.key_prefix}_subject"),
        language=language,
    )
    enqueue_mail(session, mail, user_id=user.id)
