from typing import Annotated

from fastapi import APIRouter, Query, Response

from luxkontor.catalog.delta import read_catalog_json
from luxkontor.catalog.schemas import CatalogPage
from luxkontor.cursors import CursorQuery
from luxkontor.database import AutocommitEngine

router = APIRouter(tags=["catalog"])


@router.get("/catalog", response_model=CatalogPage)
async def get_catalog(
    engine: AutocommitEngine, since: CursorQuery = None, limit: Annotated[int, Query(ge=1, le=1000)] = 500
) -> Response:
    """Return the categories and up to limit products that changed after the cursor since."""
    async with engine.connect() as connection:
        page_json = await read_catalog_json(connection, since=since, page_size=limit)
    return Response(page_json, media_type="application/json")
