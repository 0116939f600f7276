"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Self, TypeVar

from pydantic import Field, SecretStr, ValidationError, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class StorageSettings(BaseSettings):
    """The settings that migrations and command-line tools require."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=10, ge=2)
    media_directory: Path = Path("media")


class Settings(StorageSettings):
    """The settings that the API and the worker require."""

    public_url: str
    secret_key: SecretStr = Field(min_length=32)
    auth_redirect_uris: list[str] = ["luxkontor://auth"]
    app_bundle_id: str = "com.luxkontor.app"
    apple_team_id: str | None = None
    android_certificate_fingerprints: list[str] = []
    imprint_url: str | None = None
    privacy_url: str | None = None
    terms_url: str | None = None
    push_gateway_url: str | None = None
    payment_gateway_url: str | None = None
    payment_webhook_secret: SecretStr | None = Field(default=None, min_length=32)

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")

    @model_validator(mode="after")
    def require_webhook_secret(self) -> Self:
        if self.payment_gateway_url and not self.payment_webhook_secret:
            raise ValueError("PAYMENT_WEBHOOK_SECRET is required when PAYMENT_GATEWAY_URL is set")
        return self


class ProductionSettings(Settings):
    smtp_url: SecretStr
    mail_from: str

    @field_validator("public_url")
    @classmethod
    def require_https(cls, public_url: str) -> str:
        if not public_url.startswith("https://"):
            raise ValueError(f"must start with https://, got {public_url!r}")
        return public_url


SettingsT = TypeVar("SettingsT", bound=StorageSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read settings_class from the environment, or exit with one line per invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [": ".join([*(str(part).upper() for part in item["loc"]), item["msg"]]) for item in error.errors()]
        raise SystemExit("Invalid settings:\n  " + "\n  ".join(lines)) from None
