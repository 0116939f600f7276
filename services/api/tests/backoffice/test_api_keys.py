import pytest
from sqlalchemy import text

from tests.backoffice.browser import find_texts, find_values
from tests.pages.browser import get_field_errors


@pytest.fixture
async def api_key(staff_client):
    [key] = find_texts(await staff_client.submit_form("/backoffice/api-keys", {"name": "Warehouse"}), "//code")
    return key


async def request_with_key(client, key, path="/erp/orders"):
    return (await client.get(path, headers={"Authorization": f"Bearer {key}"})).status_code


@pytest.mark.parametrize(("path", "expected_status"), [("/erp/orders", 200), ("/me", 401), ("/backoffice/orders", 303)])
async def test_key_opens_only_erp_api(anonymous_client, api_key, path, expected_status):
    assert await request_with_key(anonymous_client, api_key, path) == expected_status


async def test_key_is_not_shown_again(staff_client, api_key):
    response = await staff_client.get("/backoffice/api-keys")

    assert find_texts(response, "//td/strong") == ["Warehouse"]
    assert api_key not in response.text


async def test_key_is_not_stored(session_factory, api_key):
    async with session_factory() as session:
        assert api_key not in await session.scalar(text("SELECT CAST(api_keys AS text) FROM api_keys"))


async def test_reload_creates_no_second_key(staff_client, api_key):
    response = await staff_client.submit_form("/backoffice/api-keys", {"name": "Warehouse"})

    assert get_field_errors(response) == {"name": "A key with this name already exists."}


async def test_list_shows_last_use(staff_client, anonymous_client, api_key):
    await request_with_key(anonymous_client, api_key)

    assert "Last used on" in (await staff_client.get("/backoffice/api-keys")).text


async def test_revoked_key_is_refused(staff_client, anonymous_client, api_key):
    [revocation_path] = find_values(await staff_client.get("/backoffice/api-keys"), "//td//form/@action")

    await staff_client.submit_form(revocation_path)

    assert await request_with_key(anonymous_client, api_key) == 401
