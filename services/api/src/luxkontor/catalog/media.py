"""Product images and datasheets. A file is named after its content, so its URL can be cached forever."""

import hashlib
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path
from uuid import uuid4

from PIL import Image, ImageOps
from starlette.responses import Response
from starlette.staticfiles import StaticFiles
from starlette.types import Scope

from luxkontor.catalog.errors import InvalidDatasheetError, InvalidImageError, MediaTooLargeError

MEDIA_PATH = "/media"
MAX_MEDIA_BYTES = 50 * 1024**2
MAX_IMAGE_PIXEL_COUNT = 64_000_000
IMAGE_EDGE_PIXELS = 2400
THUMBNAIL_EDGE_PIXELS = 288
IMAGE_FORMATS = ("JPEG", "PNG", "WEBP", "TIFF", "GIF")


@dataclass(frozen=True)
class StoredImage:
    url: str
    thumbnail_url: str


class MediaFiles(StaticFiles):
    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
        response.headers["X-Content-Type-Options"] = "nosniff"
        # Python's mimetypes module knows WebP only from version 3.13.
        if path.endswith(".webp"):
            response.headers["Content-Type"] = "image/webp"
        return response


def store_image(media_directory: Path, content: bytes) -> StoredImage:
    """Validate an image and store it as WebP with a thumbnail. Blocks, so async callers run it in a thread."""
    image = _decode_image(content)
    return StoredImage(
        url=_store_file(media_directory, _encode_webp(image, IMAGE_EDGE_PIXELS), ".webp"),
        thumbnail_url=_store_file(media_directory, _encode_webp(image, THUMBNAIL_EDGE_PIXELS), ".webp"),
    )


def store_datasheet(media_directory: Path, content: bytes) -> str:
    """Validate and store a PDF, and return its URL."""
    _check_file_size(content)
    if b"%PDF-" not in content[:1024] or b"%%EOF" not in content[-4096:]:
        raise InvalidDatasheetError("content is not a complete PDF file")
    return _store_file(media_directory, content, ".pdf")


def _check_file_size(content: bytes) -> None:
    if len(content) > MAX_MEDIA_BYTES:
        raise MediaTooLargeError(f"content must be at most {MAX_MEDIA_BYTES} bytes, got {len(content)}")


def _decode_image(content: bytes) -> Image.Image:
    _check_file_size(content)
    try:
        image = Image.open(BytesIO(content), formats=IMAGE_FORMATS)
        if image.width * image.height > MAX_IMAGE_PIXEL_COUNT:
            raise Image.DecompressionBombError
        return ImageOps.exif_transpose(image).convert("RGBA" if image.has_transparency_data else "RGB")
    except Image.DecompressionBombError:
        raise MediaTooLargeError(f"image must have at most {MAX_IMAGE_PIXEL_COUNT} pixels") from None
    except (OSError, ValueError, SyntaxError) as error:
        raise InvalidImageError(f"content is not a complete image in one of {', '.join(IMAGE_FORMATS)}") from error


def _encode_webp(image: Image.Image, max_edge_pixels: int) -> bytes:
    resized_image = image.copy()
    resized_image.thumbnail((max_edge_pixels, max_edge_pixels))
    output = BytesIO()
    resized_image.save(output, "WEBP", quality=90, method=2)
    return output.getvalue()


def _store_file(media_directory: Path, content: bytes, suffix: str) -> str:
    file_name = hashlib.sha256(content).hexdigest()[:24] + suffix
    media_directory.mkdir(parents=True, exist_ok=True)
    # The rename is atomic, so a concurrent request never reads a partial file.
    temporary_path = media_directory / f"{uuid4().hex}.tmp"
    temporary_path.write_bytes(content)
    temporary_path.replace(media_directory / file_name)
    return f"{MEDIA_PATH}/{file_name}"
