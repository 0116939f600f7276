import asyncio
import re
from collections import Counter

import httpx2
import pytest
from sqlalchemy import update

from dev.server.accounts import TEST_PASSWORD
from luxkontor.accounts.errors import InvalidCredentialsError
from luxkontor.accounts.models import User
from luxkontor.accounts.passwords import hash_password
from luxkontor.accounts.service import lock_password
from tests.accounts.flows import build_page_url, fetch_profile, submit_sign_in
from tests.pages.browser import get_alert, get_field_errors, get_form_values, parse_page, submit_form


async def test_sign_in_redirects_to_the_app_with_a_code_for_the_user(anonymous_client, customer):
    response = await submit_sign_in(anonymous_client, customer.email)

    assert response.status_code == 303
    assert re.fullmatch(r"luxkontor://auth\?code=[\w-]{43}&state=s1", response.headers["location"])
    assert (await fetch_profile(anonymous_client, response.headers["location"]))["id"] == str(customer.id)


async def test_state_with_reserved_characters_returns_unchanged(anonymous_client, customer):
    page = await anonymous_client.get(build_page_url("/auth/sign-in", state="a&code=b#c"))

    response = await submit_form(anonymous_client, page, email=customer.email, password=TEST_PASSWORD)

    assert httpx2.URL(response.headers["location"]).params["state"] == "a&code=b#c"


@pytest.mark.parametrize(
    ("stored_email", "typed_email"),
    [("user@example.com", "  User@Example.COM "), ("user@xn--mller-kva.example.com", "user@müller.example.com")],
)
async def test_equivalent_spelling_of_the_email_matches(anonymous_client, factory, stored_email, typed_email):
    await factory.create_user(email=stored_email)

    assert (await submit_sign_in(anonymous_client, typed_email)).status_code == 303


async def test_decomposed_umlaut_matches_the_password(anonymous_client, factory):
    user = await factory.create_user(password_hash=await hash_password("Gl\u00fchlampe 3000"))

    assert (await submit_sign_in(anonymous_client, user.email, "Glu\u0308hlampe 3000")).status_code == 303


@pytest.mark.parametrize("password", ["wrong password", "nul\x00byte"])
async def test_wrong_password_keeps_the_email_but_not_the_password(anonymous_client, customer, password):
    response = await submit_sign_in(anonymous_client, customer.email, password)

    assert response.status_code == 400
    assert get_alert(response) == "The email address or password is incorrect."
    assert get_form_values(response)["email"] == customer.email
    assert password not in response.text


async def test_unknown_and_registered_addresses_get_the_same_page(anonymous_client, factory):
    unknown_response = await submit_sign_in(anonymous_client, "user@example.com", "wrong password")
    await factory.create_user(email="user@example.com")

    registered_response = await submit_sign_in(anonymous_client, "user@example.com", "wrong password")

    assert registered_response.text == unknown_response.text


async def test_unverified_user_cannot_sign_in(anonymous_client, factory):
    user = await factory.create_user(email_verified_at=None)

    assert (await submit_sign_in(anonymous_client, user.email)).status_code == 400


async def test_empty_fields_get_their_own_errors(anonymous_client):
    response = await submit_sign_in(anonymous_client, " ", "")

    assert get_field_errors(response) == {
        "email": "Please fill in this field.",
        "password": "Please fill in this field.",
    }


async def test_parallel_guesses_beyond_the_pool_size_stop_at_the_limit(anonymous_client, customer):
    page = await anonymous_client.get(build_page_url("/auth/sign-in"))

    guesses = [submit_form(anonymous_client, page, email=customer.email, password="guess") for _ in range(25)]
    responses = await asyncio.gather(*guesses)
    correct_response = await submit_sign_in(anonymous_client, customer.email)

    assert Counter(response.status_code for response in responses) == {400: 10, 429: 15}
    assert get_alert(correct_response) == "Too many attempts. Please wait 15 minutes."


async def test_successful_sign_ins_are_not_limited(anonymous_client, customer):
    status_codes = {(await submit_sign_in(anonymous_client, customer.email)).status_code for _ in range(11)}

    assert status_codes == {303}


async def test_password_that_is_reset_during_verification_is_refused(session_factory, customer):
    async with session_factory.begin() as session:
        await session.execute(update(User).values(password_hash="another hash"))

        with pytest.raises(InvalidCredentialsError):
            await lock_password(session, customer)


@pytest.mark.parametrize("path", ["/auth/sign-in", "/auth/register", "/auth/forgot-password", "/auth/verify-email"])
@pytest.mark.parametrize("redirect_uri", ["https://other.example.com", "luxkontor://auth/other"])
async def test_unlisted_redirect_uri_is_refused(anonymous_client, path, redirect_uri):
    assert (await anonymous_client.get(build_page_url(path, redirectUri=redirect_uri))).status_code == 400


@pytest.mark.parametrize("url", ["/auth/sign-in", build_page_url("/auth/sign-in", codeChallenge="short")])
async def test_sign_in_requires_a_code_challenge(anonymous_client, url):
    assert (await anonymous_client.get(url)).status_code == 422


@pytest.mark.parametrize(
    ("redirect_uri", "expected_directive"),
    [
        ("luxkontor://auth", "form-action 'self' luxkontor:"),
        ("https://app.example.com/auth?source=app", "form-action 'self' https://app.example.com/auth"),
    ],
)
async def test_form_may_redirect_only_to_the_app(app, settings, anonymous_client, redirect_uri, expected_directive):
    app.state.settings = settings.model_copy(update={"auth_redirect_uris": [redirect_uri]})

    response = await anonymous_client.get(build_page_url("/auth/sign-in", redirectUri=redirect_uri))

    assert expected_directive in response.headers["content-security-policy"].split("; ")


async def test_fields_are_marked_for_password_managers(anonymous_client):
    page = parse_page(await anonymous_client.get(build_page_url("/auth/sign-in")))

    assert page.xpath("//input/@autocomplete") == ["username", "current-password"]
