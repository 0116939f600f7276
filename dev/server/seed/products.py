"""Derives a product and its variants from a family, a series and a model."""

from dataclasses import dataclass, field
from decimal import Decimal
from typing import NamedTuple

from dev.server.seed.families import EDITIONS, Family, Model, Series, SpecValues, Translation
from dev.server.seed.fixed_values import ARTICLE_NO_OVERRIDES

COLOR_CODES = {"white": "WH", "black": "BK", "silver": "SI", "anthracite": "AN", "grey": "GY", "aluminium": "AL"}
COLOR_SURCHARGE_RATE = Decimal("0.05")
PRICE_STEP = Decimal("0.1")
# The minimum efficacy in lm/W of each class in Regulation (EU) 2019/2015.
ENERGY_CLASSES = {"A": 210, "B": 185, "C": 160, "D": 135, "E": 110, "F": 85, "G": 0}
SPEC_UNITS = {
    "wattage": "W",
    "luminousFlux": "lm",
    "efficacy": "lm/W",
    "colorTemperature": "K",
    "beamAngle": "°",
    "voltage": "V",
    "lifetime": "h",
    "weight": "kg",
    "ambientTemperature": "°C",
    **dict.fromkeys(("diameter", "length", "width", "height", "cutout"), "mm"),
}


class VariantOptions(NamedTuple):
    color: str
    color_temperature: int
    beam_angle: int


@dataclass
class SeedVariant:
    article_no: str
    ean: str
    options: VariantOptions
    price_delta: Decimal
    carton_gtin: str | None
    energy_class: str | None
    eprel_id: str | None
    # A variant with a successor is discontinued.
    successor_article_no: str | None


@dataclass
class SeedProduct:
    family: Family
    model: Model
    article_no: str
    name: Translation
    description: Translation
    specs: SpecValues
    list_price: Decimal
    variants: list[SeedVariant]
    image_urls: list[str] = field(default_factory=list)
    thumbnail_url: str | None = None
    datasheet_url: str | None = None


def append_check_digit(digits: str) -> str:
    weighted_sum = 3 * sum(map(int, digits[::-2])) + sum(map(int, digits[-2::-2]))
    return f"{digits}{-weighted_sum % 10}"


def list_variant_options(family: Family, series: Series) -> list[VariantOptions]:
    """Return every combination, with the default one first."""
    return [
        VariantOptions(color, color_temperature, beam_angle)
        for color in series.colors
        for color_temperature in series.color_temperatures
        for beam_angle in family.beam_angles
    ]


@dataclass
class ProductBuilder:
    """series_index must be unique in the catalog and below 10,000, because it is part of each EAN."""

    family: Family
    series: Series
    series_index: int
    model: Model

    def __post_init__(self) -> None:
        self._edition = EDITIONS[self.series.edition]
        self._list_price = (self.model.list_price * self._edition.price_factor).quantize(PRICE_STEP)
        self._luminous_flux = 10 * round(self.model.wattage * self.family.efficacy * self._edition.efficacy_factor / 10)
        self._efficacy = round(self._luminous_flux / self.model.wattage)

    def build_product(self, variant_options: list[VariantOptions]) -> SeedProduct:
        family = self.family
        model_name = f"{self.series.name} {self.model.size}"
        return SeedProduct(
            family=family,
            model=self.model,
            article_no=f"{self.series.code}-{_format_size(self.model.size)}",
            name=Translation(de=f"{family.name.de} {model_name}", en=f"{family.name.en} {model_name}"),
            description=Translation(
                de=f"{family.description.de} {self._edition.description.de}",
                en=f"{family.description.en} {self._edition.description.en}",
            ),
            specs=self._build_specs(variant_options[0]),
            list_price=self._list_price,
            variants=[self._build_variant(index, options) for index, options in enumerate(variant_options)],
        )

    def _build_specs(self, default_options: VariantOptions) -> SpecValues:
        return {
            "wattage": self.model.wattage,
            "luminousFlux": self._luminous_flux,
            "efficacy": self._efficacy,
            "colorTemperature": default_options.color_temperature,
            "beamAngle": default_options.beam_angle,
            "voltage": 230,
            **self._edition.specs,
            **self.family.specs,
            **self.model.dimensions,
            "weight": self.model.weight,
        }

    def _build_variant(self, index: int, options: VariantOptions) -> SeedVariant:
        size, successor_size = self.model.size, self.model.successor_size
        ean_digits = f"20{self.series_index:04d}{_format_size(size)}{index + 1:03d}"
        is_light_source = "socket" in self.family.specs
        has_surcharge = options.color != self.series.colors[0]
        return SeedVariant(
            article_no=self._format_article_no(size, options),
            ean=append_check_digit(ean_digits),
            options=options,
            price_delta=Decimal(round(self._list_price * COLOR_SURCHARGE_RATE) if has_surcharge else 0),
            carton_gtin=append_check_digit(f"1{ean_digits}") if self.family.carton_quantity else None,
            energy_class=_get_energy_class(self._efficacy) if is_light_source else None,
            eprel_id=f"9{self.series_index}{_format_size(size)}{index}" if is_light_source else None,
            successor_article_no=self._format_article_no(successor_size, options) if successor_size else None,
        )

    def _format_article_no(self, size: int, options: VariantOptions) -> str:
        # The trade's light color code: 830 is a CRI of 80 at 3000 K.
        light_code = f"{int(self._edition.specs['cri']) // 10}{options.color_temperature // 100}"
        article_no = f"{self.series.code}-{_format_size(size)}-{light_code}-{COLOR_CODES[options.color]}"
        if options.beam_angle != self.family.beam_angles[0]:
            article_no += f"-{options.beam_angle}"
        return ARTICLE_NO_OVERRIDES.get(article_no, article_no)


def _format_size(size: int) -> str:
    """Return three digits: 080 for 80, and 150 for 1500."""
    return f"{size:03d}"[:3]


def _get_energy_class(efficacy: int) -> str:
    return next(name for name, minimum_efficacy in ENERGY_CLASSES.items() if efficacy >= minimum_efficacy)
