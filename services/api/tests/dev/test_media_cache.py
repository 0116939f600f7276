from concurrent.futures import ThreadPoolExecutor
from functools import partial
from unittest.mock import Mock

import pytest

from dev.server.seed.media.cache import load_media_index


@pytest.fixture
def render_media(tmp_path):
    def write_image():
        (tmp_path / "image.webp").touch()
        return {"DL-150": ["/media/image.webp"]}

    return Mock(side_effect=write_image)


@pytest.fixture
def load_index(tmp_path, render_media):
    return partial(load_media_index, tmp_path / "seed/index.json", tmp_path, render_media)


def test_concurrent_loads_render_once(load_index, render_media):
    with ThreadPoolExecutor(4) as executor:
        futures = [executor.submit(load_index) for _ in range(4)]

    assert [future.result() for future in futures] == [{"DL-150": ["/media/image.webp"]}] * 4
    assert render_media.call_count == 1


def test_deleted_media_file_is_rendered_again(load_index, tmp_path):
    load_index()
    (tmp_path / "image.webp").unlink()

    load_index()

    assert (tmp_path / "image.webp").exists()
