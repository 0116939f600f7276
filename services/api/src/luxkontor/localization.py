"""German and English texts and formats. Each domain keeps its texts in its own messages.toml."""

import tomllib
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from functools import cache
from pathlib import Path
from zoneinfo import ZoneInfo

from babel import dates, numbers

BUSINESS_TIME_ZONE = ZoneInfo("Europe/Berlin")


class Language(StrEnum):
    DE = "de"
    EN = "en"


LOCALES = {Language.DE: "de_DE", Language.EN: "en_GB"}


@cache
def load_messages(domain: str) -> dict[str, dict[str, str]]:
    with (Path(__file__).parent / domain / "messages.toml").open("rb") as file:
        return tomllib.load(file)


def translate_message(language: Language, key: str, /, **parameters: object) -> str:
    """Return the text for key, which has the form "<domain>.<name>", with its {placeholders} replaced."""
    domain, name = key.split(".", 1)
    return load_messages(domain)[name][language].format(**parameters)


def get_business_date() -> date:
    return datetime.now(BUSINESS_TIME_ZONE).date()


def format_money(language: Language, amount: Decimal) -> str:
    return numbers.format_currency(amount, "EUR", locale=LOCALES[language])


def format_number(language: Language, value: Decimal | float) -> str:
    return numbers.format_decimal(value, locale=LOCALES[language])


def format_date(language: Language, value: date) -> str:
    return dates.format_date(value, locale=LOCALES[language])


def format_datetime(language: Language, value: datetime) -> str:
    local_time = value.astimezone(BUSINESS_TIME_ZONE)
    return f"{format_date(language, local_time.date())}, {local_time:%H:%M}"
