"""Scannable labels of the fixed articles, one per code format that the scanner reads."""

from dataclasses import dataclass
from functools import cache
from urllib.parse import quote

from reportlab.graphics import renderSVG
from reportlab.graphics.barcode import createBarcodeDrawing

from dev.server.seed import fixed_values
from dev.server.seed.catalogs import build_sample_catalog

# ReportLab's character for the symbol that marks a Code 128 as GS1-128.
FNC1 = "\xf1"
# In CSS pixels. Narrower bars blur on a standard display and do not decode.
BAR_SIZE: dict[str, object] = {"barWidth": 2, "barHeight": 110}
# The ReportLab code name and options of each symbology.
SYMBOLOGIES: dict[str, tuple[str, dict[str, object]]] = {
    "EAN-13": ("EAN13", {**BAR_SIZE, "humanReadable": False}),
    "Code 128": ("Code128", BAR_SIZE),
    "GS1-128": ("Code128", BAR_SIZE),
    "ITF-14": ("I2of5", {**BAR_SIZE, "checksum": False, "ratio": 2.5}),
    "QR": ("QR", {"barLevel": "M", "barWidth": 176, "barHeight": 176}),
}


@dataclass(frozen=True)
class SampleLabel:
    symbology: str
    content: str
    description: str
    image_url: str


@cache
def create_sample_labels(public_url: str) -> list[SampleLabel]:
    variants = {variant.article_no: variant for product in build_sample_catalog() for variant in product.variants}
    downlight, high_bay = variants[fixed_values.DOWNLIGHT], variants[fixed_values.HIGH_BAY]
    tube_path = quote(fixed_values.PUNCTUATED_TUBE, safe="")
    eprel_id = variants[fixed_values.EPREL_BULB].eprel_id
    return [
        _create_label("EAN-13", downlight.ean, "Downlight with a customer price"),
        _create_label("Code 128", fixed_values.PANEL, "Panel, by article number"),
        _create_label("GS1-128", f"(01)0{high_bay.ean}(10)2701", "High bay with a batch, few in stock"),
        _create_label("ITF-14", str(downlight.carton_gtin), "Carton of six downlights"),
        _create_label("QR", f"{public_url}/p/{fixed_values.BOLLARD}", "Product URL, out of stock"),
        _create_label("QR", f"{public_url}/p/{tube_path}", "Product URL with escaped characters"),
        _create_label("QR", fixed_values.PENDANT, "Article number, expired customer price"),
        _create_label("QR", f"https://eprel.ec.europa.eu/qr/{eprel_id}", "EPREL code of an energy label"),
        _create_label("EAN-13", variants[fixed_values.DISCONTINUED_DOWNLIGHT].ean, "Discontinued, with a successor"),
        _create_label("EAN-13", fixed_values.UNKNOWN_EAN, "Unknown code"),
    ]


def _create_label(symbology: str, content: str, description: str) -> SampleLabel:
    code_name, options = SYMBOLOGIES[symbology]
    value = FNC1 + content.replace("(", "").replace(")", "") if symbology == "GS1-128" else content
    svg = renderSVG.drawToString(createBarcodeDrawing(code_name, value=value, **options))
    return SampleLabel(symbology, content, description, f"data:image/svg+xml,{quote(svg)}")
