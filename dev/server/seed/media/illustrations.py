"""Renders the SVG templates. A family's template exports draw_luminaire, close_up, front_view and side_view."""

import json
import math
import os
import re
import subprocess
from concurrent.futures import ThreadPoolExecutor
from functools import cache, partial
from io import BytesIO
from itertools import chain
from pathlib import Path
from tempfile import TemporaryFile
from typing import NamedTuple

from jinja2 import Environment, FileSystemLoader, StrictUndefined
from PIL import Image

from dev.server.databases import REPOSITORY_DIRECTORY
from dev.server.seed.media.fonts import FONT_PATHS
from dev.server.seed.products import SeedProduct
from luxkontor.catalog.media import StoredImage, store_image

EDGE_PIXELS = 1600
# These limits bound the memory for raw pixels, which take 10 MB per image.
BATCH_SIZE = 12
MAX_THREAD_COUNT = 4


class HousingColors(NamedTuple):
    highlight: str
    base: str
    shade: str


class LightColors(NamedTuple):
    core: str
    edge: str


HOUSING_COLORS = {
    "white": HousingColors("#FFFFFF", "#E4E6EA", "#9299A5"),
    "black": HousingColors("#767C88", "#33373F", "#121418"),
    "silver": HousingColors("#F1F4F8", "#A3ABB7", "#555D6A"),
    "anthracite": HousingColors("#939BA8", "#555C68", "#272B33"),
    "grey": HousingColors("#D5D8DC", "#A4A9B0", "#60666F"),
    "aluminium": HousingColors("#F4F5F6", "#BCC1C8", "#737A85"),
}
LIGHT_COLORS = {
    2700: LightColors("#FFE9BF", "#FFBC5E"),
    3000: LightColors("#FFF2D6", "#FFD387"),
    4000: LightColors("#FFFAEE", "#FFEBC4"),
    5000: LightColors("#FBFDFF", "#E2ECF7"),
    6500: LightColors("#F1F7FF", "#BCD8FF"),
}


def scale_path(path: str, width: float, height: float) -> str:
    """Convert the "x,y" pairs of path from percent to user units. A transform would also distort the stroke."""
    return re.sub(
        r"([\d.]+),([\d.]+)",
        lambda match: f"{float(match[1]) * width / 100:.2f},{float(match[2]) * height / 100:.2f}",
        path,
    )


TEMPLATES = Environment(loader=FileSystemLoader(Path(__file__).parent / "templates"), undefined=StrictUndefined)
TEMPLATES.globals.update(edge_pixels=EDGE_PIXELS, math=math, scale_path=scale_path)


def render_illustrations(media_directory: Path, products: list[SeedProduct]) -> dict[str, list[StoredImage]]:
    """Store the lit view, the close-up and the dimension drawing, and return them by the product's article number."""
    drawings = {product.article_no: _draw_product(product) for product in products}
    distinct_svgs = list(dict.fromkeys(chain.from_iterable(drawings.values())))
    batches = [distinct_svgs[start : start + BATCH_SIZE] for start in range(0, len(distinct_svgs), BATCH_SIZE)]
    with ThreadPoolExecutor(min(os.cpu_count() or 1, MAX_THREAD_COUNT)) as executor:
        stored_batches = executor.map(partial(_store_svgs, media_directory), batches)
        images = dict(zip(distinct_svgs, chain.from_iterable(stored_batches), strict=True))
    return {article_no: [images[svg] for svg in svgs] for article_no, svgs in drawings.items()}


def _draw_product(product: SeedProduct) -> list[str]:
    drawing = product.family.drawing
    color, color_temperature, _ = product.variants[0].options
    return [
        _draw_luminaire("lit.svg.jinja", drawing, color, color_temperature),
        _draw_luminaire("close_up.svg.jinja", drawing, color, color_temperature),
        TEMPLATES.get_template("dimensions.svg.jinja").render(drawing=drawing, **product.model.dimensions),
    ]


@cache
def _draw_luminaire(template_name: str, drawing: str, color: str, color_temperature: int) -> str:
    template = TEMPLATES.get_template(template_name)
    return template.render(drawing=drawing, housing=HOUSING_COLORS[color], light=LIGHT_COLORS[color_temperature])


def _store_svgs(media_directory: Path, svgs: list[str]) -> list[StoredImage]:
    command = ["node", "--import=tsx", "dev/illustrations/rasterize.ts", str(FONT_PATHS["Mono"])]
    with TemporaryFile() as pixel_file:
        subprocess.run(
            command, input=json.dumps(svgs).encode(), stdout=pixel_file, cwd=REPOSITORY_DIRECTORY, check=True
        )
        pixel_file.seek(0)
        return [store_image(media_directory, _encode_tiff(pixel_file.read(4 * EDGE_PIXELS**2))) for _ in svgs]


def _encode_tiff(rgba_pixels: bytes) -> bytes:
    """Wrap the pixels in an uncompressed format, because PNG compression takes longer than rendering."""
    output = BytesIO()
    Image.frombytes("RGB", (EDGE_PIXELS, EDGE_PIXELS), rgba_pixels, "raw", "RGBX").save(output, "TIFF")
    return output.getvalue()
