"""The mails about an order. The worker renders them, so the number of lines does not slow down a request."""

from uuid import UUID, uuid5

from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from luxkontor.accounts.models import User
from luxkontor.database import SessionFactory
from luxkontor.jobs.models import Job
from luxkontor.jobs.queue import enqueue_job, run_due_jobs
from luxkontor.localization import translate_message
from luxkontor.mail.sender import Mail, MailSender
from luxkontor.mail.service import render_mail
from luxkontor.orders.models import Order
from luxkontor.orders.values import OrderStatus, PaymentMethod
from luxkontor.settings import Settings

ORDER_MAIL_JOB_KIND = "order_mail"
MAILED_STATUSES = (OrderStatus.RECEIVED, OrderStatus.SHIPPED, OrderStatus.CANCELLED)


class OrderMailJob(BaseModel):
    order_id: UUID
    # The order can have a later status when the job runs.
    status: OrderStatus


def enqueue_order_mail(session: AsyncSession, order: Order, status: OrderStatus) -> None:
    if status in MAILED_STATUSES:
        enqueue_job(session, ORDER_MAIL_JOB_KIND, OrderMailJob(order_id=order.id, status=status), user_id=order.user_id)


async def send_order_mails(session_factory: SessionFactory, settings: Settings, mail_sender: MailSender) -> None:
    async def handle_job(session: AsyncSession, job: Job) -> None:
        payload = OrderMailJob.model_validate(job.payload)
        statement = select(Order, User).join(User, User.id == Order.user_id).where(Order.id == payload.order_id)
        row = (await session.execute(statement)).one_or_none()
        if row is not None:
            mail = _render_order_mail(settings, row.Order, row.User, payload.status)
            # An order reaches each status once, so the payload identifies the job.
            mail.id = uuid5(payload.order_id, payload.status)
            await mail_sender.send_mail(mail)

    await run_due_jobs(session_factory, ORDER_MAIL_JOB_KIND, handle_job)


def _render_order_mail(settings: Settings, order: Order, user: User, status: OrderStatus) -> Mail:
    legal_urls = {"imprint": settings.imprint_url, "privacy": settings.privacy_url, "terms": settings.terms_url}
    address = order.address
    context = {
        "order": order,
        "status": status,
        "display_name": user.display_name,
        "address": f"{address.label}\n{address.street}\n{address.zip} {address.city}, {address.country}",
        "introduction_key": _get_introduction_key(order, status),
        "tracking": order.tracking if status is OrderStatus.SHIPPED else None,
        "legal_urls": {name: url for name, url in legal_urls.items() if url},
    }
    subject = translate_message(user.language, f"orders.mail_{status}_subject", number=order.number)
    return render_mail(
        "orders/templates/status_mail", context, recipient=user.email, subject=subject, language=user.language
    )


def _get_introduction_key(order: Order, status: OrderStatus) -> str:
    if status is OrderStatus.CANCELLED and order.payment is PaymentMethod.ONLINE:
        was_paid = any(entry.status is OrderStatus.RECEIVED for entry in order.timeline)
        return "orders.mail_cancelled_paid_text" if was_paid else "orders.mail_cancelled_unpaid_text"
    return f"orders.mail_{status}_text"
