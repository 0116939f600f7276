from io import BytesIO

import pytest
from PIL import Image

from luxkontor.catalog import media
from tests.backoffice.browser import find_messages, find_row_links

PDF_CONTENT = b"%PDF-1.4\n%%EOF\n"


class ProductEditor:
    """Submits the forms of one product page and reads the product as the app does."""

    def __init__(self, client, product):
        self.client = client
        self.product = product

    async def submit_action(self, action, **fields):
        return await self.client.submit_form(f"/backoffice/products/{self.product.id}/{action}", fields)

    async def upload_files(self, kind, *contents):
        files = [("file", ("upload.bin", content)) for content in contents]
        return await self.client.submit_form(f"/backoffice/uploads/products/{self.product.id}/{kind}", files=files)

    async def fetch_product(self, since=""):
        [product] = (await self.client.get("/catalog", params={"since": since})).json()["products"]
        return product

    async def fetch_thumbnail_size(self):
        response = await self.client.get((await self.fetch_product())["thumbnailUrl"])
        return Image.open(BytesIO(response.content)).size


def create_png(width, height):
    output = BytesIO()
    Image.new("RGB", (width, height)).save(output, "PNG")
    return output.getvalue()


@pytest.fixture
async def product(factory):
    return await factory.create_product(name_en="Downlight Arlo")


@pytest.fixture
async def variant(factory, product):
    return await factory.create_variant(product=product, article_no="DL-150-830", ean="2000001500019")


@pytest.fixture
def editor(staff_client, product, variant):
    return ProductEditor(staff_client, product)


@pytest.fixture
async def catalog_cursor(anonymous_client, variant):
    return (await anonymous_client.get("/catalog")).json()["nextCursor"]


@pytest.fixture
async def image_urls(editor):
    """A landscape image, then a portrait image."""
    await editor.upload_files("images", create_png(600, 300), create_png(300, 600))
    return (await editor.fetch_product())["imageUrls"]


@pytest.mark.parametrize("search", ["arlo", "dl-150", "2000001500019", "arlo 830"])
async def test_search_finds_product(staff_client, factory, variant, search):
    await factory.create_variant()

    assert find_row_links(await staff_client.get(f"/backoffice/products?search={search}")) == ["Downlight Arlo"]


@pytest.mark.parametrize(
    ("status", "expected_name"),
    [
        ("active", "Downlight Arlo"),
        ("inactive", "Panel"),
        ("without_image", "Downlight Arlo"),
        ("without_datasheet", "Downlight Arlo"),
    ],
)
async def test_list_applies_filter(staff_client, factory, product, status, expected_name):
    await factory.create_product(name_en="Panel", active=False, image_urls=["/media/a"], datasheet_url="/media/b")

    assert find_row_links(await staff_client.get(f"/backoffice/products?status={status}")) == [expected_name]


async def test_deactivated_product_is_in_catalog_delta(editor, catalog_cursor):
    await editor.submit_action("active", active="False")

    assert (await editor.fetch_product(catalog_cursor))["active"] is False


async def test_product_can_be_reactivated(editor):
    await editor.submit_action("active", active="False")

    await editor.submit_action("active", active="True")

    assert (await editor.fetch_product())["active"] is True


async def test_deactivated_variant_is_in_catalog_delta(editor, factory, product, variant, catalog_cursor):
    await factory.create_variant(product=product)

    await editor.submit_action(f"variants/{variant.id}/active", active="False")

    assert [item["active"] for item in (await editor.fetch_product(catalog_cursor))["variants"]] == [False, True]


async def test_last_active_variant_stays_active(editor, variant):
    response = await editor.submit_action(f"variants/{variant.id}/active", active="False")

    assert find_messages(response) == ["This is the last active variant. Please deactivate the product instead."]


async def test_product_without_active_variant_stays_inactive(editor, variant):
    await editor.submit_action("active", active="False")
    await editor.submit_action(f"variants/{variant.id}/active", active="False")

    assert find_messages(await editor.submit_action("active", active="True")) == ["Please activate a variant first."]


async def test_variant_of_another_product_is_not_found(editor, factory):
    other_variant = await factory.create_variant()

    assert (await editor.submit_action(f"variants/{other_variant.id}/active", active="False")).status_code == 404


async def test_thumbnail_shows_first_image(editor, image_urls):
    assert await editor.fetch_thumbnail_size() == (288, 144)


async def test_repeated_upload_adds_no_image(editor, image_urls):
    await editor.upload_files("images", create_png(300, 600))

    assert len((await editor.fetch_product())["imageUrls"]) == 2


@pytest.mark.parametrize(("action", "image_index"), [("images/remove", 0), ("images/main", 1)])
async def test_thumbnail_follows_main_image(editor, image_urls, action, image_index):
    await editor.submit_action(action, imageUrl=image_urls[image_index])

    assert await editor.fetch_thumbnail_size() == (144, 288)


async def test_removing_all_images_removes_thumbnail(editor, image_urls):
    for image_url in image_urls:
        await editor.submit_action("images/remove", imageUrl=image_url)

    product = await editor.fetch_product()
    assert (product["imageUrls"], product["thumbnailUrl"]) == ([], None)


async def test_main_image_must_belong_to_product(editor, image_urls):
    assert (await editor.submit_action("images/main", imageUrl="/media/other.webp")).status_code == 404


async def test_one_invalid_image_rejects_whole_upload(editor):
    response = await editor.upload_files("images", create_png(10, 10), b"<svg/>")

    assert find_messages(response)[0].startswith("A file is damaged or is not a JPEG")
    assert (await editor.fetch_product())["imageUrls"] == []


@pytest.mark.parametrize("file_count", [0, 11])
async def test_file_count_is_limited(editor, file_count):
    response = await editor.upload_files("images", *[create_png(1, 1)] * file_count)

    assert find_messages(response) == ["Please choose at least one file and at most 10."]


async def test_oversized_file_is_refused(editor, monkeypatch):
    monkeypatch.setattr(media, "MAX_MEDIA_BYTES", 10)

    response = await editor.upload_files("datasheet", PDF_CONTENT)

    assert find_messages(response) == ["A file is larger than 50 MB or 64 megapixels. Nothing was changed."]


async def test_uploaded_datasheet_is_served(editor, anonymous_client, catalog_cursor):
    await editor.upload_files("datasheet", PDF_CONTENT)

    response = await anonymous_client.get((await editor.fetch_product(catalog_cursor))["datasheetUrl"])

    assert response.content == PDF_CONTENT


async def test_truncated_datasheet_is_refused(editor):
    response = await editor.upload_files("datasheet", b"%PDF-1.4")

    assert find_messages(response) == ["The file is not a complete PDF. Nothing was changed."]


async def test_datasheet_can_be_removed(editor):
    await editor.upload_files("datasheet", PDF_CONTENT)

    await editor.submit_action("datasheet/remove")

    assert (await editor.fetch_product())["datasheetUrl"] is None
