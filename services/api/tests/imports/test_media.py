import pytest

from tests.imports.support import PDF_CONTENT, create_image, list_errors, list_statuses, list_warnings

HEADER = "articleNo;nameDe;listPrice;images;datasheet\n"
CATALOG = HEADER + "A;Spot;10;front.png|Bilder\\SIDE.PNG;spot.pdf"


@pytest.fixture
def source_directory(tmp_path):
    directory = tmp_path / "source"
    files = {
        "front.png": create_image("white"),
        "photos/side.png": create_image("black"),
        "indoor/detail.png": create_image("red"),
        "outdoor/detail.png": create_image("blue"),
        "damaged.png": b"no image",
        "spot.pdf": PDF_CONTENT,
        "../outside.png": create_image("green"),
    }
    for name, content in files.items():
        (directory / name).parent.mkdir(parents=True, exist_ok=True)
        (directory / name).write_bytes(content)
    return directory


async def test_named_files_are_served(import_file, get_product, anonymous_client, source_directory):
    await import_file(CATALOG, media_source_directory=source_directory)

    product = await get_product()
    urls = [*product["imageUrls"], product["thumbnailUrl"], product["datasheetUrl"]]
    content_types = [(await anonymous_client.get(url)).headers["content-type"] for url in urls]
    assert content_types == ["image/webp", "image/webp", "image/webp", "application/pdf"]


async def test_preview_of_the_same_files_is_unchanged(import_file, source_directory):
    await import_file(CATALOG, media_source_directory=source_directory)

    report = await import_file(CATALOG, media_source_directory=source_directory, dry_run=True)

    assert list_statuses(report) == ["unchanged"]


async def test_dry_run_stores_no_file(import_file, settings, source_directory):
    stored_paths = set(settings.media_directory.iterdir())

    await import_file(HEADER + "A;Spot;10;outdoor/detail.png", media_source_directory=source_directory, dry_run=True)

    assert set(settings.media_directory.iterdir()) - stored_paths == set()


async def test_import_without_media_files_keeps_the_stored_ones(import_file, source_directory):
    await import_file(CATALOG, media_source_directory=source_directory)

    report = await import_file(CATALOG)

    assert list_statuses(report) == ["unchanged"]
    assert list_warnings(report) == [
        "The file names images or datasheets, but no media files were supplied. Stored media are kept."
    ]


async def test_empty_cells_keep_the_stored_media(import_file, source_directory):
    await import_file(CATALOG, media_source_directory=source_directory)

    report = await import_file(HEADER + "A;Spot;10;;", media_source_directory=source_directory)

    assert list_statuses(report) == ["unchanged"]


async def test_named_images_replace_the_stored_ones(import_file, get_product, source_directory):
    await import_file(CATALOG, media_source_directory=source_directory)
    _, side_url = (await get_product())["imageUrls"]

    await import_file(HEADER + "A;Spot;10;side.png", media_source_directory=source_directory)

    assert (await get_product())["imageUrls"] == [side_url]


async def test_url_causes_a_warning(import_file, source_directory):
    report = await import_file(HEADER + "A;Spot;10;https://example.com/a.png", media_source_directory=source_directory)

    assert list_warnings(report) == [
        "Addresses such as https://example.com/a.png are not requested. Please supply the file."
    ]


@pytest.mark.parametrize(
    ("cells", "column", "code"),
    [
        ("absent.png;", "images", "media_not_found"),
        ("../outside.png;", "images", "media_not_found"),
        ("detail.png;", "images", "ambiguous_media"),
        ("damaged.png;", "images", "invalid_image"),
        (";front.png", "datasheet", "invalid_datasheet"),
    ],
)
async def test_unusable_file_rejects_its_row(import_file, source_directory, cells, column, code):
    report = await import_file(f"{HEADER}A;Spot;10;{cells}", media_source_directory=source_directory)

    assert list_errors(report) == [(2, column, code)]
