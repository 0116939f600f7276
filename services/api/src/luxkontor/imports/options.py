from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path


class ImportKind(StrEnum):
    CATALOG = "catalog"
    PRICES = "prices"
    STOCK = "stock"


@dataclass(frozen=True)
class ImportOptions:
    kind: ImportKind
    path: Path
    dry_run: bool = False
    skip_invalid_rows: bool = False
    # Holds the images and datasheets that the file names.
    media_source_directory: Path | None = None
