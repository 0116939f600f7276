import pytest

from tests.accounts.flows import build_page_url
from tests.pages.browser import get_field_errors, get_form_values, submit_form

PAGE_URL = "/auth/forgot-password?language=en"


@pytest.mark.parametrize(
    "path",
    [
        "/auth/sign-in",
        "/auth/register",
        "/auth/forgot-password",
        "/auth/verify-email",
        "/auth/reset-password",
        "/account/delete",
    ],
)
async def test_form_without_a_token_is_refused(anonymous_client, path):
    await anonymous_client.get(PAGE_URL)

    response = await anonymous_client.post(build_page_url(path), data={"email": "user@example.com"})

    assert (response.status_code, response.json()["error"]["code"]) == (403, "invalid_csrf_token")


async def test_token_of_another_browser_is_refused(anonymous_client, create_client):
    other_page = await (await create_client()).get(PAGE_URL)
    await anonymous_client.get(PAGE_URL)

    assert (await submit_form(anonymous_client, other_page, email="user@example.com")).status_code == 403


@pytest.mark.parametrize(
    ("fetch_site", "expected_status"), [("same-origin", 200), ("same-site", 403), ("cross-site", 403)]
)
async def test_form_must_come_from_the_same_origin(anonymous_client, fetch_site, expected_status):
    page = await anonymous_client.get(PAGE_URL)
    anonymous_client.headers["Sec-Fetch-Site"] = fetch_site

    assert (await submit_form(anonymous_client, page, email="user@example.com")).status_code == expected_status


async def test_form_stays_valid_after_another_page_is_opened(anonymous_client):
    page = await anonymous_client.get(PAGE_URL)
    await anonymous_client.get("/auth/register")

    assert (await submit_form(anonymous_client, page, email="user@example.com")).status_code == 200


async def test_malformed_cookie_is_replaced(anonymous_client):
    response = await anonymous_client.get(PAGE_URL, headers={"Cookie": r'csrf="a\012b"'})

    assert len(response.cookies["csrf"]) == 43


async def test_file_in_a_text_field_counts_as_empty(anonymous_client):
    csrf_token = get_form_values(await anonymous_client.get(PAGE_URL))["csrfToken"]

    response = await anonymous_client.post(PAGE_URL, data={"csrfToken": csrf_token}, files={"email": b"content"})

    assert get_field_errors(response) == {"email": "Please fill in this field."}
