"""A one-page A4 datasheet in German and English. Coordinates are points from the bottom left corner."""

import os
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from io import BytesIO
from pathlib import Path

from PIL import Image
from reportlab import rl_config
from reportlab.lib.colors import Color, HexColor
from reportlab.lib.pagesizes import A4
from reportlab.lib.utils import simpleSplit
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas

from dev.server.seed.families import read_data_file
from dev.server.seed.media.cache import get_media_path
from dev.server.seed.media.fonts import FONT_PATHS
from dev.server.seed.products import SPEC_UNITS, SeedProduct
from luxkontor.catalog.media import store_datasheet

LABELS = read_data_file("datasheet_labels")
TEXT_COLOR, MUTED_COLOR, STRIPE_COLOR, ACCENT_COLOR = map(HexColor, ("#171A20", "#5B616B", "#F6F5F2", "#FFB224"))
PAGE_WIDTH, PAGE_HEIGHT = A4
LEFT_X, COLUMN_END_X, RIGHT_X = 40, 335, 555
IMAGE_EDGE = 200
# By index in image_urls: the lit view and the dimension drawing.
IMAGE_TOP_YS = {0: 700, 2: 488}
IMAGE_REDUCTION_FACTOR = 2
ROW_HEIGHT = 13.5
VARIANT_COLUMNS = {
    "Artikelnummer / Article no.": 45,
    "EAN": 170,
    "Farbe / Colour": 260,
    "Licht / Light": 365,
    "Energieklasse / Energy class": 440,
}


def render_datasheets(media_directory: Path, jpeg_directory: Path, products: list[SeedProduct]) -> dict[str, str]:
    """Store the datasheets and return their URLs by the product's article number.

    jpeg_directory receives intermediate files. A PDF holds a hash of their paths, so a fixed one keeps the URLs stable.
    """
    # ASCII85 encoding runs in pure Python and would take most of the rendering time.
    rl_config.useA85 = False
    for font_name, font_path in FONT_PATHS.items():
        registerFont(TTFont(font_name, font_path))
    image_urls = list({product.image_urls[index] for product in products for index in IMAGE_TOP_YS})
    image_paths = [get_media_path(media_directory, url) for url in image_urls]
    jpeg_directory.mkdir(parents=True, exist_ok=True)
    with ThreadPoolExecutor(os.cpu_count()) as executor:
        jpeg_paths = dict(
            zip(image_urls, executor.map(partial(_convert_to_jpeg, jpeg_directory), image_paths), strict=True)
        )
    return {
        product.article_no: store_datasheet(media_directory, _render_datasheet(product, jpeg_paths))
        for product in products
    }


def _render_datasheet(product: SeedProduct, jpeg_paths: dict[str, Path]) -> bytes:
    output = BytesIO()
    canvas = Canvas(output, pagesize=A4, invariant=True)
    canvas.setTitle(product.name.de)
    canvas.setAuthor("Luxkontor")
    _draw_page_frame(canvas, product)
    _draw_introduction(canvas, product)
    for index, top_y in IMAGE_TOP_YS.items():
        jpeg_path = str(jpeg_paths[product.image_urls[index]])
        canvas.drawImage(jpeg_path, RIGHT_X - IMAGE_EDGE, top_y - IMAGE_EDGE, IMAGE_EDGE, IMAGE_EDGE)
    _draw_specs(canvas, product, top_y=566)
    _draw_variants(canvas, product, top_y=252)
    canvas.save()
    return output.getvalue()


def _draw_page_frame(canvas: Canvas, product: SeedProduct) -> None:
    _fill_rectangle(canvas, 0, 786, PAGE_WIDTH, PAGE_HEIGHT - 786, TEXT_COLOR)
    _fill_rectangle(canvas, 0, 783, PAGE_WIDTH, 3, ACCENT_COLOR)
    _set_text_style(canvas, "SansSemiBold", 17, STRIPE_COLOR)
    canvas.drawString(LEFT_X, 807, "Luxkontor")
    _set_text_style(canvas, "Sans", 10, ACCENT_COLOR)
    canvas.drawRightString(RIGHT_X, 809, "Datenblatt / Datasheet")
    _set_text_style(canvas, "Sans", 7.5, MUTED_COLOR)
    canvas.drawString(LEFT_X, 34, "Beispieldaten, nicht zur Planung geeignet. / Sample data, not for use in planning.")
    canvas.drawRightString(RIGHT_X, 34, product.article_no)


