import pytest

from tests.accounts.flows import build_page_url
from tests.pages.browser import get_heading, get_link_url


@pytest.mark.parametrize(
    ("query", "accept_language", "expected_heading"),
    [
        ("", "fr-FR, en;q=0.8", "Create account"),
        ("", "fr-FR", "Konto erstellen"),
        ("?language=de", "en-GB", "Konto erstellen"),
        ("?language=xx", "en-GB", "Create account"),
    ],
)
async def test_page_language(anonymous_client, query, accept_language, expected_heading):
    response = await anonymous_client.get(f"/auth/register{query}", headers={"Accept-Language": accept_language})

    assert get_heading(response) == expected_heading


async def test_language_link_keeps_the_authorization(anonymous_client):
    page = await anonymous_client.get(build_page_url("/auth/sign-in"))

    assert "/auth/sign-in" + get_link_url(page, "Deutsch") == build_page_url("/auth/sign-in", language="de")


async def test_page_forbids_scripts_frames_caching_and_referrers(anonymous_client):
    headers = (await anonymous_client.get("/auth/register")).headers

    assert headers["content-security-policy"] == (
        "default-src 'none'; style-src 'self'; img-src 'self'; font-src 'self'; base-uri 'none'; "
        "frame-ancestors 'none'; form-action 'self'"
    )
    assert (headers["cache-control"], headers["referrer-policy"]) == ("no-store", "no-referrer")


async def test_cookie_is_hidden_from_scripts_and_plain_http(anonymous_client):
    response = await anonymous_client.get("/auth/register")

    assert response.headers["set-cookie"].split("; ")[1:] == ["HttpOnly", "Path=/", "SameSite=lax", "Secure"]
