"""The external services that an entry point hands to the API and the worker."""

from dataclasses import dataclass

from luxkontor.mail.sender import MailSender, SmtpMailSender
from luxkontor.notifications.push_gateway import GorushPushGateway, PushGateway
from luxkontor.payments.gateway import HttpPaymentGateway, PaymentGateway
from luxkontor.settings import ProductionSettings, Settings


@dataclass(frozen=True, kw_only=True)
class Services:
    mail_sender: MailSender
    payment_gateway: PaymentGateway | None = None
    push_gateway: PushGateway | None = None


def create_services(settings: Settings, mail_sender: MailSender) -> Services:
    """Create the HTTP adapter of each gateway whose URL is set."""
    push_url = settings.push_gateway_url
    push_gateway = GorushPushGateway(push_url, settings.app_bundle_id) if push_url else None
    payment_gateway = None
    if settings.payment_gateway_url and settings.payment_webhook_secret:
        payment_gateway = HttpPaymentGateway(settings.payment_gateway_url, settings.payment_webhook_secret)
    return Services(mail_sender=mail_sender, payment_gateway=payment_gateway, push_gateway=push_gateway)


def create_production_services(settings: ProductionSettings) -> Services:
    return create_services(settings, SmtpMailSender(settings.smtp_url.get_secret_value(), settings.mail_from))
