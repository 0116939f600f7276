"""The images and the datasheet of a product. The upload routes declare no body parameter (see require_staff)."""

import asyncio
from collections.abc import Callable
from pathlib import Path
from typing import Annotated, TypeVar

from fastapi import APIRouter, Form, Request, Response
from starlette.datastructures import UploadFile

from luxkontor.backoffice.errors import InvalidFileCountError
from luxkontor.backoffice.routes.products import redirect_to_product
from luxkontor.catalog.editing import (
    add_product_images,
    remove_product_image,
    set_main_product_image,
    set_product_datasheet,
)
from luxkontor.catalog.errors import InvalidDatasheetError, InvalidImageError, MediaTooLargeError
from luxkontor.catalog.media import MAX_MEDIA_BYTES, store_datasheet, store_image
from luxkontor.database import DatabaseSession
from luxkontor.dependencies import AppSettings, PathId

MAX_FILE_COUNT = 10
UPLOAD_ERRORS = (InvalidDatasheetError, InvalidFileCountError, InvalidImageError, MediaTooLargeError)

ImageUrlField = Annotated[str, Form(alias="imageUrl", max_length=2000)]
StoredT = TypeVar("StoredT")

router = APIRouter()


async def store_uploads(
    request: Request, media_directory: Path, store_file: Callable[[Path, bytes], StoredT]
) -> list[StoredT]:
    """Pass each upload of the field file to store_file. Only one file is in memory at a time."""
    async with request.form() as form:
        uploads = [item for item in form.getlist("file") if isinstance(item, UploadFile) and item.filename]
        if not 1 <= len(uploads) <= MAX_FILE_COUNT:
            raise InvalidFileCountError(f"file must hold between 1 and {MAX_FILE_COUNT} files, got {len(uploads)}")
        return [
            await asyncio.to_thread(store_file, media_directory, await upload.read(MAX_MEDIA_BYTES + 1))
            for upload in uploads
        ]


@router.post("/uploads/products/{id}/images")
async def upload_images(
    request: Request, session: DatabaseSession, settings: AppSettings, product_id: PathId
) -> Response:
    try:
        images = await store_uploads(request, settings.media_directory, store_image)
    except UPLOAD_ERRORS as error:
        return redirect_to_product(request, product_id, f"{error.code}_error")
    await add_product_images(session, product_id, images)
    return redirect_to_product(request, product_id, "images_saved")


@router.post("/products/{id}/images/main")
async def submit_main_image(
    request: Request, session: DatabaseSession, settings: AppSettings, product_id: PathId, image_url: ImageUrlField
) -> Response:
    await set_main_product_image(session, settings.media_directory, product_id, image_url)
    return redirect_to_product(request, product_id, "main_image_changed")


@router.post("/products/{id}/images/remove")
async def submit_image_removal(
    request: Request, session: DatabaseSession, settings: AppSettings, product_id: PathId, image_url: ImageUrlField
) -> Response:
    await remove_product_image(session, settings.media_directory, product_id, image_url)
    return redirect_to_product(request, product_id, "image_removed")


@router.post("/uploads/products/{id}/datasheet")
async def upload_datasheet(
    request: Request, session: DatabaseSession, settings: AppSettings, product_id: PathId
) -> Response:
    try:
        datasheet_urls = await store_uploads(request, settings.media_directory, store_datasheet)
    except UPLOAD_ERRORS as error:
        return redirect_to_product(request, product_id, f"{error.code}_error")
    await set_product_datasheet(session, product_id, datasheet_urls[0])
    return redirect_to_product(request, product_id, "datasheet_saved")


@router.post("/products/{id}/datasheet/remove")
async def submit_datasheet_removal(request: Request, session: DatabaseSession, product_id: PathId) -> Response:
    await set_product_datasheet(session, product_id, None)
    return redirect_to_product(request, product_id, "datasheet_removed")