def _draw_introduction(canvas: Canvas, product: SeedProduct) -> None:
    _set_text_style(canvas, "SansSemiBold", 22)
    canvas.drawString(LEFT_X, 742, product.name.de)
    _set_text_style(canvas, "Sans", 11, MUTED_COLOR)
    canvas.drawString(LEFT_X, 723, f"{product.name.en} · {product.article_no}")
    y = 692
    for description, color in ((product.description.de, TEXT_COLOR), (product.description.en, MUTED_COLOR)):
        _set_text_style(canvas, "Sans", 9, color)
        for line in simpleSplit(description, "Sans", 9, COLUMN_END_X - LEFT_X):
            canvas.drawString(LEFT_X, y, line)
            y -= 13
        y -= 6


def _draw_specs(canvas: Canvas, product: SeedProduct, *, top_y: float) -> None:
    baselines = _draw_table(canvas, "Technische Daten / Technical data", top_y, COLUMN_END_X, len(product.specs))
    for y, (key, value) in zip(baselines, product.specs.items(), strict=True):
        _set_text_style(canvas, "Sans", 8, MUTED_COLOR)
        canvas.drawString(LEFT_X + 5, y, LABELS["specs"][key])
        _set_text_style(canvas, "SansSemiBold", 8)
        canvas.drawRightString(COLUMN_END_X - 5, y, _format_spec(key, value))


def _draw_variants(canvas: Canvas, product: SeedProduct, *, top_y: float) -> None:
    header_y, *baselines = _draw_table(canvas, "Varianten / Variants", top_y, RIGHT_X, len(product.variants) + 1)
    _set_text_style(canvas, "SansSemiBold", 8)
    for heading, x in VARIANT_COLUMNS.items():
        canvas.drawString(x, header_y, heading)
    for y, variant in zip(baselines, product.variants, strict=True):
        color, color_temperature, beam_angle = variant.options
        cells = [
            ("Mono", variant.article_no),
            ("Mono", variant.ean),
            ("Sans", LABELS["values"][color]),
            ("Sans", f"{color_temperature} K · {beam_angle}°"),
            ("Sans", variant.energy_class or "–"),
        ]
        for x, (font_name, text) in zip(VARIANT_COLUMNS.values(), cells, strict=True):
            _set_text_style(canvas, font_name, 8)
            canvas.drawString(x, y, text)


def _draw_table(canvas: Canvas, heading: str, top_y: float, right_x: float, row_count: int) -> list[float]:
    """Draw the heading and the row stripes, and return the text baseline of each row."""
    _set_text_style(canvas, "SansSemiBold", 11)
    canvas.drawString(LEFT_X, top_y, heading)
    baselines = [top_y - 18 - index * ROW_HEIGHT for index in range(row_count)]
    for y in baselines[::2]:
        _fill_rectangle(canvas, LEFT_X, y - 4, right_x - LEFT_X, ROW_HEIGHT, STRIPE_COLOR)
    return baselines


def _convert_to_jpeg(output_directory: Path, image_path: Path) -> Path:
    """ReportLab embeds a JPEG file without decoding it."""
    jpeg_path = output_directory / f"{image_path.stem}.jpg"
    with Image.open(image_path) as image:
        image.reduce(IMAGE_REDUCTION_FACTOR).save(jpeg_path, quality=90)
    return jpeg_path


def _format_spec(key: str, value: float | str) -> str:
    unit = SPEC_UNITS.get(key, "")
    separator = "" if unit in ("", "°") else " "
    return f"{LABELS['values'].get(value, value)}{separator}{unit}"


def _fill_rectangle(canvas: Canvas, x: float, y: float, width: float, height: float, color: Color) -> None:
    canvas.setFillColor(color)
    canvas.rect(x, y, width, height, stroke=False, fill=True)


def _set_text_style(canvas: Canvas, font_name: str, font_size: float, color: Color = TEXT_COLOR) -> None:
    canvas.setFont(font_name, font_size)
    canvas.setFillColor(color)
