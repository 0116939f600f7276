import os

from pydantic import SecretStr

from dev.server.databases import REPOSITORY_DIRECTORY, get_database_url
from dev.server.fakes.mail import FakeMailSender
from luxkontor.services import Services, create_services
from luxkontor.settings import Settings

CACHE_DIRECTORY = REPOSITORY_DIRECTORY / ".cache"
MEDIA_DIRECTORY = CACHE_DIRECTORY / "media"
FAKES_PATH = "/dev/fakes"
PAYMENT_SECRET = SecretStr("development-webhook-secret-not-for-production")


def get_fake_url(api_port: int, fake_name: str) -> str:
    return f"http://127.0.0.1:{api_port}{FAKES_PATH}/{fake_name}"


def create_dev_settings(database_name: str, api_port: int) -> Settings:
    return Settings(
        database_url=get_database_url(database_name),
        media_directory=MEDIA_DIRECTORY,
        public_url=os.environ.get("PUBLIC_URL") or f"http://127.0.0.1:{api_port}",
        secret_key=SecretStr("development-secret-key-not-for-production"),
        imprint_url="https://example.com/imprint",
        privacy_url="https://example.com/privacy",
        terms_url="https://example.com/terms",
        push_gateway_url=get_fake_url(api_port, "push"),
        payment_gateway_url=get_fake_url(api_port, "payment"),
        payment_webhook_secret=PAYMENT_SECRET,
    )


def create_dev_services(settings: Settings, api_port: int) -> Services:
    """Create the production gateway adapters, pointed at the fakes that the development API serves."""
    return create_services(settings, FakeMailSender(get_fake_url(api_port, "mail")))
