"""Builds the OpenAPI document from which the app's API types are generated."""

from typing import Any

from pydantic import BaseModel, SecretStr
from pydantic.json_schema import models_json_schema

from luxkontor.app import create_app
from luxkontor.checkout.schemas import CheckoutTotals, UnavailableArticles
from luxkontor.notifications.schemas import PushData
from luxkontor.notifications.socket_schemas import SocketAuthentication, SocketMessage
from luxkontor.services import create_production_services
from luxkontor.settings import ProductionSettings

# Push data, WebSocket messages and error details, which no route declares.
ADDITIONAL_MODELS: list[type[BaseModel]] = [
    PushData,
    SocketAuthentication,
    SocketMessage,
    CheckoutTotals,
    UnavailableArticles,
]


def build_openapi_document() -> dict[str, Any]:
    # The application is never started, so it connects to none of these addresses.
    settings = ProductionSettings(
        database_url="postgresql://example.invalid/luxkontor",
        public_url="https://example.invalid",
        secret_key=SecretStr("0" * 32),
        smtp_url=SecretStr("smtp://example.invalid"),
        mail_from="mail@example.invalid",
    )
    document = create_app(settings, create_production_services(settings)).openapi()
    _, additional_schemas = models_json_schema(
        [(model, "serialization") for model in ADDITIONAL_MODELS], ref_template="#/components/schemas/{model}"
    )
    document["components"]["schemas"] = dict(
        sorted((additional_schemas["$defs"] | document["components"]["schemas"]).items())
    )
    return document
