from collections.abc import Mapping
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.database import SessionFactory
from luxkontor.jobs.models import Job
from luxkontor.jobs.queue import enqueue_job, run_due_jobs
from luxkontor.localization import Language
from luxkontor.mail.sender import Mail, MailSender
from luxkontor.pages.rendering import render_template

MAIL_JOB_KIND = "mail"


def render_mail(
    template_stem: str, context: Mapping[str, object], *, recipient: str, subject: str, language: Language
) -> Mail:
    """Render the templates template_stem + ".txt" and template_stem + ".html"."""
    mail_context = {"subject": subject, **context}
    return Mail(
        recipient=recipient,
        subject=subject,
        text=render_template(f"{template_stem}.txt", language, mail_context),
        html=render_template(f"{template_stem}.html", language, mail_context),
    )


def enqueue_mail(session: AsyncSession, mail: Mail, *, user_id: UUID) -> None:
    enqueue_job(session, MAIL_JOB_KIND, mail, user_id=user_id)


async def send_queued_mail(session_factory: SessionFactory, mail_sender: MailSender) -> None:
    async def handle_job(session: AsyncSession, job: Job) -> None:
        await mail_sender.send_mail(Mail.model_validate(job.payload))

    await run_due_jobs(session_factory, MAIL_JOB_KIND, handle_job)
