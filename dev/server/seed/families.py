"""The portfolio in data/. A family has one product per combination of a series and a model."""

import tomllib
from decimal import Decimal
from pathlib import Path
from typing import Any

from pydantic import BaseModel

DATA_DIRECTORY = Path(__file__).parent / "data"

SpecValues = dict[str, int | float | str]


class Translation(BaseModel):
    de: str
    en: str


class Edition(BaseModel):
    description: Translation
    efficacy_factor: float
    price_factor: Decimal
    specs: SpecValues


class Series(BaseModel):
    """The first color and the first color temperature belong to the default variant."""

    code: str
    name: str
    edition: str
    colors: list[str]
    color_temperatures: list[int]


class Model(BaseModel):
    """One size of a family. It is discontinued if successor_size is set."""

    size: int
    wattage: int | float
    list_price: Decimal
    weight: float
    dimensions: dict[str, int]
    successor_size: int | None = None


class Family(BaseModel):
    """drawing names a template in media/templates/families. The first beam angle belongs to the default variant."""

    drawing: str
    category: Translation
    name: Translation
    description: Translation
    efficacy: int
    beam_angles: list[int]
    carton_quantity: int | None = None
    specs: SpecValues
    models: list[Model]
    series: list[Series]


class ProductRange(BaseModel):
    name: Translation
    families: list[Family]


def read_data_file(name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / f"{name}.toml").read_text(encoding="utf-8"))


EDITIONS = {name: Edition.model_validate(fields) for name, fields in read_data_file("editions").items()}
PRODUCT_RANGES = [ProductRange.model_validate(read_data_file(name)) for name in ("led", "industrial", "outdoor")]
FAMILIES = [family for product_range in PRODUCT_RANGES for family in product_range.families]
