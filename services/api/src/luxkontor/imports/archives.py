"""ZIP files: workbooks and uploaded media."""

import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from zipfile import BadZipFile, ZipFile

from luxkontor.imports.errors import InputError
from luxkontor.imports.limits import MAX_ARCHIVE_ENTRY_COUNT, MAX_UNPACKED_MEDIA_BYTES, MEGABYTE


def check_archive(path: Path, max_unpacked_bytes: int) -> None:
    """Check the declared sizes. zipfile never unpacks more than an entry declares."""
    with _open_archive(path) as archive:
        entries = archive.infolist()
    if len(entries) > MAX_ARCHIVE_ENTRY_COUNT:
        raise InputError("too_many_archive_entries", limit=MAX_ARCHIVE_ENTRY_COUNT)
    if sum(entry.file_size for entry in entries) > max_unpacked_bytes:
        raise InputError("unpacked_too_large", limit=max_unpacked_bytes // MEGABYTE)


def extract_media_archive(path: Path, output_directory: Path) -> None:
    """zipfile keeps every entry inside output_directory and creates no links."""
    check_archive(path, MAX_UNPACKED_MEDIA_BYTES)
    with _open_archive(path) as archive:
        archive.extractall(output_directory)


@contextmanager
def _open_archive(path: Path) -> Iterator[ZipFile]:
    try:
        with ZipFile(path) as archive:
            yield archive
    # RuntimeError stands for a password or an unsupported compression method.
    except (BadZipFile, zlib.error, EOFError, RuntimeError, ValueError) as error:
        raise InputError("invalid_archive") from error
