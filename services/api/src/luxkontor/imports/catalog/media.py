"""Stores the images and datasheets that records name."""

import re
import unicodedata
from collections import defaultdict
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, field
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import TypeVar

from luxkontor.catalog.errors import InvalidDatasheetError, InvalidImageError, MediaTooLargeError
from luxkontor.catalog.media import MAX_IMAGE_PIXEL_COUNT, MAX_MEDIA_BYTES, StoredImage, store_datasheet, store_image
from luxkontor.imports.errors import InputError
from luxkontor.imports.limits import MEGABYTE
from luxkontor.imports.report import Record, Report

# A decoded image takes up to 256 MB.
THREAD_COUNT = 2

ResultT = TypeVar("ResultT")


@dataclass(frozen=True)
class ImportedMedia:
    """The stored files, by the name that the records use."""

    images: dict[str, StoredImage] = field(default_factory=dict)
    datasheet_urls: dict[str, str] = field(default_factory=dict)


class MediaIndex:
    """The files below a directory. A name is only compared with this index and never used as a path."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory.resolve()
        self._paths_by_file_name: defaultdict[str, list[Path]] = defaultdict(list)
        for path in self._directory.rglob("*"):
            if path.is_file() and path.resolve().is_relative_to(self._directory):
                self._paths_by_file_name[_split_name(path.name)[-1]].append(path)

    def read_file(self, name: str) -> bytes:
        """Match the file name in any case and subdirectory. The directories in name decide between equal names."""
        parts = _split_name(name)
        paths = self._paths_by_file_name.get(parts[-1], [])
        if not paths:
            raise InputError("media_not_found", value=name)
        if len(paths) > 1:
            paths = [path for path in paths if _split_name(str(path))[-len(parts) :] == parts]
        if len(paths) > 1:
            paths = [path for path in paths if _split_name(str(path.relative_to(self._directory))) == parts]
        if len(paths) != 1:
            raise InputError("ambiguous_media", value=name)
        with paths[0].open("rb") as file:
            return file.read(MAX_MEDIA_BYTES + 1)


def import_media(report: Report, media_directory: Path) -> ImportedMedia:
    """Store the files and reject the records whose files are unusable. Blocks.

    A dry run stores them in a temporary directory, because only their URLs tell whether a product changes.
    """
    options = report.options
    if options.media_source_directory is None:
        if any(record.values.get("images") or record.values.get("datasheet") for record in report.records):
            report.add_warning("no_media_source")
        return ImportedMedia()

    index = MediaIndex(options.media_source_directory)
    with TemporaryDirectory() as temporary_directory:
        output_directory = media_directory if report.allows_writing() else Path(temporary_directory)
        return ImportedMedia(
            images=_store_column(report, "images", index, partial(store_image, output_directory)),
            datasheet_urls=_store_column(report, "datasheet", index, partial(store_datasheet, output_directory)),
        )


def _store_column(
    report: Report, column: str, index: MediaIndex, store_content: Callable[[bytes], ResultT]
) -> dict[str, ResultT]:
    records_by_name: defaultdict[str, list[Record]] = defaultdict(list)
    for record in report.records:
        value = record.values.get(column) or ()
        for name in [value] if isinstance(value, str) else value:
            records_by_name[name].append(record)

    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        futures = {name: executor.submit(_store_file, index, name, store_content) for name in records_by_name}
        results = {}
        for name, future in futures.items():
            try:
                results[name] = future.result()
            except InputError as error:
                _report_failure(report, records_by_name[name], column, name, error)
            report.media_file_count += 1
    return results


def _store_file(index: MediaIndex, name: str, store_content: Callable[[bytes], ResultT]) -> ResultT:
    try:
        return store_content(index.read_file(name))
    except (InvalidImageError, InvalidDatasheetError) as error:
        raise InputError(error.code, value=name) from None
    except MediaTooLargeError:
        megabytes, megapixels = MAX_MEDIA_BYTES // MEGABYTE, MAX_IMAGE_PIXEL_COUNT // 10**6
        raise InputError("media_too_large", value=name, megabytes=megabytes, megapixels=megapixels) from None


def _report_failure(report: Report, records: list[Record], column: str, name: str, error: InputError) -> None:
    if error.code == "media_not_found" and "://" in name:
        report.add_warning("ignored_url", row=records[0].row, column=column, value=name)
        return
    for record in records:
        record.add_error(column, error)


def _split_name(name: str) -> list[str]:
    return re.split(r"[/\\]", unicodedata.normalize("NFC", name).casefold().removeprefix("./"))
