"""Renders media once per version of its inputs, for all databases and processes."""

import fcntl
import hashlib
import json
from collections.abc import Callable
from itertools import chain
from pathlib import Path

# Media URLs by the product's article number.
MediaIndex = dict[str, list[str]]


def hash_files(paths: list[Path]) -> str:
    return hashlib.sha256(b"\0".join(path.read_bytes() for path in sorted(paths))).hexdigest()[:24]


def get_media_path(media_directory: Path, url: str) -> Path:
    return media_directory / url.rpartition("/")[2]


def load_media_index(index_path: Path, media_directory: Path, render_media: Callable[[], MediaIndex]) -> MediaIndex:
    """Return the index at index_path. Call render_media first if the index or one of its files is missing."""
    index_path.parent.mkdir(parents=True, exist_ok=True)
    with index_path.with_suffix(".lock").open("w") as lock_file:
        fcntl.flock(lock_file, fcntl.LOCK_EX)
        if index_path.exists():
            index: MediaIndex = json.loads(index_path.read_bytes())
            if all(get_media_path(media_directory, url).exists() for url in chain.from_iterable(index.values())):
                return index

        index = render_media()
        temporary_path = index_path.with_suffix(".tmp")
        temporary_path.write_text(json.dumps(index), encoding="utf-8")
        temporary_path.replace(index_path)
        return index
