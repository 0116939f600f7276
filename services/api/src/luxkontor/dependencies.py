"""Route parameters that all domains use."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path
from fastapi.requests import HTTPConnection
from pydantic import BeforeValidator

from luxkontor.errors import NotFoundError
from luxkontor.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


def parse_path_id(text: str) -> UUID:
    """IDs are opaque to clients, so a malformed one is answered like any other unknown ID."""
    try:
        return UUID(text)
    except ValueError:
        raise NotFoundError("id", text[:64]) from None


AppSettings = Annotated[Settings, Depends(get_settings)]
PathId = Annotated[UUID, Path(alias="id"), BeforeValidator(parse_path_id)]
